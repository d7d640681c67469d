import sortBy from 'lodash/sortBy.js';
import { isPlausibleReading } from './measures.js';
import { convertFahrenheitToCelsius, roundTemperature } from './temperature.js';

const MIN_FAHRENHEIT_VALUE = 50;

const LABEL_SEPARATOR = /\s*(?:(?:is|[:=])\s*)?/;
// A comma is a decimal separator only before a single digit: "38,5" but not "88,92".
const NUMBER = /(\d+(?:\.\d+|,\d(?![\d/]))?)/;

function parseDecimal(numberText) {
  return Number(numberText.replace(',', '.'));
}

function parseInteger(numberText) {
  return Math.round(parseDecimal(numberText));
}

function parseIntegerValue([numberText]) {
  return { value: parseInteger(numberText) };
}

function parseBloodPressure([systolicText, diastolicText]) {
  return {
    value: { systolic: parseInteger(systolicText), diastolic: parseInteger(diastolicText) },
  };
}

function parseTemperature([numberText]) {
  const degrees = parseDecimal(numberText);
  return degrees >= MIN_FAHRENHEIT_VALUE
    ? { value: convertFahrenheitToCelsius(degrees), enteredTempF: degrees }
    : { value: roundTemperature(degrees) };
}

// Captures the value with its suffix, then each number in it.
function buildPattern(label, suffix) {
  const valueSource = `(${NUMBER.source}${suffix.source})`;
  return new RegExp(`\\b(?:${label.source})${LABEL_SEPARATOR.source}${valueSource}`, 'gi');
}

const MEASURE_RULES = [
  {
    measure: 'bloodPressure',
    pattern: buildPattern(/bp|blood\s+pressure/, /\s*\/\s*(\d+)/),
    parseValue: parseBloodPressure,
  },
  {
    measure: 'heartRate',
    // The lookbehind excludes "hr" as the unit of a rate: "75 mL/hr 20g".
    pattern: buildPattern(/(?<!(?:ml|cc|mg|mcg|unit)s?\/)hr|heart\s+rate|pulse/, /(?: ?bpm)?/),
    parseValue: parseIntegerValue,
  },
  {
    measure: 'tempC',
    pattern: buildPattern(/temperature|temp/, /(?: ?°? ?[cf](?![\w/]))?/),
    parseValue: parseTemperature,
  },
  {
    measure: 'spo2',
    pattern: buildPattern(/spo2|sats|o2\s*sat/, /(?: ?%)?/),
    parseValue: parseIntegerValue,
  },
  {
    measure: 'pain',
    // The lookahead excludes a duration or a dose: "chest pain 10 min ago".
    pattern: buildPattern(
      /pain(?!\W*[\d.]+ ?(?:mins?|minutes?|hrs|hours?|days|mg|mcg|ml)\b)/,
      /(?: ?\/ ?10\b)?/,
    ),
    parseValue: parseIntegerValue,
  },
];

function findCandidates(text) {
  return MEASURE_RULES.flatMap(({ measure, pattern, parseValue }) =>
    Array.from(text.matchAll(pattern), (match) => {
      const [matchedText, valueText, ...numberTexts] = match;
      const endIndex = match.index + matchedText.length;
      return { measure, ...parseValue(numberTexts), valueText, startIndex: match.index, endIndex };
    }),
  );
}

/**
 * Returns the labelled vital signs in `text`, in text order. A value outside its plausible range
 * goes to `rejectedReadings`, with a `reason` and the value as typed in `valueText`.
 */
export function parseVitals(text) {
  const readings = [];
  const rejectedReadings = [];
  for (const { valueText, ...reading } of sortBy(findCandidates(text), 'startIndex')) {
    if (isPlausibleReading(reading)) {
      readings.push(reading);
    } else {
      rejectedReadings.push({ ...reading, valueText, reason: 'implausible' });
    }
  }
  return { readings, rejectedReadings };
}
