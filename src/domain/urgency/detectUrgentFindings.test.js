import { detectUrgentFindings } from './detectUrgentFindings.js';

test.each([
  ['Unwitnessed fall in bathroom', 'Fall'],
  ['c/o CHEST  PAIN', 'Chest pain'],
  ['Found unresponsive.', 'Unresponsive'],
  ['bleeding from drain site', 'Bleeding'],
  ['Rapid response called', 'Rapid response'],
  ['two seizures overnight', 'Seizure'],
])('flags "%s" as %s', (text, reason) => {
  expect(detectUrgentFindings(text)).toMatchObject([{ reason }]);
});

test('ignores a keyword inside another word', () => {
  expect(detectUrgentFindings('Left fallopian tube removed')).toEqual([]);
});

test('returns index ranges in text order', () => {
  expect(detectUrgentFindings('seizure, then fall')).toEqual([
    { reason: 'Seizure', startIndex: 0, endIndex: 7 },
    { reason: 'Fall', startIndex: 14, endIndex: 18 },
  ]);
});
