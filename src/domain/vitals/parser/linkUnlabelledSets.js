import countBy from 'lodash/countBy.js';
import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';

import { indexSpans } from '../../text/spans.js';
import { createVocabulary, createWordSet, findPhrases } from '../../text/vocabulary.js';
import { CORRECTION_WORDS } from './connectors.js';
import { OTHER_QUANTITY } from './labels.js';
import { isCompatible, isPlausibleQuantity, MEASURES_BY_UNIT } from './values.js';

const HEADINGS = createVocabulary({
  heading: 'vs|v/s|vss|vitals|obs|tpr are|were|stable?, vital signs are|were|stable?',
});
const SEPARATORS = createWordSet(', : ; - /');
const QUALIFIER_PREFIXES = createWordSet('at @ on');
const MAX_SET_SIZE = 8;
const CANDIDATE_MEASURES = ['tempC', 'heartRate', 'respiratoryRate'];
// The whole numbers that nurses chart for each measure without a label. The ranges overlap.
const USUAL_RANGES = [
  { measure: 'heartRate', min: 31, max: 250 },
  { measure: 'respiratoryRate', min: 11, max: 45 },
  { measure: 'spo2', min: 85, max: 100 },
  { measure: 'tempC', min: 34, max: 41 },
  { measure: 'tempC', min: 94, max: 106 },
];

// A blood pressure or a decimal temperature tells a set from a list of times: "obs at 10, 14, 18".
function isDistinctive({ unit, numbers: [value] }) {
  const isTemperature =
    !Number.isInteger(value) && isPlausibleQuantity('tempC', { numbers: [value] });
  return unit === 'pair' || isTemperature;
}

function listSetQuantities({ tokens, isQualifier }, quantityAt, heading) {
  const isSkipped = (index) =>
    SEPARATORS.has(tokens[index].text) ||
    CORRECTION_WORDS.has(tokens[index].text) ||
    isQualifier[QUALIFIER_PREFIXES.has(tokens[index].text) ? index + 1 : index];
  const quantities = [];
  for (let index = heading.end; index < tokens.length && quantities.length < MAX_SET_SIZE;) {
    const quantity = quantityAt[index];
    if (quantity && quantity.unit !== 'other') quantities.push(quantity);
    else if (!isSkipped(index)) break;
    index = quantity?.end ?? index + 1;
  }
  return quantities.length > 1 && quantities.some(isDistinctive) ? quantities : [];
}

// False for a time ("22.00") and for a number that the next word explains: "50 out", "110 BG".
function isBareValue({ tokens, labelAt, isQualifier }, { unit, start, end }) {
  if (unit === 'score' || /\.\d\d$/.test(tokens[start].text)) return false;
  const label = labelAt[end];
  if (label) return label.measure !== OTHER_QUANTITY || tokens[label.end]?.kind === 'number';
  const hasOwnForm = unit !== null || !Number.isInteger(tokens[start].value);
  return hasOwnForm || tokens[end]?.kind !== 'word' || isQualifier[end];
}

function listUsualMeasures({ unit, numbers: [value] }) {
  if (unit) return MEASURES_BY_UNIT[unit];
  if (!Number.isInteger(value)) return ['tempC'];
  const ranges = USUAL_RANGES.filter(({ min, max }) => value >= min && value <= max);
  return ranges.map(({ measure }) => measure);
}

// In "92, 82" the second value could be a low saturation, so it is not resolved as the heart rate.
function listResolvedMeasures(quantity, index, quantities) {
  const measures = listUsualMeasures(quantity);
  const mayBeSaturation =
    measures[0] === 'heartRate' &&
    isPlausibleQuantity('spo2', quantity) &&
    quantities.slice(0, index).flatMap(listUsualMeasures).includes('heartRate');
  return measures.length === 1 && !mayBeSaturation ? measures : [];
}

// A value is stored only if it fits one free measure that no other value fits.
function linkBareValues(quantities, linkedMeasures) {
  const usedMeasures = [...linkedMeasures, ...quantities.flatMap(listResolvedMeasures)];
  const measureLists = quantities
    .map(listUsualMeasures)
    .map((measures) => difference(measures, measures.length > 1 ? usedMeasures : linkedMeasures));
  const valueCounts = countBy(measureLists.flat());
  return quantities.flatMap((quantity, index) => {
    const { start, end, isRange } = quantity;
    const measures = measureLists[index];
    const measure = [...measures, ...CANDIDATE_MEASURES].find(
      (candidate) =>
        isCompatible(candidate, quantity) &&
        isPlausibleQuantity(candidate, { ...quantity, isRange: false }),
    );
    if (!measure) return [];
    return {
      measure,
      quantity: { ...quantity, isAmbiguous: isRange || !measures.includes(measure) },
      isUncertain: measures.length > 1 || valueCounts[measure] > 1,
      hasLabel: false,
      start,
      end,
    };
  });
}

/**
 * Adds links for the bare numbers of a set: "VS 118/66, 72, 16, 98.2". A number that could be
 * either of two measures is marked `isUncertain`.
 */
export function linkUnlabelledSets(annotation, links) {
  const { tokens, quantities } = annotation;
  // After a number, "vs" means versus.
  const headings = findPhrases(HEADINGS, tokens).filter(
    ({ start }) => tokens[start - 1]?.kind !== 'number' || annotation.timeAt[start - 1],
  );
  if (headings.length === 0) return links;
  const quantityAt = indexSpans(tokens, quantities);
  const linkAt = indexSpans(tokens, links);
  const isBare = (quantity) => !linkAt[quantity.start] && isBareValue(annotation, quantity);
  const addedLinks = headings.flatMap((heading) => {
    const setQuantities = listSetQuantities(annotation, quantityAt, heading);
    const linkedMeasures = setQuantities.map(({ start }) => linkAt[start]?.measure);
    return linkBareValues(setQuantities.filter(isBare), linkedMeasures);
  });
  return sortBy([...links, ...addedLinks], ({ start }) => start);
}
