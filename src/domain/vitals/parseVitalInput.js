import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';

import { getCriticalDirection, VITAL_FIELDS } from './measures.js';
import {
  convertCelsiusToFahrenheit,
  convertFahrenheitToCelsius,
  roundTemperature,
} from './temperature.js';

const DIGITS = range(10).map(String);
// No plausible value has more than three digits before its decimal separator.
const DIGIT_SUFFIXES = [...DIGITS, ...DIGITS.flatMap((tens) => DIGITS.map((ones) => tens + ones))];

/** Returns the field's plausible `{ min, max }`, in `tempUnit` for the temperature. */
export function getInputRange(fieldName, tempUnit) {
  const { plausible } = VITAL_FIELDS[fieldName];
  const isFahrenheit = fieldName === 'tempC' && tempUnit === 'F';
  return isFahrenheit ? mapValues(plausible, convertCelsiusToFahrenheit) : plausible;
}

function isPlausibleInput(fieldName, number, tempUnit) {
  const { min, max } = getInputRange(fieldName, tempUnit);
  return number >= min && number <= max;
}

function rejectInput(errorCode) {
  return { value: null, errorCode };
}

function parseTemperature(degrees, tempUnit) {
  if (isPlausibleInput('tempC', degrees, tempUnit === 'F' ? 'C' : 'F'))
    return rejectInput('otherUnit');
  if (!isPlausibleInput('tempC', degrees, tempUnit)) return rejectInput('implausible');
  return tempUnit === 'F'
    ? { value: convertFahrenheitToCelsius(degrees), enteredTempF: degrees }
    : { value: roundTemperature(degrees) };
}

/**
 * Parses the `text` of one form field into `{ value, enteredTempF, errorCode }`. `value` is in the
 * stored unit, and null when `text` is blank or has an `errorCode`.
 */
export function parseVitalInput(fieldName, text, tempUnit) {
  const numberText = text.trim().replace(/\s*[.,]\s*/, '.');
  if (numberText === '') return { value: null };
  // "38 5" may mean 38.5 or 385.
  if (/\d\s+\d/.test(numberText)) return rejectInput('innerSpace');
  if (!/^\d+\.?\d*$/.test(numberText)) return rejectInput('notNumeric');

  const number = Number(numberText);
  if (fieldName === 'tempC') return parseTemperature(number, tempUnit);
  if (!isPlausibleInput(fieldName, number, tempUnit)) return rejectInput('implausible');
  return Number.isInteger(number) ? { value: number } : rejectInput('notInteger');
}

/**
 * Returns whether more digits could still make `text` valid ("12" before a systolic of 120), or
 * make it non-critical ("1" before a respiratory rate of 18).
 */
export function isPartialInput(fieldName, text, tempUnit) {
  const parseValue = (input) => parseVitalInput(fieldName, input, tempUnit).value;
  const completions = DIGIT_SUFFIXES.map((suffix) => parseValue(text + suffix)).filter(
    (value) => value !== null,
  );
  if (parseValue(text) === null) return completions.length > 0;
  // Further decimals only refine a value that is already complete.
  if (/[.,]/.test(text)) return false;
  return completions.some((value) => getCriticalDirection(fieldName, value) === null);
}
