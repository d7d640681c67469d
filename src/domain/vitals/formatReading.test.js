import { formatReading, formatReadingValue } from './formatReading.js';

test.each([
  ['BP 88/52', { measure: 'bloodPressure', value: { systolic: 88, diastolic: 52 } }],
  ['SBP 88', { measure: 'bloodPressure', value: { systolic: 88, diastolic: null } }],
  ['BP ?/115', { measure: 'bloodPressure', value: { systolic: null, diastolic: 115 } }],
  ['HR 118', { measure: 'heartRate', value: 118 }],
  ['Temp 39.0 °C', { measure: 'tempC', value: 39 }],
  ['Temp 38.3 °C', { measure: 'tempC', value: 38.3, enteredTempF: 101 }],
  ['SpO2 95%', { measure: 'spo2', value: 95 }],
  ['SpO2 95% on 2 L', { measure: 'spo2', value: 95, oxygenSupport: '2 L' }],
  ['RR 22', { measure: 'respiratoryRate', value: 22 }],
  ['Pain 0/10', { measure: 'pain', value: 0 }],
])('formats "%s"', (expected, reading) => {
  expect(formatReading(reading, 'C')).toBe(expected);
});

test('converts a temperature entered in °C to °F', () => {
  expect(formatReading({ measure: 'tempC', value: 39 }, 'F')).toBe('Temp 102.2 °F');
});

test.each([
  [101, '101.0'],
  [100.9, '100.9'],
  [100.95, '100.95'],
])('shows %d °F as entered', (enteredTempF, expected) => {
  expect(formatReadingValue({ measure: 'tempC', value: 38.3, enteredTempF }, 'F')).toBe(expected);
});
