import { tokenize } from './tokenize.js';

function listTokenTexts(text) {
  return tokenize(text).map((token) => token.text);
}

test.each([
  ['HR72', ['hr', '72']],
  ['SpO₂94％', ['spo2', '94', '%']],
  ['ＢＰ\u00a0１１０／７０', ['bp', '110', '/', '70']],
  ['didn’t', ['didnt']],
  ['pulse’s “64”', ['pulse', '64']],
  ['h/o C-diff', ['h/o', 'c', 'diff']],
  ['36,9', ['36.9']],
  ['1,200', ['1200']],
  ['110/70,64', ['110', '/', '70', ',', '64']],
  ['is, um, 64', ['is', '64']],
  ['heart. Rate', ['heart', 'rate']],
])('normalises "%s"', (text, expected) => {
  expect(listTokenTexts(text)).toEqual(expected);
});

test.each([
  ['seventy-three', 73],
  ['one oh nine', 109],
  ['one forty two', 142],
  ['one three five', 135],
  ['a hundred and twelve', 112],
  ['two hundred', 200],
  ['thirty six point four', 36.4],
  ['36 point 4', 36.4],
])('reads "%s" as %d', (text, value) => {
  expect(tokenize(text)).toMatchObject([{ value, startIndex: 0, endIndex: text.length }]);
});

test.each(['60s', "60's", 'sixties'])('marks "%s" as a decade', (text) => {
  expect(tokenize(text)).toMatchObject([{ value: 60, isDecade: true }]);
});

test('keeps indices after characters whose normal form is longer', () => {
  const text = 'İ ½ 🙂 pulse';
  const { startIndex, endIndex } = tokenize(text).at(-1);
  expect(text.slice(startIndex, endIndex)).toBe('pulse');
});
