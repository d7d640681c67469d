import { buildReport } from '../../../test/factories.js';
import { hasCheckMarks, listCheckMarks } from './checkMarks.js';

test.each([
  ['Lactate 4.3 [check].', ['4.3']],
  ['Temp 39.8 °C [check], BP 94 over 65 [check]', ['39.8 °C', '94 over 65']],
  ['Reports chest pain [check]', ['chest pain']],
  ['Lactate 4.3[Check]', ['4.3']],
  ['Lactate pending [check]', ['pending']],
  ['HR 90\n[check]', ['']],
  ['HR 90 [check] [check]', ['90', '']],
  ['HR 90 [chec', []],
])('finds the marked claims of %j', (text, expectedClaims) => {
  const claims = listCheckMarks(text).map((mark) =>
    text.slice(mark.claimStartIndex, mark.markStartIndex),
  );
  expect(claims).toEqual(expectedClaims);
});

test('includes the preceding space in the range of a mark', () => {
  const text = 'Lactate 4.3 [check].';
  const [{ markStartIndex, markEndIndex }] = listCheckMarks(text);
  expect(text.slice(0, markStartIndex) + text.slice(markEndIndex)).toBe('Lactate 4.3.');
});

test.each([
  ['Lactate 4.3 [check].', true],
  ['Check lactate.', false],
])('hasCheckMarks for a section %j is %s', (assessment, expectedResult) => {
  expect(hasCheckMarks(buildReport({ assessment }))).toBe(expectedResult);
});
