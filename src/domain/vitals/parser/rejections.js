import { getTextRange } from '../../text/tokenize.js';
import { createVocabulary, matchPhrase } from '../../text/vocabulary.js';
import { getCriticalDirection, getFieldValues, isCriticalReading } from '../measures.js';
import { isConnector } from './connectors.js';
import { buildBoundReadings, isPlausibleQuantity } from './values.js';

const COMPARATORS = createVocabulary({
  high: '>|≥ =?, above|over|exceeds|exceeding, greater|more|higher than, at least',
  low: '<|≤ =?, below|under, less|lower than',
});
// Moves the bound of "below 90" just inside the range that it describes.
const OPEN_RANGE_OFFSETS = { low: -0.01, high: 0.01 };

/**
 * Joins a value that dictation split in two. "thirty eight five" and "38. 5" are 38.5. "BP 120 80"
 * and "HR 1 20" are marked `isAmbiguous`, since storing the first number alone would be wrong.
 */
export function joinSplitValues({ tokens, quantities, labels }, links) {
  const quantitiesByStart = new Map(quantities.map((quantity) => [quantity.start, quantity]));
  const labelStarts = new Set(labels.map(({ start }) => start));
  return links.map((link, index) => {
    const { measure, quantity } = link;
    if (quantity.unit || quantity.isRange || !Number.isInteger(quantity.numbers[0])) return link;
    const hasStop = measure === 'tempC' && ['.', ','].includes(tokens[quantity.end]?.text);
    const rest = quantitiesByStart.get(quantity.end + (hasStop ? 1 : 0));
    if (!rest || rest.unit === 'other' || rest === links[index + 1]?.quantity) return link;
    const next = tokens[rest.end];
    const isCount =
      !rest.unit && next?.kind === 'word' && !isConnector(next) && !labelStarts.has(rest.end);
    if (isCount) return link;

    const isTenths =
      measure === 'tempC' && /^\d$/.test(tokens[rest.start].text) && !rest.denominators;
    const isAttached = tokens[rest.start].startIndex === tokens[quantity.end].endIndex;
    if (hasStop && !isTenths && !isAttached) return link;
    const joined = isTenths
      ? { numbers: [quantity.numbers[0] + rest.numbers[0] / 10] }
      : { isAmbiguous: true };
    return { ...link, end: rest.end, quantity: { ...quantity, ...joined, end: rest.end } };
  });
}

/** Returns the comparator ("<", "more than") directly before a quantity, or undefined. */
export function findComparator({ tokens }, { start }) {
  return [start - 2, start - 1]
    .map((index) => matchPhrase(COMPARATORS, tokens, index))
    .find((comparator) => comparator?.end === start);
}

function isOpenRangeCritical(reading, direction) {
  return Object.entries(getFieldValues(reading)).some(
    ([fieldName, value]) =>
      value !== null &&
      getCriticalDirection(fieldName, value + OPEN_RANGE_OFFSETS[direction]) === direction,
  );
}

function classifyRejection({ measure, quantity }, direction) {
  const { numbers, denominators, unit, isRange, isAmbiguous } = quantity;
  // "BP 120-80" may be a range or a mistyped pair.
  const isDashedPair = measure === 'bloodPressure' && !denominators && numbers[0] > numbers[1];
  if (isAmbiguous || isDashedPair || unit === 'other')
    return { reason: 'ambiguous', isCritical: false };

  const bounds = buildBoundReadings(measure, quantity);
  if (isRange) return { reason: 'range', isCritical: bounds.some(isCriticalReading) };
  if (!isPlausibleQuantity(measure, quantity)) return { reason: 'implausible', isCritical: false };
  if (direction) return { reason: 'range', isCritical: isOpenRangeCritical(bounds[0], direction) };
  const isFractional =
    measure !== 'tempC' && ![...numbers, ...(denominators ?? [])].every(Number.isInteger);
  return isFractional ? { reason: 'ambiguous', isCritical: false } : null;
}

/** Returns the rejected reading for a link whose value cannot be stored, or null. */
export function findRejection(note, link) {
  const { text, tokens } = note;
  const { measure, quantity } = link;
  const comparator = findComparator(note, quantity);
  const rejection = classifyRejection(link, comparator?.tag);
  if (!rejection) return null;
  const valueRange = getTextRange(tokens, {
    start: comparator?.start ?? quantity.start,
    end: quantity.end,
  });
  const valueText = text.slice(valueRange.startIndex, valueRange.endIndex);
  return { measure, valueText, ...rejection, ...getTextRange(tokens, link) };
}
