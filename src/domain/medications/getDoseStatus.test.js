import { buildMedication } from '../../../test/factories.js';
import { lacksDueTime } from './getDoseStatus.js';

test.each([
  [{ frequency: 'daily' }, true],
  [{ frequency: 'once daily', lastGivenAt: '2027-01-09T06:00Z' }, true],
  [{ frequency: 'Once', lastGivenAt: '2027-01-09T06:00Z' }, false],
  [{ frequency: 'q4h PRN' }, false],
  [{ status: 'held' }, false],
  [{ nextDueAt: '2027-01-09T09:00Z' }, false],
])('a medication with %j lacks a due time: %s', (overrides, expected) => {
  expect(lacksDueTime(buildMedication(overrides))).toBe(expected);
});
