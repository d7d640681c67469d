import { buildMedication } from '../../../test/factories.js';
import { isRecentlyGiven, recordDose } from './recordDose.js';

function buildDate(clockTime) {
  return new Date(`2027-01-09T${clockTime}`);
}

function buildIsoTime(clockTime) {
  return clockTime && buildDate(clockTime).toISOString();
}

test('a dose sets lastGivenAt', () => {
  expect(recordDose(buildMedication(), buildDate('06:40')).lastGivenAt).toBe(buildIsoTime('06:40'));
});

test.each([
  ['with no due time', null, '06:40', '12:40'],
  ['early', '06:00', '05:30', '12:00'],
  ['late', '06:00', '06:40', '12:00'],
  ['half an interval late', '06:00', '09:00', '12:00'],
  ['over half an interval late', '06:00', '09:01', '15:01'],
  ['almost one interval late', '06:00', '11:50', '17:50'],
  ['over one interval late', '06:00', '13:00', '19:00'],
  ['over two intervals late', '01:00', '14:00', '20:00'],
])(
  'a q6h dose %s (due %s, given %s) is next due at %s',
  (description, dueTime, givenTime, expectedTime) => {
    const medication = buildMedication({ frequency: 'q6h', nextDueAt: buildIsoTime(dueTime) });
    expect(recordDose(medication, buildDate(givenTime)).nextDueAt).toBe(buildIsoTime(expectedTime));
  },
);

test.each(['daily', 'q6h PRN', 'once', 'STAT', ''])(
  'a dose of %j clears nextDueAt',
  (frequency) => {
    const medication = buildMedication({ frequency, nextDueAt: buildIsoTime('06:00') });
    expect(recordDose(medication, buildDate('06:40')).nextDueAt).toBeNull();
  },
);

test.each([
  ['forward', '2027-03-14T00:00', '2027-03-14T07:00'],
  ['back', '2027-11-07T00:00', '2027-11-07T05:00'],
])('the interval is elapsed time when clocks go %s', (direction, givenAt, expectedDueAt) => {
  const { nextDueAt } = recordDose(buildMedication({ frequency: 'q6h' }), new Date(givenAt));
  expect(nextDueAt).toBe(new Date(expectedDueAt).toISOString());
});

test.each([
  ['q6h', null, false],
  ['q6h', '09:01', true],
  ['q6h', '09:00', false],
  ['q15min', '11:45', false],
  ['PRN', '11:31', true],
  ['PRN', '11:30', false],
])('at 12:00, isRecentlyGiven for %s last given at %s is %s', (frequency, givenTime, expected) => {
  const medication = buildMedication({ frequency, lastGivenAt: buildIsoTime(givenTime) });
  expect(isRecentlyGiven(medication, buildDate('12:00'))).toBe(expected);
});
