import { createWordSet, hasWord, scanTokens } from './vocabulary.js';

const SMALL_NUMBER_WORDS = createWordSet(`zero one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`);
const TENS_WORDS = createWordSet('twenty thirty forty fifty sixty seventy eighty ninety');
const ZERO_WORDS = createWordSet('oh o zero');

const WORD_VALUES = new Map([
  ...[...SMALL_NUMBER_WORDS].map((word, index) => [word, index]),
  ...[...TENS_WORDS].flatMap((word, index) => [
    [word, 20 + index * 10],
    [word.replace(/y$/, 'ies'), 20 + index * 10],
  ]),
]);
const NUMBER_WORDS = new Set([...WORD_VALUES.keys(), 'hundred', 'point']);

function getDigit(token) {
  if (ZERO_WORDS.has(token?.text)) return 0;
  const value = WORD_VALUES.get(token?.text);
  return value < 10 ? value : null;
}

function matchBelowHundred(tokens, index) {
  const value = WORD_VALUES.get(tokens[index]?.text);
  if (value === undefined) return null;
  const units = TENS_WORDS.has(tokens[index].text) ? getDigit(tokens[index + 1]) : null;
  return units ? { value: value + units, end: index + 2 } : { value, end: index + 1 };
}

function matchAfterHundred(tokens, index, hundreds) {
  const rest = matchBelowHundred(tokens, tokens[index]?.text === 'and' ? index + 1 : index);
  return { value: hundreds * 100 + (rest?.value ?? 0), end: rest?.end ?? index };
}

function matchInteger(tokens, index) {
  const { kind, text, value } = tokens[index];
  if (kind === 'number') return { value, end: index + 1 };
  if (text === 'hundred') return matchAfterHundred(tokens, index + 1, 1);
  const nextText = tokens[index + 1]?.text;
  if (text === 'a' && nextText === 'hundred') return matchAfterHundred(tokens, index + 2, 1);

  const first = matchBelowHundred(tokens, index);
  if (first && nextText === 'hundred') return matchAfterHundred(tokens, index + 2, first.value);
  if (first?.value !== 1 && first?.value !== 2) return first;

  // Speech omits "hundred": "one oh six", "one twenty four".
  const [tens, units] = [tokens[index + 1], tokens[index + 2]].map(getDigit);
  if (tens !== null && units !== null) {
    return { value: first.value * 100 + tens * 10 + units, end: index + 3 };
  }
  const rest = matchBelowHundred(tokens, index + 1);
  return rest?.value >= 10 ? { value: first.value * 100 + rest.value, end: rest.end } : first;
}

function matchNumber(tokens, index) {
  const integer = matchInteger(tokens, index);
  if (!integer || tokens[integer.end]?.text !== 'point') return integer;
  const fractionToken = tokens[integer.end + 1];
  const fraction = fractionToken?.kind === 'number' ? fractionToken.text : getDigit(fractionToken);
  const value = Number(`${integer.value}.${fraction}`);
  return Number.isNaN(value) ? integer : { value, end: integer.end + 2 };
}

/** Replaces each spoken number ("one oh six", "37 point 6", "eighties") with one number token. */
export function mergeNumberWords(tokens) {
  if (!hasWord(tokens, NUMBER_WORDS)) return tokens;
  return scanTokens(tokens, (index) => {
    const token = tokens[index];
    const number = matchNumber(tokens, index);
    if (!number || (token.kind === 'number' && number.end === index + 1)) {
      return { token, end: index + 1 };
    }
    const lastToken = tokens[number.end - 1];
    const numberToken = {
      kind: 'number',
      text: String(number.value),
      startIndex: token.startIndex,
      endIndex: lastToken.endIndex,
      value: number.value,
      isDecade: lastToken.text.endsWith('ies'),
      isSpoken: true,
    };
    return { token: numberToken, end: number.end };
  }).map(({ token }) => token);
}
