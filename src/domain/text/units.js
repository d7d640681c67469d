import { createVocabulary, matchPhrase } from './vocabulary.js';

const QUANTITY_UNITS = createVocabulary({
  amount: `mg|mgs|mcg|g|gm|gram|grams|milligram|milligrams|micrograms|meq|mmol|u|iu|unit|units,
    ml|mls|cc|ccs|mils|milliliters|millilitres|l|lpm|lnc|liter|liters|litre|litres|oz, m g,
    kg|kgs|kilos|kilograms|lb|lbs|pounds|cm|mm|inches|ft|feet|meters|metres|fr|gauge|kcal|joules`,
  duration: `sec|secs|second|seconds|min|mins|minute|minutes|h|hr|hrs|hour|hours|hourly|hrly,
    d|day|days|nights|wk|wks|week|weeks|month|months|yr|yrs|year|years|yo|y/o|yom|yof, o'clock`,
  count: `times|episode|episodes|tab|tabs|tablet|tablets|pills|puffs|doses|laps|steps|points,
    assist|person|people|pillows|attempts|sets|sites|nd|rd|th|lead`,
});

/** Returns the unit of a dose, size, duration or count at token index `index`, or null. */
export function matchQuantityUnit(tokens, index) {
  return matchPhrase(QUANTITY_UNITS, tokens, index);
}
