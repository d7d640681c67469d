import {
  formatCalendarDate,
  formatClockTime,
  formatDayAndTime,
  formatDuration,
  formatEventTime,
} from './formatTime.js';

const now = new Date('2027-01-09T00:10');

test.each([
  [new Date('2027-01-09T06:40'), '06:40'],
  [new Date('2027-01-09T19:05').toISOString(), '19:05'],
])('formats %p as the local 24-hour time %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

test.each([
  ['2027-01-09T23:59', 'Today 23:59'],
  ['2027-01-08T23:50', 'Yesterday 23:50'],
  ['2027-01-10T00:00', 'Tomorrow 00:00'],
  ['2027-01-05T19:00', 'Jan 5 19:00'],
])('formats the day and time of %s as "%s"', (time, expected) => {
  expect(formatDayAndTime(time, now)).toBe(expected);
});

test('keeps a date-only string on its local day', () => {
  expect(formatCalendarDate('2027-01-05')).toBe('Jan 5');
});

test.each([
  ['2027-01-09T06:40', '06:40'],
  ['2027-01-08T23:50', 'yesterday 23:50'],
  ['2027-01-10T06:00', 'tomorrow 06:00'],
  ['2027-01-05T19:00', 'Jan 5 19:00'],
])('formats an event at %s as "%s"', (time, expected) => {
  expect(formatEventTime(time, now)).toBe(expected);
});

test.each([
  [700, '11 h 40 min'],
  [120, '2 h'],
  [20, '20 min'],
  [59.9, '59 min'],
  [-5, '0 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});
