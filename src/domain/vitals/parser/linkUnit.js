import { createWordSet } from '../../text/vocabulary.js';
import { hasWord } from './connectors.js';
import { hasDatePrefix, hasNoObject, hasNoSubject } from './gaps.js';
import { OTHER_QUANTITY } from './labels.js';
import { isPlausibleQuantity, MEASURES_BY_UNIT } from './values.js';

const SELF_EVIDENT_UNITS = createWordSet('beats breaths celsius fahrenheit');
const RATING_WORDS = createWordSet(
  'rates rated rating rate c/o reports states says scores scoring',
);
const MIN_RATE_IN_BEATS = 41;
const MIN_UNLABELLED_DIASTOLIC = 30;
const MAX_COMMON_FIO2 = 60;

function isImpliedByUnit(note, position) {
  const { quantity, gap, previousLink } = position;
  const { unit, numbers, denominators, start, end } = quantity;
  switch (unit) {
    case 'mmHg':
      return denominators !== null;
    case 'pair':
      return (
        hasNoSubject(gap) &&
        denominators[0] >= MIN_UNLABELLED_DIASTOLIC &&
        hasNoObject(note, position)
      );
    case 'degrees':
      // Angles are charted in multiples of 5.
      return numbers[0] % 5 !== 0;
    case 'percent': {
      const isInSet = start - previousLink?.end <= 1 && previousLink.measure !== OTHER_QUANTITY;
      const isBesideSupport = [start - 1, start - 2, end, end + 1, end + 2].some(
        (index) => note.supportAt[index],
      );
      return (
        numbers[0] > MAX_COMMON_FIO2 &&
        (isInSet || (isBesideSupport && note.tokens[start - 1]?.text !== 'on'))
      );
    }
    case 'score': {
      if (hasDatePrefix(note, quantity)) return false;
      const isSpoken = note.tokens.slice(start, end).some(({ text }) => text === 'out');
      return isSpoken || hasNoSubject(gap) || hasWord(gap.slice(-4), RATING_WORDS);
    }
    default:
      return SELF_EVIDENT_UNITS.has(unit);
  }
}

// "98.4F", "96% on RA", "52 beats per minute"
export function linkUnit(note, position) {
  const { quantity } = position;
  if (!isImpliedByUnit(note, position)) return null;
  const [measure] = MEASURES_BY_UNIT[quantity.unit];
  // "bpm" also abbreviates breaths per minute.
  const isBreathRate =
    position.openLabel?.measure === 'respiratoryRate' && quantity.numbers[0] < MIN_RATE_IN_BEATS;
  if (quantity.unit === 'beats' && isBreathRate) return { measure: 'respiratoryRate' };
  return isPlausibleQuantity(measure, quantity) ? { measure } : null;
}
