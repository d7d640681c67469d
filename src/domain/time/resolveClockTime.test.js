import { resolveClockTime, resolveEnteredTime } from './resolveClockTime.js';

test.each([
  [23, 50, 'past', '2027-01-09T00:10', '2027-01-08T23:50'],
  [0, 5, 'past', '2027-01-09T00:10', '2027-01-09T00:05'],
  [0, 10, 'past', '2027-01-09T00:10:30', '2027-01-09T00:10'],
  [0, 11, 'past', '2027-01-09T00:10:30', '2027-01-08T00:11'],
  [23, 50, 'past', '2027-01-01T00:10', '2026-12-31T23:50'],
  [6, 0, 'future', '2027-01-08T22:00', '2027-01-09T06:00'],
  [23, 0, 'future', '2027-01-08T22:00', '2027-01-08T23:00'],
  [22, 0, 'future', '2027-01-08T22:00:30', '2027-01-08T22:00'],
  [19, 0, 'nearest', '2027-01-08T18:45', '2027-01-08T19:00'],
  [19, 0, 'nearest', '2027-01-09T00:10', '2027-01-08T19:00'],
  [0, 0, 'nearest', '2027-01-08T23:45', '2027-01-09T00:00'],
])('resolves %i h %i min (%s) at %s to %s', (hours, minutes, direction, now, expected) => {
  expect(resolveClockTime({ hours, minutes }, new Date(now), direction)).toEqual(
    new Date(expected),
  );
});

// The UTC offsets below are those of the time zone that the Jest configuration sets.
describe('across a clock change', () => {
  test.each([
    [23, 0, 'past', '2027-03-14T04:00-04:00', '2027-03-13T23:00-05:00'],
    [6, 0, 'future', '2027-03-13T22:00-05:00', '2027-03-14T06:00-04:00'],
    [2, 30, 'future', '2027-03-13T22:00-05:00', '2027-03-14T03:30-04:00'],
    [6, 0, 'future', '2027-11-06T22:00-04:00', '2027-11-07T06:00-05:00'],
    [22, 0, 'past', '2027-11-07T06:00-05:00', '2027-11-06T22:00-04:00'],
    [1, 30, 'past', '2027-11-07T01:10-05:00', '2027-11-07T01:30-04:00'],
    [1, 30, 'past', '2027-11-07T01:40-05:00', '2027-11-07T01:30-05:00'],
    [1, 30, 'future', '2027-11-07T01:40-04:00', '2027-11-07T01:30-05:00'],
  ])('resolves %i h %i min (%s) at %s to %s', (hours, minutes, direction, now, expected) => {
    const resolvedTime = resolveClockTime({ hours, minutes }, new Date(now), direction);
    expect(resolvedTime).toEqual(new Date(expected));
  });
});

test.each([
  ['past', '2027-01-09T00:10', { hours: 23, minutes: 50 }, '2027-01-08T23:50'],
  ['past', '2027-01-09T14:10', { hours: 14, minutes: 11 }, '2027-01-09T14:11'],
  ['future', '2027-01-08T22:00', { hours: 6, minutes: 0 }, '2027-01-09T06:00'],
  ['future', '2027-01-09T06:40', { hours: 6, minutes: 0 }, '2027-01-09T06:00'],
])('a %s time entered at %s as %j is %s', (direction, now, clockTime, expectedTime) => {
  expect(resolveEnteredTime(clockTime, new Date(now), direction)).toEqual(new Date(expectedTime));
});
