import { parseDoseInterval } from './parseDoseInterval.js';

test.each([
  ['q6h', 360],
  ['Q6H', 360],
  [' q 6  hrs ', 360],
  ['q.6.h.', 360],
  ['q6°', 360],
  ['q6h scheduled', 360],
  ['6-hourly', 360],
  ['6 hrly', 360],
  ['six hourly', 360],
  ['every 8 hours', 480],
  ['Every eight hours', 480],
  ['every twenty-four hours', 1440],
  ['q72h', 4320],
  ['hourly', 60],
  ['every hour', 60],
  ['q1.5h', 90],
  ['q1,5h', 90],
  ['every half hour', 30],
  ['q30min', 30],
  ['every fifteen minutes', 15],
])('%j is an interval of %i minutes', (frequency, expectedMinutes) => {
  expect(parseDoseInterval(frequency)).toBe(expectedMinutes);
});

describe.each([
  ['a range', ['q4-6h', 'q4–6h', 'q4/6h', 'q4,6h', 'every four to six hours', '4-6 hourly']],
  ['an as-needed dose', ['PRN', 'q6h PRN', 'prn q4h', 'every 6 hours as needed', 'q4h if febrile']],
  [
    'a limited course',
    ['q8h x3', 'q8h ×3', 'q6h for 24 hours', 'q1h until stable', 'once', 'STAT'],
  ],
  ['a daily schedule', ['daily', 'BID', 'TID', 'QID', 'qhs', 'qd', 'twice daily', 'every morning']],
  [
    'an ambiguous value',
    ['q6', 'q3m', 'q.5h', 'every .25 hours', '6h', '1/2 hourly', '10 mL hourly'],
  ],
  ['an implausible value', ['', 'q0h', 'q600h', 'every minute']],
])('%s', (description, frequencies) => {
  test.each(frequencies)('%j has no fixed interval', (frequency) => {
    expect(parseDoseInterval(frequency)).toBeNull();
  });
});
