import { getTokensFrom, isClauseSeparator, isSentenceSeparator } from '../../text/clauses.js';
import {
  CORRECTION_WORDS,
  getTrailingConnectors,
  hasWord,
  INTRODUCERS,
  isConnector,
  REPEAT_WORDS,
  SEQUENCE_WORDS,
} from './connectors.js';
import {
  getGap,
  hasDatePrefix,
  hasNewSubject,
  hasNoObject,
  hasNoSubject,
  MAX_GAP_LENGTH,
} from './gaps.js';
import { OTHER_QUANTITY } from './labels.js';
import { isCompatible, isPlausibleQuantity } from './values.js';

const MAX_UNITLESS_GAP_LENGTH = 10;
const MIN_UNITLESS_SPO2 = 70;
// Numbers up to this are often counts or doses.
const MAX_COUNT = 10;
// Meal intake is charted in quarters.
const MAX_PARTIAL_MEAL_PERCENT = 75;

function isValidFor(measure, quantity) {
  if (measure === OTHER_QUANTITY) return false;
  return isCompatible(measure, quantity) && isPlausibleQuantity(measure, quantity);
}

function hasRequiredUnit({ needsUnit, measure }, { unit, numbers }) {
  return !needsUnit || (measure === 'spo2' ? numbers[0] >= MIN_UNITLESS_SPO2 : unit !== null);
}

// "BP 120/80", "temp has crept up to 38.1", "heart rate. 88"
export function linkAdjacentLabel(note, position) {
  const { quantity, openLabel: label, gap } = position;
  if (!label || !gap.every((token) => isConnector(token) || isClauseSeparator(token))) return null;
  const { measure } = label;
  const isSeparated = gap.some(isClauseSeparator);
  if (measure === OTHER_QUANTITY) return isSeparated ? null : { measure, label };
  if (!isCompatible(measure, quantity) || !hasRequiredUnit(label, quantity)) return null;
  if (measure === 'pain' && hasDatePrefix(note, quantity)) return null;

  const isLetter = note.tokens[label.end - 1].text.length === 1 && label.isWeak;
  if (isLetter && !gap.every(({ text }) => INTRODUCERS.has(text) || text === '-')) return null;
  const isDoubtful = isSeparated || (gap.length > 0 && !INTRODUCERS.has(gap.at(-1).text));
  const isCount = !quantity.unit && !hasNoObject(note, position);
  if (isCount && (isSeparated || (isDoubtful && quantity.numbers[0] <= MAX_COUNT))) return null;
  if ((label.isWeak || isSeparated) && !isPlausibleQuantity(measure, quantity)) return null;
  return { measure, label };
}

// "38.4 temp", "7/10 left hip pain"
export function linkFollowingLabel({ tokens }, { quantity, gap, nextLabel, nextQuantity }) {
  if (!nextLabel || nextQuantity?.start < nextLabel.start) return null;
  const { measure } = nextLabel;
  const distance = nextLabel.start - quantity.end;
  const maxDistance = quantity.unit === 'score' && measure === 'pain' ? 4 : 0;
  if (distance > getTokensFrom(tokens, quantity.end, maxDistance).length) return null;

  const connectors = getTokensFrom(tokens, nextLabel.end, 4, (token) => !isConnector(token));
  const hasOwnValue =
    nextQuantity?.start === nextLabel.end + connectors.length && nextQuantity.unit !== 'other';
  if (measure === OTHER_QUANTITY) return hasOwnValue ? null : { measure, label: nextLabel };
  if (hasOwnValue && isValidFor(measure, nextQuantity) && !hasWord(connectors, SEQUENCE_WORDS)) {
    return null;
  }
  const isValue =
    quantity.unit !== null ||
    (!hasOwnValue && !nextLabel.isWeak && measure !== 'pain' && hasNoSubject(gap));
  const isLinked = isValue && hasRequiredUnit(nextLabel, quantity) && isValidFor(measure, quantity);
  return isLinked ? { measure, label: nextLabel } : null;
}

// "the pain in his stump is a 7"
export function linkDistantLabel(note, position) {
  const { quantity, openLabel: label } = position;
  if (!label || !isValidFor(label.measure, quantity) || !hasRequiredUnit(label, quantity))
    return null;
  const gap = getGap(note, label.end, quantity.start);
  if (gap.some(isSentenceSeparator) || hasDatePrefix(note, quantity)) return null;
  if (label.isWeak && label.measure !== 'pain' && label.measure !== 'tempC') return null;

  const isIntroduced = INTRODUCERS.has(gap.at(-1)?.text);
  const isSameClause = !gap.some(isClauseSeparator);
  const isLinked = quantity.unit
    ? quantity.unit !== 'percent' || isIntroduced || isSameClause || hasNoSubject(gap)
    : gap.length <= MAX_UNITLESS_GAP_LENGTH &&
      (isSameClause || hasNoSubject(gap)) &&
      (isIntroduced || quantity.numbers[0] > MAX_COUNT) &&
      !hasNewSubject(gap) &&
      hasNoObject(note, position);
  return isLinked ? { measure: label.measure, label } : null;
}

// "HR 130, metoprolol given, now 98"
export function linkPreviousMeasure(note, position) {
  const { quantity, gap, openLabel, previousLink } = position;
  if (!previousLink || quantity.start - previousLink.end > MAX_GAP_LENGTH) return null;
  const { measure } = previousLink;
  if (openLabel && !openLabel.isWeak && !(quantity.unit && hasNoSubject(gap))) return null;
  if (measure === OTHER_QUANTITY || !isCompatible(measure, quantity)) return null;

  const connectors = getTrailingConnectors(gap.filter(({ text }) => text !== ','));
  const isCorrection = hasWord(connectors, CORRECTION_WORDS) && hasNoSubject(gap);
  if (!isCorrection && !isPlausibleQuantity(measure, quantity)) return null;
  if (measure === 'bloodPressure' && previousLink.quantity.denominators && !quantity.denominators) {
    if (!isCorrection) return null;
  }
  const isAnnounced =
    isCorrection ||
    hasWord(connectors, REPEAT_WORDS) ||
    (hasWord(connectors, SEQUENCE_WORDS) && hasNoSubject(gap)) ||
    (isDistinctive(measure, quantity) &&
      (hasWord(gap, SEQUENCE_WORDS) || hasWord(gap, REPEAT_WORDS)));
  const isDate = hasDatePrefix(note, quantity);
  return isAnnounced && !isDate && (quantity.unit || hasNoObject(note, position))
    ? { measure }
    : null;
}

function isDistinctive(measure, { unit, numbers }) {
  if (unit === 'percent') return numbers[0] > MAX_PARTIAL_MEAL_PERCENT;
  return measure === 'tempC' ? !Number.isInteger(numbers[0]) : unit !== null;
}
