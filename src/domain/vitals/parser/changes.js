import { getTokensBefore } from '../../text/clauses.js';
import { createWordSet, hasWord } from '../../text/vocabulary.js';

const RANGE_WORDS = createWordSet(
  'ranging ranges ranged range between anywhere varies varying scale',
);
const RISE_WORDS = createWordSet('up rose climbed increased jumped spiked improved recovered');
const CHANGE_SYMBOLS = createWordSet('> ↑ ↓ ↗ ↘ ⬆ ⬇');
const MAX_RANGE_WORD_DISTANCE = 3;

export function followsRangeWord(tokens, index) {
  return hasWord(getTokensBefore(tokens, index, MAX_RANGE_WORD_DISTANCE), RANGE_WORDS);
}

/** Returns whether "`quantity` to `secondValue`" is two consecutive readings, not a range. */
export function isChange(tokens, { start, numbers: [firstValue], unit }, secondValue) {
  if (followsRangeWord(tokens, start)) return false;
  const previousText = tokens[start - 1]?.text;
  if (previousText === 'from' || firstValue >= secondValue) return true;
  // In "HR rose 20 to 110" the first number is the size of the rise.
  const mayBeDifference = !unit && firstValue <= secondValue / 2;
  return RISE_WORDS.has(previousText) && !mayBeDifference;
}

/** Returns `tokens` with "→" for each symbol that directly joins two values: "HR 130 > 88". */
export function normalizeChangeSymbols(tokens, quantities) {
  const normalizedTokens = [...tokens];
  quantities.slice(1).forEach(({ start }, index) => {
    const previous = quantities[index];
    const gap = tokens.slice(previous.end, start);
    if (previous.unit === 'other' || !gap.every(({ text }) => CHANGE_SYMBOLS.has(text))) return;
    gap.forEach((token, offset) => {
      normalizedTokens[previous.end + offset] = { ...token, text: '→' };
    });
  });
  return normalizedTokens;
}
