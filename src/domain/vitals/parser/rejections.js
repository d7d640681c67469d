import { getTextRange } from '../../text/tokenize.js';
import { createVocabulary, matchPhraseBefore } from '../../text/vocabulary.js';
import { getCriticalDirection, getFieldValues, isCriticalReading } from '../measures.js';
import { buildBoundReadings, isPlausibleQuantity } from './values.js';

const COMPARATORS = createVocabulary({
  high: '>|≥ =?, above|over|exceeds|exceeding, greater|more|higher than, at least',
  low: '<|≤ =?, below|under, less|lower than',
});
// Moves the bound of "below 90" just inside the range that it describes.
const OPEN_RANGE_OFFSETS = { low: -0.01, high: 0.01 };

/** Returns the comparator ("<", "more than") directly before a quantity, or null. */
export function findComparator({ tokens }, { start }) {
  return matchPhraseBefore(COMPARATORS, tokens, start);
}

function isOpenRangeCritical(reading, direction) {
  return Object.entries(getFieldValues(reading)).some(
    ([fieldName, value]) =>
      value !== null &&
      getCriticalDirection(fieldName, value + OPEN_RANGE_OFFSETS[direction]) === direction,
  );
}

function classifyRejection({ measure, quantity, isUncertain }, direction) {
  const { numbers, denominators, unit, isRange, isAmbiguous } = quantity;
  // "BP 120-80" may be a range or a mistyped pair.
  const isDashedPair = measure === 'bloodPressure' && !denominators && numbers[0] > numbers[1];
  if (isAmbiguous || isDashedPair || unit === 'other')
    return { reason: 'ambiguous', isCritical: false };

  const bounds = buildBoundReadings(measure, quantity);
  if (isRange) return { reason: 'range', isCritical: bounds.some(isCriticalReading) };
  if (!isPlausibleQuantity(measure, quantity)) return { reason: 'implausible', isCritical: false };
  if (isUncertain) return { reason: 'ambiguous', isCritical: bounds.some(isCriticalReading) };
  if (direction) return { reason: 'range', isCritical: isOpenRangeCritical(bounds[0], direction) };
  const isFractional =
    measure !== 'tempC' && ![...numbers, ...(denominators ?? [])].every(Number.isInteger);
  return isFractional ? { reason: 'ambiguous', isCritical: false } : null;
}

/** Returns the rejected reading for a link whose value cannot be stored, or null. */
export function findRejection(annotation, link) {
  const { text, tokens } = annotation;
  const { measure, quantity } = link;
  const comparator = findComparator(annotation, quantity);
  const rejection = classifyRejection(link, comparator?.tag);
  if (!rejection) return null;
  const valueRange = getTextRange(tokens, {
    start: comparator?.start ?? quantity.start,
    end: quantity.end,
  });
  const valueText = text.slice(valueRange.startIndex, valueRange.endIndex);
  return { measure, valueText, ...rejection, ...getTextRange(tokens, link) };
}
