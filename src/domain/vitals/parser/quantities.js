import { isClauseSeparator } from '../../text/clauses.js';
import { matchQuantityUnit } from '../../text/units.js';
import {
  createVocabulary,
  createWordSet,
  matchPhrase,
  matchPhraseBefore,
  scanTokens,
} from '../../text/vocabulary.js';
import { followsRangeWord, isChange } from './changes.js';
import { isSideAbbreviation } from './oxygenSupport.js';

const UNITS = createVocabulary({
  other: `%|percent of|fio2|burns|dextrose|better, beats run|of, beat run,
    being|means|meaning|equals the? no|none|worst|most|least|severe|highest|lowest|unbearable|mild,
    is|as the? no|none|worst, %|percent o2|oxygen via|by|through|delivered, out of #,
    degree|degrees of|angle|flexion|head|outside|out`,
  inert: 'c diff|difficile|section|spine|collar, min assist|assistance, g tube, of note, d dimer',
  percent: '%|percent|pct, per cent',
  mmHg: 'mmhg, mm hg, millimeters|millimetres of mercury',
  beats: 'bpm, beats per|a|/? minute|min?',
  breaths: 'breaths per|a|/ minute|min, respirations per|a minute, brpm',
  perMinute: '/|per|a min|minute, times per|a minute',
  celsius: '℃|c|celsius|centigrade, °|deg|degree|degrees c|celsius|centigrade',
  fahrenheit: '℉|f|fahrenheit, °|deg|degree|degrees f|fahrenheit',
  degrees: '°|deg|degree|degrees',
});
const SCORE_SUFFIXES = createVocabulary({
  other: `/|out of? 10 questions|times|words|items|correct|reps|patients|people|days,
    /|out of? 10 on the? amts|test|quiz`,
  score: `/|of|over|outta 10, out .? of? .? a? 10, . out of 10,
    on a|the pain? scale of|from 0|1 to|- 10, on a|the 0|1 to|- 10 pain? scale,
    on a|the pain scale, on a scale of 10`,
});
const PAIR_SEPARATORS = createVocabulary({
  pair: `/ /? #, over|by|on about|comma? #, .|-|comma over comma? #, systolic over|/ #,
    diastolic|dbp|dia is|of|was|:? #, and|with|/|comma a|the? diastolic|dbp is|of|was? #`,
});
const RUN_PREFIXES = createVocabulary({ run: 'vt|nsvt|svt|vtach|run|runs of|for|lasting?' });
const PAIR_SYMBOLS = createWordSet('/ over');
const PRONOUN_PREFIXES = createWordSet('the this that which right left last first other no good');
const MAX_GRADE = 4;
const MAX_DAY_OF_MONTH = 31;
const RANGE_SEPARATORS = createWordSet('- to or ~');
const IDENTIFIER_PREFIXES = createWordSet('x q # bed room rm number day type every times');
// These units are also labels or abbreviations when a number follows: "RR 18 HR 72", "Mg 1.4".
const LABEL_LIKE_UNITS = createWordSet('hr mg day d h');
const DURATION_FOLLOWERS = createWordSet('ago post after before prior later of history hx )');

// Returns whether `quantity` and the number after the next token are the ends of a range.
function startsRange(tokens, quantity) {
  const { start, end, numbers } = quantity;
  const [separator, second] = [tokens[end], tokens[end + 1]];
  if (second?.kind !== 'number') return false;
  // "eight, nine out of ten"
  if (separator.text === ',' && !quantity.unit)
    return second.value === numbers[0] + 1 && matchUnit(tokens, end + 2).unit === 'score';
  if (separator.text === 'and') return followsRangeWord(tokens, start);
  if (!RANGE_SEPARATORS.has(separator.text)) return false;
  // In "HR 130 - 5 mg given" the dash is punctuation.
  if (second.value < numbers[0] && hasOtherUnit(tokens, end + 2)) return false;
  return separator.text !== 'to' || !isChange(tokens, quantity, second.value);
}

function readNumber(tokens, start) {
  const { value, isDecade } = tokens[start];
  return { numbers: [value], isRange: isDecade, start, end: start + 1 };
}

function matchNumbers(tokens, start, isReserved) {
  const first = readNumber(tokens, start);
  if (isReserved[start + 2] || !startsRange(tokens, first)) return first;
  const numbers = [...first.numbers, tokens[start + 2].value];
  return { numbers, isRange: true, start, end: start + 3 };
}

// "min" before a lower number is a minimum, not minutes: "HR 130 min 110".
function isMinimumLabel(tokens, index) {
  return (
    tokens[index]?.text === 'min' &&
    tokens[index + 1]?.value < tokens[index - 1].value &&
    !matchPhrase(SCORE_SUFFIXES, tokens, index + 2) &&
    !matchQuantityUnit(tokens, index + 2)
  );
}

/** True when the words after the unit at `index` make it a duration: "1 hr post", but not "HR of 48". */
export function hasDurationSuffix(tokens, index) {
  const nextText = tokens[index + 1]?.text;
  return (
    DURATION_FOLLOWERS.has(nextText) && (nextText !== 'of' || tokens[index + 2]?.kind !== 'number')
  );
}

function hasOtherUnit(tokens, index) {
  const token = tokens[index];
  if (token?.text === '/')
    return tokens[index + 1]?.kind === 'word' && hasOtherUnit(tokens, index + 1);
  if (token?.text === 'of') return true;
  if (token?.text === '+') return tokens[index - 1].value <= MAX_GRADE;
  if (!matchQuantityUnit(tokens, index) || isSideAbbreviation(tokens, index)) return false;
  if (isMinimumLabel(tokens, index)) return false;
  if (!LABEL_LIKE_UNITS.has(token.text)) return true;
  const next = tokens[index + 1];
  if (token.text !== 'hr') return next?.kind !== 'number';
  return !next || isClauseSeparator(next) || hasDurationSuffix(tokens, index);
}

function matchUnit(tokens, index) {
  const unit = matchPhrase(SCORE_SUFFIXES, tokens, index) ?? matchPhrase(UNITS, tokens, index);
  if (unit?.tag === 'inert') return { unit: null, end: index };
  if (unit) return { unit: unit.tag, end: unit.end };
  return { unit: hasOtherUnit(tokens, index) ? 'other' : null, end: index };
}

function matchPair(tokens, first, isReserved) {
  const separator = matchPhrase(PAIR_SEPARATORS, tokens, first.end);
  if (!separator || isReserved[separator.end - 1]) return null;
  const secondStart = separator.end - 1;
  // In "128/76 to 86/50" the 86 starts another pair.
  const precedesPair = PAIR_SYMBOLS.has(tokens[secondStart + 3]?.text);
  const second = precedesPair
    ? readNumber(tokens, secondStart)
    : matchNumbers(tokens, secondStart, isReserved);
  const { unit, end } = matchUnit(tokens, second.end);
  if (unit === 'percent') return null;
  return {
    denominators: second.numbers,
    isRange: first.isRange || second.isRange,
    unit: unit === 'other' || unit === 'mmHg' ? unit : 'pair',
    end: unit === 'mmHg' ? end : second.end,
  };
}

// "88%-92%" and "3/10 - 4/10" repeat the unit.
function extendRange(tokens, quantity) {
  const { end, unit, numbers } = quantity;
  const second = tokens[end + 1];
  const isAscending = second?.value > numbers[0];
  if (!unit || !isAscending || !startsRange(tokens, quantity)) return quantity;
  const secondUnit = matchUnit(tokens, end + 2);
  if (secondUnit.unit !== unit) return quantity;
  return { ...quantity, numbers: [numbers[0], second.value], isRange: true, end: secondUnit.end };
}

// "110/60-130/80"
function extendPairRange(tokens, firstPair, isReserved) {
  if (firstPair.isRange || !startsRange(tokens, firstPair)) return firstPair;
  const numerator = readNumber(tokens, firstPair.end + 1);
  const secondPair = { ...numerator, ...matchPair(tokens, numerator, isReserved) };
  if (!secondPair.denominators) return firstPair;
  return {
    ...firstPair,
    numbers: [...firstPair.numbers, ...secondPair.numbers],
    denominators: [...firstPair.denominators, ...secondPair.denominators],
    pairs: [firstPair, secondPair],
    isRange: true,
    end: secondPair.end,
  };
}

// "bed 12", "x2", "L4", "the left one"
function isIdentifier(tokens, { start, unit }, isReserved) {
  const [previous, token] = [tokens[start - 1], tokens[start]];
  if (!previous || ['pair', 'score', 'percent'].includes(unit)) return false;
  const isAttached = previous.endIndex === token.startIndex && !isReserved[start - 1];
  const isListNumber =
    previous.text === '\n' &&
    ['.', ')'].includes(tokens[start + 1]?.text) &&
    tokens[start + 2]?.kind === 'word' &&
    token.value < 10;
  const isPronoun = token.isSpoken && token.value === 1 && PRONOUN_PREFIXES.has(previous.text);
  return (
    IDENTIFIER_PREFIXES.has(previous.text) ||
    isPronoun ||
    isListNumber ||
    (isAttached && /^[a-z]$/.test(previous.text))
  );
}

// "on a scale of 0 to 10", "how bad is it out of ten"
function isScaleDefinition(tokens, { numbers, start }) {
  const isDenominator = tokens[start - 2]?.text === 'out' && tokens[start - 1].text === 'of';
  return isDenominator || (numbers[0] <= 1 && numbers[1] === 10);
}

// "NSVT 25 beats"
function isBeatCount(tokens, { start, end }) {
  return (
    tokens[end - 1].text === 'beats' && matchPhraseBefore(RUN_PREFIXES, tokens, start) !== null
  );
}

function matchQuantity(tokens, start, isReserved) {
  if (tokens[start].kind !== 'number' || isReserved[start]) return null;
  const first = matchNumbers(tokens, start, isReserved);
  const suffix = matchUnit(tokens, first.end);
  const pair = suffix.unit ? null : matchPair(tokens, first, isReserved);
  const { denominators = null, isRange = first.isRange, unit, end } = pair ?? suffix;
  const quantity = { numbers: first.numbers, denominators, unit, isRange, start, end };

  const hasYear = tokens[quantity.end]?.text === '/' && tokens[quantity.end + 1]?.kind === 'number';
  if (hasYear && first.numbers[0] <= MAX_DAY_OF_MONTH)
    return { ...quantity, unit: 'other', end: quantity.end + 2 };
  if (
    isIdentifier(tokens, quantity, isReserved) ||
    isScaleDefinition(tokens, quantity) ||
    isBeatCount(tokens, quantity)
  ) {
    return { ...quantity, unit: 'other' };
  }
  return pair ? extendPairRange(tokens, quantity, isReserved) : extendRange(tokens, quantity);
}

/**
 * Returns `{ numbers, denominators, unit, isRange, start, end }` for each numeric expression.
 * `numbers` holds one value or both ends of a range; `denominators` is the same for the second
 * half of a pair. `unit` is 'other' for a dose, duration, date or count. Tokens for which
 * `isReserved[index]` is true are skipped. A range of two whole pairs also has them in `pairs`.
 */
export function findQuantities(tokens, isReserved) {
  return scanTokens(tokens, (index) => matchQuantity(tokens, index, isReserved));
}
