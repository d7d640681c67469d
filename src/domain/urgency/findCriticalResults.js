import { getTokensFrom } from '../text/clauses.js';
import { matchQuantityUnit } from '../text/units.js';
import { createVocabulary, createWordSet, findPhrases } from '../text/vocabulary.js';

// Glucose and haemoglobin have two units, and the size of the value tells them apart.
const RESULT_RULES = [
  {
    reason: 'Critical glucose',
    labels: 'bg|bgl|bsl|cbg|fsbg|glucose|sugar|fingerstick|accucheck',
    // Below 3 or above 27 mmol/L; below 54 or above 500 mg/dL.
    isCritical: (value) => value < 3 || (value > 27 && value < 54) || value > 500,
  },
  {
    reason: 'Critical hemoglobin',
    labels: 'hb|hgb|hemoglobin|haemoglobin',
    // Below 7 g/dL or 70 g/L.
    isCritical: (value) => value < 7 || (value > 25 && value < 70),
  },
  {
    reason: 'Critical potassium',
    labels: 'k|potassium +?',
    isCritical: (value) => (value > 1 && value <= 2.5) || (value >= 6.5 && value < 10),
  },
  {
    reason: 'Critical sodium',
    labels: 'na|sodium +?',
    isCritical: (value) => (value > 90 && value < 120) || (value > 160 && value < 200),
  },
  {
    reason: 'Critical lactate',
    labels: 'lactate, lactic acid?',
    isCritical: (value) => value >= 4,
  },
  // The number after an IV fluid's name is its rate. The longer label masks "lactate".
  { reason: null, labels: 'ringers|ringer|sodium lactate', isCritical: () => false },
  { reason: 'Unresponsive', labels: 'gcs', isCritical: (value) => value >= 3 && value <= 8 },
  {
    reason: 'High early warning score',
    labels: 'news|mews|ews score?, news 2 score?',
    isCritical: (value) => value >= 7 && value <= 20,
  },
  {
    reason: 'Obstetric emergency',
    labels: 'fhr, fetal|foetal heart|hr rate?',
    isCritical: (value) => value >= 30 && value < 100,
  },
];
// The tag of a label is the index of its rule.
const LABELS = createVocabulary(RESULT_RULES.map(({ labels }) => labels));
const CONNECTORS = createWordSet(`is was of at to now only just still level came back up down
  dropped fell rose critical low high reads read : = -`);
const NON_RESULT_SUFFIXES = createWordSet('% : am pm x spoons tsp sachets packets');
const MAX_CONNECTOR_COUNT = 4;

// "glucose 40 g" is a dose, but "glucose 40 mg/dL" and "glucose 2 mmol" are results.
function hasDoseOrTimeUnit(tokens, index) {
  const unit = matchQuantityUnit(tokens, index);
  if (!unit) return NON_RESULT_SUFFIXES.has(tokens[index]?.text);
  return (
    tokens[index].text !== 'mmol' && tokens[unit.end]?.text !== '/' && !isHeartRate(tokens, index)
  );
}

function isHeartRate(tokens, index) {
  return tokens[index].text === 'hr' && tokens[index + 1]?.kind === 'number';
}

/** Returns `{ tag, start, end }` for each laboratory result or score in its critical range. */
export function findCriticalResults(tokens) {
  return findPhrases(LABELS, tokens).flatMap(({ tag, start, end }) => {
    const { reason, isCritical } = RESULT_RULES[tag];
    const gap = getTokensFrom(
      tokens,
      end,
      MAX_CONNECTOR_COUNT,
      ({ text }) => !CONNECTORS.has(text),
    );
    const valueIndex = end + gap.length;
    const token = tokens[valueIndex];
    const isClockTime = /^\d{4}$/.test(token?.text);
    const isResult =
      token?.kind === 'number' && !isClockTime && !hasDoseOrTimeUnit(tokens, valueIndex + 1);
    return isResult && isCritical(token.value) ? { tag: reason, start, end: valueIndex + 1 } : [];
  });
}
