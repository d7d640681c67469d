import { isPlausibleReading } from '../measures.js';
import { convertFahrenheitToCelsius, roundTemperature } from '../temperature.js';

const MIN_FAHRENHEIT = 50;

// The first measure is the one that the unit implies without a label.
export const MEASURES_BY_UNIT = {
  pair: ['bloodPressure'],
  mmHg: ['bloodPressure'],
  beats: ['heartRate', 'respiratoryRate'],
  breaths: ['respiratoryRate'],
  perMinute: ['heartRate', 'respiratoryRate'],
  celsius: ['tempC'],
  fahrenheit: ['tempC'],
  degrees: ['tempC'],
  percent: ['spo2'],
  score: ['pain'],
};

export function isCompatible(measure, { unit }) {
  return unit === null || MEASURES_BY_UNIT[unit].includes(measure);
}

function buildReading(measure, number, denominator) {
  if (measure === 'bloodPressure') {
    return { measure, value: { systolic: number, diastolic: denominator ?? null } };
  }
  if (measure !== 'tempC') return { measure, value: number };
  if (number < MIN_FAHRENHEIT) return { measure, value: roundTemperature(number) };
  return { measure, value: convertFahrenheitToCelsius(number), enteredTempF: number };
}

/** Returns the value of a quantity as one reading, or both ends of a range as two. */
export function buildBoundReadings(measure, { numbers, denominators, isRange }) {
  const indices = isRange ? [0, -1] : [0];
  return indices.map((index) => buildReading(measure, numbers.at(index), denominators?.at(index)));
}

// "101 C" and "39 F" contradict their own unit.
function contradictsUnit({ unit, numbers }) {
  return unit === (numbers[0] < MIN_FAHRENHEIT ? 'fahrenheit' : 'celsius');
}

export function isPlausibleQuantity(measure, quantity) {
  if (contradictsUnit(quantity)) return false;
  return buildBoundReadings(measure, quantity).every(
    (reading) =>
      isPlausibleReading(reading) &&
      (measure !== 'bloodPressure' || reading.value.systolic > (reading.value.diastolic ?? 0)),
  );
}
