import { mergeNumberWords } from './numberWords.js';
import { correctSpelling } from './spelling.js';
import { createVocabulary, createWordSet, hasWord, matchPhrase } from './vocabulary.js';

const CHARACTER_VARIANTS = [
  [/[‘’ʼ`´′]/g, "'"],
  [/[‐‑‒–—−]/g, '-'],
  [/[⁄∕\\]/g, '/'],
  [/[º˚]/g, '°'],
  [/[⇒⇨⟶⟹➔➜➝➞➡⮕]/g, '→'],
  [/İ/g, 'i'], // the only letter whose lower case is longer
  [/(?<=\d)·(?=\d)/g, '.'],
  [/\r(?!\n)|[\u2028\u2029]/g, '\n'],
];
// Matches every character that `replaceCharacterVariants` can change.
const POSSIBLE_VARIANT_PATTERN = /[^ -~\n°]|[`\\]/;
// The hyphen of HAS-BLED stays, because it tells the score from the verb.
const WORD_HYPHEN_PATTERN = /(?<=[a-z])(?<!\bhas)-(?=[a-z])/g;

const WORD_PATTERNS = [
  /s[pa][o0]2|(?:fi|pa?c?|etc|c)?o2(?!\d)|(?:hb)?a1c/, // these keep their digit
  /[a-z][/&][a-z](?![a-z])/, // b/p, h/o, i&o
  /[ap]\.m\b/,
  /[a-zà-öø-ÿ]+(?:'[a-z]+)?/,
];
const NUMBER_PATTERNS = [
  /\d,\d{3}(?![\d/])/, // thousands separator
  /\d{2,3}(?=,\d ?l)/, // "94,2L" is a saturation and a flow
  /(?<!\/)\d+,\d(?![\d/])/, // decimal comma
  /(?<= )\.\d+/, // no leading zero
  /\d+(?:\.\d+|'?s\b)?/, // 38.5, 80s
];
const SYMBOL_PATTERNS = [/\.{2,}|[-=]{1,2}>|\n|[^\s"'“”*_\u00ad\u200b-\u200f\u2060\ufe0f]/];
const TOKEN_PATTERN = new RegExp(
  [WORD_PATTERNS, NUMBER_PATTERNS, SYMBOL_PATTERNS]
    .map((patterns) => `(${patterns.map(({ source }) => source).join('|')})`)
    .join('|'),
  'g',
);

const HESITATIONS = createWordSet('uh uhh uhm um umm erm hm hmm ah eh yeah … .. ... ....');
// A period after the first word of these is an abbreviation mark or a dictation error.
const NON_TERMINAL_PERIODS = createVocabulary({
  period: `dr|mr|mrs|approx|resp ., heart|respiratory|pulse . rate|ox, blood . pressure,
    chest . pain, rapid . response, code . blue, o2|oxygen . sat|sats|saturation, point|over . #`,
});

function replaceCharacterVariants(text) {
  return CHARACTER_VARIANTS.reduce((result, variant) => result.replace(...variant), text).replace(
    /[^ -~]/g,
    (character) => {
      const normalized = character.normalize('NFKC');
      return normalized.length === 1 ? normalized : character;
    },
  );
}

// Every replacement keeps the length, so that token indices address the original text.
function normalizeText(text) {
  return (POSSIBLE_VARIANT_PATTERN.test(text) ? replaceCharacterVariants(text) : text)
    .toLowerCase()
    .replace(WORD_HYPHEN_PATTERN, ' ');
}

function createToken({ 0: source, 1: word, 2: number, index: startIndex }) {
  const endIndex = startIndex + source.length;
  if (word) {
    const text = correctSpelling(word.replace(/'s$|'(?=t$)|\./, ''));
    return { kind: 'word', text, startIndex, endIndex };
  }
  if (!number) {
    return {
      kind: 'symbol',
      text: source.length > 1 && source.endsWith('>') ? '→' : source,
      startIndex,
      endIndex,
    };
  }
  const text = number.includes(',') ? number.replace(/,(?=\d{3})/, '').replace(',', '.') : number;
  const value = parseFloat(text);
  return { kind: 'number', text, startIndex, endIndex, value, isDecade: text.endsWith('s') };
}

function removeHesitations(tokens) {
  if (!hasWord(tokens, HESITATIONS)) return tokens;
  const isHesitation = (index) => HESITATIONS.has(tokens[index]?.text);
  const isRemoved = tokens.map(({ text }, index) =>
    text === ',' ? isHesitation(index - 1) || isHesitation(index + 1) : isHesitation(index),
  );
  return tokens
    .map((token, index) => (isRemoved[index - 1] ? { ...token, followsPause: true } : token))
    .filter((_, index) => !isRemoved[index]);
}

function removeNonTerminalPeriods(tokens) {
  return tokens.filter(
    ({ text }, index) =>
      text !== '.' ||
      !(
        tokens[index + 1]?.text === 'point' || matchPhrase(NON_TERMINAL_PERIODS, tokens, index - 1)
      ),
  );
}

/**
 * Returns `{ kind, text, startIndex, endIndex }` for each word, number and symbol. `text` is
 * normalised: lower case, no "'s", "didnt" for "didn't". The indices address the original text.
 * A number, typed or spoken, also has `value` and `isDecade` ("80s"). Hesitations are removed
 * with their commas, and the next token has `followsPause`.
 */
export function tokenize(text) {
  const normalizedText = normalizeText(text);
  const tokens = [];
  // `matchAll` would copy the pattern on each call.
  for (let match; (match = TOKEN_PATTERN.exec(normalizedText));) tokens.push(createToken(match));
  return mergeNumberWords(removeNonTerminalPeriods(removeHesitations(tokens)));
}

/** Converts a `{ start, end }` token span to indices in the original text. */
export function getTextRange(tokens, { start, end }) {
  return { startIndex: tokens[start].startIndex, endIndex: tokens[end - 1].endIndex };
}
