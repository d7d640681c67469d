import { listInflections } from './inflections.js';

test.each([
  ['land', 'land lands landed landing'],
  ['seize', 'seize seizes seized seizing'],
  ['deny', 'deny denies denied denying'],
  ['pass', 'pass passes passed passing'],
  ['slip', 'slip slips slipped slipping'],
  ['soak', 'soak soaks soaked soaking'],
])('inflects the regular verb "%s"', (word, expectedForms) => {
  expect(listInflections(word).join(' ')).toBe(expectedForms);
});

test('adds the irregular forms of a verb', () => {
  expect(listInflections('fall')).toEqual(expect.arrayContaining(['fell', 'fallen']));
});
