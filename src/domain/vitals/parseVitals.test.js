import { formatReadings } from './formatReading.js';
import { parseVitals } from './parseVitals.js';

test.each([
  ['BP 120/80', 'BP 120/80'],
  ['Blood  pressure is 94 / 56', 'BP 94/56'],
  ['bp88/52', 'BP 88/52'],
  ['HR: 118', 'HR 118'],
  ['heart rate 72bpm', 'HR 72'],
  ['pulse 64.', 'HR 64'],
  ['temp is 39', 'Temp 39.0 °C'],
  ['TEMPERATURE 37.25C', 'Temp 37.3 °C'],
  ['temp 38,5', 'Temp 38.5 °C'],
  ['temp 101.3F', 'Temp 38.5 °C'],
  ['temp 98.6', 'Temp 37.0 °C'],
  ['SpO2 95%', 'SpO2 95%'],
  ['sats 91', 'SpO2 91%'],
  ['O2 sat 100 %', 'SpO2 100%'],
  ['pain 0', 'Pain 0/10'],
  ['pain 10/10', 'Pain 10/10'],
  ['pain 3, HR 124,BP 86/50', 'Pain 3/10, HR 124, BP 86/50'],
  ['BP 120/80/HR 72', 'BP 120/80, HR 72'],
  ['temp 38C/HR 130', 'Temp 38.0 °C, HR 130'],
  ['BP 86/50 day 2 post-op', 'BP 86/50'],
  ['HR 130 Mg 1.4', 'HR 130'],
  ['pain 9/10 day 2 post-op', 'Pain 9/10'],
])('reads "%s" as %s', (text, expected) => {
  expect(formatReadings(parseVitals(text).readings, 'C')).toBe(expected);
});

test.each([
  '',
  'Resting comfortably',
  'IV attempt 38 failed',
  'LR 75 mL/hr 20g',
  'chest pain 10 min ago',
  'for pain 5 mg oxycodone',
])('finds no vitals in "%s"', (text) => {
  expect(parseVitals(text)).toEqual({ readings: [], rejectedReadings: [] });
});

test('returns the index range of a reading', () => {
  const text = 'Flushed, temp 101.3 °F, fan on';
  const [{ startIndex, endIndex }] = parseVitals(text).readings;
  expect(text.slice(startIndex, endIndex)).toBe('temp 101.3 °F');
});

test('keeps a Fahrenheit value as entered', () => {
  expect(parseVitals('temp 101').readings).toMatchObject([{ value: 38.3, enteredTempF: 101 }]);
});

test.each([
  ['BP 1200/80', '1200/80'],
  ['BP 120/800', '120/800'],
  ['HR 18', '18'],
  ['temp 387', '387'],
  ['temp 46', '46'],
  ['sats 101', '101'],
  ['pain 11', '11'],
])('rejects "%s" and reports the value as typed', (text, valueText) => {
  expect(parseVitals(text)).toMatchObject({
    readings: [],
    rejectedReadings: [{ valueText, reason: 'implausible' }],
  });
});
