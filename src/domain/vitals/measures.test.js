import { getCriticalDirection, isCriticalReading, isPlausibleReading } from './measures.js';

test.each([
  ['systolic', 89, 'low'],
  ['systolic', 90, null],
  ['systolic', 180, null],
  ['systolic', 181, 'high'],
  ['diastolic', 20, null],
  ['diastolic', 110, null],
  ['diastolic', 111, 'high'],
  ['heartRate', 49, 'low'],
  ['heartRate', 50, null],
  ['heartRate', 120, null],
  ['heartRate', 121, 'high'],
  ['heartRate', null, null],
  ['tempC', 34.9, 'low'],
  ['tempC', 35, null],
  ['tempC', 38.9, null],
  ['tempC', 39, 'high'],
  ['spo2', 91, 'low'],
  ['spo2', 92, null],
  ['respiratoryRate', 8, 'low'],
  ['respiratoryRate', 9, null],
  ['respiratoryRate', 24, null],
  ['respiratoryRate', 25, 'high'],
  ['pain', 7, null],
  ['pain', 8, 'high'],
])('%s %p has the critical direction %p', (fieldName, value, expected) => {
  expect(getCriticalDirection(fieldName, value)).toBe(expected);
});

test.each([
  ['heartRate', 20, 250],
  ['tempC', 30, 45],
  ['spo2', 50, 100],
  ['respiratoryRate', 1, 70],
  ['pain', 0, 10],
])('%s is plausible from %d to %d', (measure, min, max) => {
  const values = [min - 0.1, min, max, max + 0.1];
  expect(values.filter((value) => isPlausibleReading({ measure, value }))).toEqual([min, max]);
});

test.each([
  [50, 20, true],
  [260, 160, true],
  [88, null, true],
  [49, 30, false],
  [261, 80, false],
  [120, 19, false],
  [200, 161, false],
])('blood pressure %p/%p is plausible: %p', (systolic, diastolic, expected) => {
  const reading = { measure: 'bloodPressure', value: { systolic, diastolic } };
  expect(isPlausibleReading(reading)).toBe(expected);
});

test.each([
  [120, 80, false],
  [88, 52, true],
  [170, 115, true],
  [88, null, true],
  [null, 80, false],
])('blood pressure %p/%p is critical: %p', (systolic, diastolic, expected) => {
  const reading = { measure: 'bloodPressure', value: { systolic, diastolic } };
  expect(isCriticalReading(reading)).toBe(expected);
});
