import { minutesInHour } from 'date-fns/constants';

import {
  getTokensBefore,
  getTokensFrom,
  isClauseSeparator,
  isSentenceSeparator,
} from '../../text/clauses.js';
import { createWordSet, hasWord } from '../../text/vocabulary.js';
import {
  CORRECTION_WORDS,
  getTrailingConnectors,
  INTRODUCERS,
  isConnector,
  RATING_WORDS,
  REPEAT_WORDS,
  SEQUENCE_WORDS,
} from './connectors.js';
import {
  hasNewSubject,
  hasNonValuePrefix,
  hasNoObject,
  hasNoSubject,
  MAX_GAP_LENGTH,
} from './gaps.js';
import { OTHER_QUANTITY } from './labels.js';
import { hasDurationSuffix } from './quantities.js';
import { isCompatible, isPlausibleQuantity } from './values.js';

const QUALIFIER_OPENERS = createWordSet('at @ on with after before post pre when while');
const INDICATION_WORDS = createWordSet('for');
const RESULT_WORDS = createWordSet('now recheck repeat rechecked rpt was →');
const MAX_SIMPLE_NUMBER = 20;
const INTERVAL_STEP_MINUTES = 5;
const MAX_MODIFIER_LENGTH = 4;
const MAX_INDICATION_DISTANCE = 2;
const MAX_UNITLESS_GAP_LENGTH = 12;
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

// "R 20" is a respiratory rate, but "IV R 20" and "R arm 20" name a side.
function isLetterLabelValid({ tokens }, { openLabel, previousLink, gap, quantity, nextLabel }) {
  if (!gap.every(({ text }) => INTRODUCERS.has(text) || text === '-' || text === '.')) return false;
  const previous = tokens[openLabel.start - 1];
  const isInSet = previousLink?.end === openLabel.start || nextLabel?.start === quantity.end;
  return (
    openLabel.measure === 'tempC' || isInSet || previous?.kind !== 'word' || isConnector(previous)
  );
}

// "oxygen at 100% via mask" and "on 100% oxygen" give the supply.
function isOxygenSupply({ tokens }, label, quantity) {
  if (label.measure !== 'spo2' || !label.needsUnit) return false;
  const previousText = tokens[Math.min(label.start, quantity.start) - 1]?.text;
  return previousText === 'on' || tokens[quantity.end]?.text === 'via';
}

function isLabelFor(annotation, label, quantity) {
  return (
    isCompatible(label.measure, quantity) &&
    hasRequiredUnit(label, quantity) &&
    !isOxygenSupply(annotation, label, quantity)
  );
}

// "BP 120/80", "temp has crept up to 38.1", "heart rate. 88"
export function linkAdjacentLabel(annotation, position) {
  const { quantity, openLabel: label, gap } = position;
  if (!label || !gap.every((token) => isConnector(token) || isClauseSeparator(token))) return null;
  const { measure } = label;
  const isSeparated = gap.some(isClauseSeparator);
  if (measure === OTHER_QUANTITY) return isSeparated ? null : { measure, label };
  if (!isLabelFor(annotation, label, quantity) || hasNonValuePrefix(annotation, quantity))
    return null;
  const isLetter = label.isWeak && annotation.tokens[label.start].text.length === 1;
  if (isLetter && !isLetterLabelValid(annotation, position)) return null;

  const labelPrefix = annotation.tokens[label.start - 1]?.text;
  if (isSeparated && !quantity.unit && ['no', 'denies'].includes(labelPrefix)) return null;
  if (gap.at(-1)?.text === 'and' && !quantity.unit) return null;
  const isIntroduced = gap.length > 0 ? INTRODUCERS.has(gap.at(-1).text) : labelPrefix !== 'for';
  const isCount = !quantity.unit && !hasNoObject(annotation, position);
  if (isCount && (isSeparated || (!isIntroduced && quantity.numbers[0] <= MAX_COUNT))) return null;
  if ((label.isWeak || isSeparated) && !isPlausibleQuantity(measure, quantity)) return null;
  return { measure, label };
}

// "HR 142,5 mg given" and "sats eighty two liters" run a value into the amount after it, and
// "HR 130 min" may lack a slash.
export function linkMergedValue({ tokens, text }, { quantity, openLabel: label }) {
  if (label?.end !== quantity.start || label.isWeak) return null;
  const { isSpoken, value, startIndex, endIndex } = tokens[quantity.start];
  const isCompound =
    /,\d$/.test(text.slice(startIndex, endIndex)) ||
    (value > MAX_SIMPLE_NUMBER && (isSpoken ? value % 10 !== 0 : !Number.isInteger(value)));
  const mayBeRate =
    isCompatible(label.measure, { unit: 'perMinute' }) &&
    tokens[quantity.end]?.text === 'min' &&
    tokens[quantity.end + 1]?.kind !== 'number' &&
    !hasDurationSuffix(tokens, quantity.end) &&
    (value > minutesInHour || value % INTERVAL_STEP_MINUTES !== 0);
  return isCompound || mayBeRate ? { measure: label.measure, label } : null;
}

// "38.4 temp", "7/10 left hip pain"
export function linkFollowingLabel(annotation, position) {
  const { tokens, labelAt } = annotation;
  const { quantity, gap, previousLink, nextLabel: label, nextQuantity } = position;
  if (!label || nextQuantity?.start < label.start) return null;
  const { measure } = label;
  const maxDistance = quantity.unit === 'score' && measure === 'pain' ? MAX_MODIFIER_LENGTH : 0;
  if (label.start - quantity.end > getTokensFrom(tokens, quantity.end, maxDistance).length)
    return null;

  const connectors = getTokensFrom(
    tokens,
    label.end,
    MAX_MODIFIER_LENGTH,
    (token) => !isConnector(token),
  );
  const hasOwnValue =
    nextQuantity?.start === label.end + connectors.length && nextQuantity.unit !== 'other';
  if (measure === OTHER_QUANTITY) return hasOwnValue ? null : { measure, label };
  if (!isLabelFor(annotation, label, quantity) || !isPlausibleQuantity(measure, quantity))
    return null;

  // In "120/80 BP 72 HR" every label follows its value.
  const isValueFirstList =
    previousLink?.end === quantity.start
      ? previousLink.end > previousLink.quantity.end
      : hasOwnValue &&
        quantity.unit !== nextQuantity.unit &&
        !nextQuantity.unit &&
        labelAt[nextQuantity.end];
  const isLinked = quantity.unit
    ? !hasOwnValue || !isValidFor(measure, nextQuantity) || hasWord(connectors, SEQUENCE_WORDS)
    : !hasOwnValue && !label.isWeak && measure !== 'pain' && hasNoSubject(gap);
  return isLinked || isValueFirstList ? { measure, label } : null;
}

// "the pain in his stump is a 7"
export function linkDistantLabel(annotation, position) {
  const { quantity, openLabel: label, gap } = position;
  if (!label || !isValidFor(label.measure, quantity) || !isLabelFor(annotation, label, quantity))
    return null;
  if (label.isWeak && label.measure !== 'pain' && label.measure !== 'tempC') return null;
  // "for your blood pressure, increase losartan to 100" names an indication.
  if (
    !quantity.unit &&
    hasWord(
      getTokensBefore(annotation.tokens, label.start, MAX_INDICATION_DISTANCE),
      INDICATION_WORDS,
    )
  )
    return null;
  const sentenceCount = gap.filter(isSentenceSeparator).length;
  if (sentenceCount > (quantity.unit && hasNoSubject(gap) ? 1 : 0)) return null;
  if (hasNonValuePrefix(annotation, quantity)) return null;

  const isIntroduced = INTRODUCERS.has(gap.at(-1)?.text);
  const isRated = label.measure === 'pain' && hasWord(getTrailingConnectors(gap), RATING_WORDS);
  const isSameSubject =
    isRated || hasNoSubject(gap) || (!gap.some(isClauseSeparator) && !hasNewSubject(gap));
  const isLinked = quantity.unit
    ? quantity.unit !== 'percent' || isIntroduced || isSameSubject
    : gap.length <= MAX_UNITLESS_GAP_LENGTH &&
      isSameSubject &&
      (isIntroduced || quantity.numbers[0] > MAX_COUNT) &&
      hasNoObject(annotation, position);
  return isLinked ? { measure: label.measure, label } : null;
}

// "HR 120 at 0100, 96 at 0200" and "pain 2 at rest, 7 with movement" qualify each value.
function isParallelValue({ tokens, isQualifier }, { quantity, previousLink, gap }) {
  const isQualified = (index) => isQualifier[index] || QUALIFIER_OPENERS.has(tokens[index]?.text);
  const isJoined = gap.length === 0 || [',', 'and'].includes(gap.at(-1).text);
  return isJoined && isQualified(previousLink.end) && isQualified(quantity.end);
}

// True when the form of the value is typical of `measure`: "96%", "37.8", "110/70".
function isDistinctive(measure, { unit, numbers }) {
  if (unit === 'percent') return numbers[0] > MAX_PARTIAL_MEAL_PERCENT;
  return measure === 'tempC' ? !Number.isInteger(numbers[0]) : unit !== null;
}

// "HR 130, metoprolol given, now 98"
export function linkPreviousMeasure(annotation, position) {
  const { quantity, gap, openLabel, previousLink } = position;
  if (!previousLink || quantity.start - previousLink.end > MAX_GAP_LENGTH) return null;
  const { measure } = previousLink;
  if (openLabel && !openLabel.isWeak && !(quantity.unit && hasNoSubject(gap))) return null;
  if (measure === OTHER_QUANTITY || !isCompatible(measure, quantity)) return null;
  const isMeasurement =
    quantity.unit || isDistinctive(measure, quantity) || hasNoObject(annotation, position);
  if (hasNonValuePrefix(annotation, quantity)) return null;

  const connectors = getTrailingConnectors(gap.filter(({ text }) => text !== ','));
  const isCorrection =
    hasWord(connectors, CORRECTION_WORDS) &&
    hasNoSubject(gap) &&
    gap.every(({ kind }) => kind !== 'number');
  const isLargerThanCount = quantity.numbers[0] > MAX_COUNT;
  if (isCorrection && (isMeasurement || isLargerThanCount)) return { measure };
  if (!isMeasurement && !(isLargerThanCount && hasWord(gap.slice(-1), RESULT_WORDS))) return null;
  const lacksDiastolic = previousLink.quantity.denominators && !quantity.denominators;
  if (lacksDiastolic || !isPlausibleQuantity(measure, quantity)) return null;
  const isAnnounced =
    hasWord(connectors, REPEAT_WORDS) ||
    (hasWord(connectors, SEQUENCE_WORDS) && hasNoSubject(gap)) ||
    isParallelValue(annotation, position) ||
    (isDistinctive(measure, quantity) &&
      (hasWord(gap, SEQUENCE_WORDS) || hasWord(gap, REPEAT_WORDS)));
  return isAnnounced ? { measure } : null;
}
