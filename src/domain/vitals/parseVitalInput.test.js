import { isPartialInput, parseVitalInput } from './parseVitalInput.js';

test.each([
  ['heartRate', ' 72 ', 'C', { value: 72 }],
  ['heartRate', '  ', 'C', { value: null }],
  ['pain', '0', 'C', { value: 0 }],
  ['tempC', '38,5', 'C', { value: 38.5 }],
  ['tempC', '38, 5', 'C', { value: 38.5 }],
  ['tempC', '38.', 'C', { value: 38 }],
  ['tempC', '101.0', 'F', { value: 38.3, enteredTempF: 101 }],
])('%s %j in °%s is parsed', (fieldName, text, tempUnit, expectedResult) => {
  expect(parseVitalInput(fieldName, text, tempUnit)).toEqual(expectedResult);
});

test.each([
  ['tempC', '101.3', 'C', 'otherUnit'],
  ['tempC', '38.5', 'F', 'otherUnit'],
  ['tempC', '385', 'C', 'implausible'],
  ['tempC', '38 5', 'C', 'innerSpace'],
  ['systolic', '261', 'C', 'implausible'],
  ['systolic', '120/80', 'C', 'notNumeric'],
  ['heartRate', '1e2', 'C', 'notNumeric'],
  ['pain', '4,5', 'C', 'notInteger'],
])('%s %j in °%s is rejected as %s', (fieldName, text, tempUnit, errorCode) => {
  expect(parseVitalInput(fieldName, text, tempUnit)).toEqual({ value: null, errorCode });
});

test.each([
  ['systolic', '12', 'C', true],
  ['spo2', '10', 'C', true],
  ['respiratoryRate', '1', 'C', true],
  ['tempC', '3', 'C', true],
  ['tempC', '10', 'F', true],
  ['systolic', '86', 'C', false],
  ['respiratoryRate', '6', 'C', false],
  ['tempC', '39', 'C', false],
  ['tempC', '34.', 'C', false],
  ['heartRate', '720', 'C', false],
])('%s %j in °%s is partial: %s', (fieldName, text, tempUnit, expectedResult) => {
  expect(isPartialInput(fieldName, text, tempUnit)).toBe(expectedResult);
});
