import { minutesInHour } from 'date-fns/constants';

import { createVocabulary, matchPhrase } from '../../text/vocabulary.js';

// Each row is a base unit, the factor that converts to it, and the phrases.
const UNIT_ROWS = [
  ['mg', 0.001, 'mcg|ug|microgram|micrograms, μ g'],
  ['mg', 1, 'mg|mgs|milligram|milligrams'],
  ['mg', 1000, 'g|gm|gram|grams'],
  ['ml', 1, 'ml|mls|cc|ccs|mils|milliliter|milliliters|millilitre|millilitres'],
  ['ml', 1000, 'l|lpm|lnc|liter|liters|litre|litres'],
  ['unit', 1, 'u|iu|unit|units, international unit|units'],
  ['mmol', 1, 'mmol|meq|millimoles|milliequivalents'],
  ['tablet', 1, 'tab|tabs|tablet|tablets|pills|puffs'],
  ['kg', 1, 'kg|kgs|kilos|kilogram|kilograms'],
  ['kg', 0.45359, 'lb|lbs|pounds'],
  ['mm', 1, 'mm|millimeter|millimeters|millimetres'],
  ['mm', 10, 'cm|centimeter|centimeters|centimetre|centimetres'],
  ['mm', 25.4, 'inch|inches'],
  ['minute', 1, 'min|mins|minute|minutes'],
  ['minute', 60, 'h|hr|hrs|hour|hours'],
  ['minute', 1440, 'day|days'],
  ['minute', 10080, 'wk|wks|week|weeks'],
  ['interval', 60, 'hourly|hrly'],
  ['age', 1, 'yo|y/o|yom|yof, year|years|yr|yrs old, y . o'],
  ['age', 1 / 12, 'month|months old'],
  ['age', 1 / 52, 'week|weeks old'],
  ['percent', 1, '%|percent'],
  ['grade', 1, '+'],
];
const UNITS = createVocabulary(UNIT_ROWS.map(([, , phrases]) => phrases));
// A concentration or a daily total is the same value with or without its denominator.
const DENOMINATORS = createVocabulary({
  hour: '/|per|an|each h|hr|hour',
  minute: '/|per|a min|minute',
  kg: '/|per kg|kilogram',
  implied: '/|per l|dl|liter|litre|day',
});
// The tag is the interval in hours.
const FREQUENCIES = createVocabulary({
  1: 'hourly, every hour',
  6: 'qid|qds, 4 times a|per? day|daily',
  8: 'tid|tds, 3 times a|per? day|daily',
  12: 'bid|bd, twice a|per? day|daily, 2 times a|per? day|daily',
  24: 'daily|nightly|qhs|qd, once a|per? day|daily, every day|night|morning',
});

function matchUnit({ tokens, labelAt }, numberIndex) {
  const index = tokens[numberIndex + 1]?.text === '-' ? numberIndex + 2 : numberIndex + 1;
  const isHeartRate =
    labelAt[index]?.measure === 'heartRate' && tokens[index + 1]?.kind === 'number';
  return isHeartRate ? null : matchPhrase(UNITS, tokens, index);
}

/** Returns the amount for a frequency in words ("twice daily") at token index `start`, or null. */
export function matchFrequency({ tokens }, start) {
  const phrase = matchPhrase(FREQUENCIES, tokens, start);
  if (!phrase) return null;
  const value = Number(phrase.tag);
  const baseValue = value * minutesInHour;
  return {
    value,
    baseValue,
    unit: 'interval',
    per: null,
    isFrequencyPhrase: true,
    start,
    end: phrase.end,
  };
}

/**
 * Returns `{ value, baseValue, unit, per, start, end }` for the number at token index `start`.
 * `value` is as written and `baseValue` is in `unit`, so "2 g" has 2, 2000 and 'mg'. `per` is the
 * denominator of a rate. `unit` and `per` may be null.
 */
export function readAmount(annotation, start) {
  const { tokens } = annotation;
  const { value } = tokens[start];
  const phrase = matchUnit(annotation, start);
  if (!phrase) return { value, baseValue: value, unit: null, per: null, start, end: start + 1 };

  const [unit, factor] = UNIT_ROWS[phrase.tag];
  const isInterval = unit === 'minute' && ['q', 'every'].includes(tokens[start - 1]?.text);
  const denominator = matchPhrase(DENOMINATORS, tokens, phrase.end);
  const isOxygenFlow = unit === 'ml' && factor > 1 && denominator?.tag === 'minute';
  const isRate = denominator !== null && denominator.tag !== 'implied' && !isOxygenFlow;
  return {
    value,
    baseValue: value * factor,
    unit: isInterval ? 'interval' : unit,
    per: isRate ? denominator.tag : null,
    start,
    end: (denominator ?? phrase).end,
  };
}
