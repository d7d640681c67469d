import { isClauseSeparator } from '../../text/clauses.js';
import { createWordSet, hasWord } from '../../text/vocabulary.js';
import { RATING_WORDS } from './connectors.js';
import { hasNonValuePrefix, hasNoObject, hasNoSubject } from './gaps.js';
import { OTHER_QUANTITY } from './labels.js';
import { isPlausibleQuantity, MEASURES_BY_UNIT } from './values.js';

const UNAMBIGUOUS_UNITS = createWordSet('beats breaths celsius');
const MIN_RATE_IN_BEATS = 41;
const MIN_UNLABELLED_DIASTOLIC = 30;
const TASK_VERBS = createWordSet('did completed managed finished answered recalled took walked');
const MAX_RATING_WORD_DISTANCE = 4;
const MIN_FEVER_F = 100;
const MAX_COMMON_FIO2 = 60;

function isImpliedByUnit(annotation, position) {
  const { quantity, gap, previousLink } = position;
  const { unit, numbers, denominators, start, end } = quantity;
  const isInSet = start - previousLink?.end <= 1 && previousLink.measure !== OTHER_QUANTITY;
  switch (unit) {
    case 'mmHg':
      return denominators !== null;
    case 'pair':
      return (
        (hasNoSubject(gap) || position.nextLabel?.start === end) &&
        denominators[0] >= MIN_UNLABELLED_DIASTOLIC &&
        hasNoObject(annotation, position)
      );
    case 'fahrenheit':
      // "98F" may be an age and a sex.
      return (
        !Number.isInteger(numbers[0]) ||
        end - start > 2 ||
        numbers[0] >= MIN_FEVER_F ||
        annotation.tokens[end - 1].text !== 'f' ||
        isInSet
      );
    case 'degrees':
      // Angles are charted in multiples of 5.
      return numbers[0] % 5 !== 0;
    case 'percent': {
      const isBesideSupport = [start - 1, start - 2, end, end + 1, end + 2].some(
        (index) => annotation.supportAt[index] && annotation.tokens[index - 1]?.text !== 'via',
      );
      return (
        numbers[0] > MAX_COMMON_FIO2 &&
        (isInSet || (isBesideSupport && annotation.tokens[start - 1]?.text !== 'on'))
      );
    }
    case 'score': {
      if (hasNonValuePrefix(annotation, quantity)) return false;
      const isSpoken = annotation.tokens.slice(start, end).some(({ text }) => text === 'out');
      if (TASK_VERBS.has(gap.at(-1)?.text)) return false;
      return (
        isSpoken || hasNoSubject(gap) || hasWord(gap.slice(-MAX_RATING_WORD_DISTANCE), RATING_WORDS)
      );
    }
    default:
      return UNAMBIGUOUS_UNITS.has(unit);
  }
}

// "95 on room air"
export function linkOxygenSupport({ tokens, supportAt }, position) {
  const { quantity, openLabel, gap, nextQuantity } = position;
  const supportIndex = tokens[quantity.end]?.text === 'on' ? quantity.end + 1 : quantity.end;
  const hasLabel = openLabel && (openLabel.measure === 'spo2' || !gap.some(isClauseSeparator));
  if (quantity.unit || hasLabel || !supportAt[supportIndex] || !hasNoSubject(gap)) return null;
  // In "88 RA 97%" the support has its own value.
  const hasOwnValue =
    nextQuantity?.start === supportAt[supportIndex].end && nextQuantity.unit === 'percent';
  return !hasOwnValue && isPlausibleQuantity('spo2', quantity) ? { measure: 'spo2' } : null;
}

// "98.4F", "96% on RA", "52 beats per minute"
export function linkUnit(annotation, position) {
  const { quantity } = position;
  if (!isImpliedByUnit(annotation, position)) return null;
  const [measure] = MEASURES_BY_UNIT[quantity.unit];
  // "bpm" also abbreviates breaths per minute.
  const isBreathRate =
    position.openLabel?.measure === 'respiratoryRate' && quantity.numbers[0] < MIN_RATE_IN_BEATS;
  if (quantity.unit === 'beats' && isBreathRate) return { measure: 'respiratoryRate' };
  return isPlausibleQuantity(measure, quantity) ? { measure } : null;
}
