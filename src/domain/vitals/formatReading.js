import { MEASURES } from './measures.js';
import { convertCelsiusToFahrenheit } from './temperature.js';

function formatBloodPressure({ systolic, diastolic }) {
  return diastolic === null ? String(systolic) : `${systolic ?? '?'}/${diastolic}`;
}

function formatTemperature({ value, enteredTempF }, tempUnit) {
  // Converting back is lossy: 101.0 °F is stored as 38.3 °C, which converts to 100.9 °F.
  const degrees = tempUnit === 'F' ? (enteredTempF ?? convertCelsiusToFahrenheit(value)) : value;
  return Number.isInteger(degrees) ? degrees.toFixed(1) : String(degrees);
}

/** Returns the value without label or unit: "88/52", "39.0", "95". */
export function formatReadingValue(reading, tempUnit) {
  if (reading.measure === 'bloodPressure') return formatBloodPressure(reading.value);
  if (reading.measure === 'tempC') return formatTemperature(reading, tempUnit);
  return String(reading.value);
}

/** Returns the reading as it is charted: "BP 88/52", "Temp 39.0 °C", "SpO2 95% on 2 L". */
export function formatReading(reading, tempUnit) {
  const { label, unit } = MEASURES[reading.measure];
  const valueText = formatReadingValue(reading, tempUnit);
  switch (reading.measure) {
    case 'bloodPressure':
      return `${reading.value.diastolic === null ? 'SBP' : label} ${valueText}`;
    case 'tempC':
      return `${label} ${valueText} ${tempUnit === 'F' ? '°F' : unit}`;
    case 'spo2': {
      const supportSuffix = reading.oxygenSupport ? ` on ${reading.oxygenSupport}` : '';
      return `${label} ${valueText}${unit}${supportSuffix}`;
    }
    case 'pain':
      return `${label} ${valueText}${unit}`;
    default:
      return `${label} ${valueText}`;
  }
}

/** Returns a comma-separated list: "BP 86/50, HR 124". */
export function formatReadings(readings, tempUnit) {
  return readings.map((reading) => formatReading(reading, tempUnit)).join(', ');
}

/** Returns a rejected reading's label and its value as typed: "Temp 387", "HR 80s-90s". */
export function formatRejectedReading({ measure, valueText }) {
  return `${MEASURES[measure].label} ${valueText}`;
}
