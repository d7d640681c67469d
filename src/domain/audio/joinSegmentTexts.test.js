import { detectUrgentFindings } from '../urgency/detectUrgentFindings.js';
import { parseVitals } from '../vitals/parseVitals.js';
import { GAP_MARKER, joinSegmentTexts } from './joinSegmentTexts.js';

test.each([
  [['one', '', 'two'], 'one two'],
  [['one', undefined, '', undefined, 'two'], `one ${GAP_MARKER} two`],
  [[undefined, 'two'], `${GAP_MARKER} two`],
  [[undefined, ''], ''],
])('joins %j as "%s"', (texts, expectedText) => {
  expect(joinSegmentTexts(texts)).toBe(expectedText);
});

test.each([
  ['denies', 'chest pain'],
  ['no', 'bleeding'],
  ['history of', 'seizure'],
])('"%s" does not cancel "%s" across a gap', (before, after) => {
  expect(detectUrgentFindings(joinSegmentTexts([before, undefined, after]))).toHaveLength(1);
});

test.each([
  ['heart rate', '52'],
  ['temp is', 'thirty nine'],
])('"%s" does not take the value "%s" across a gap', (before, after) => {
  expect(parseVitals(joinSegmentTexts([before, undefined, after])).readings).toEqual([]);
});
