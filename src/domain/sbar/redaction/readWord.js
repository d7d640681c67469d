import { createWordSet } from '../../text/vocabulary.js';
import { classifyWord } from './classifyWord.js';
import { joinAlternatives } from './patternSources.js';
import { readFollowingContext } from './readFollowingContext.js';

// Bounds the work per word, which keeps the total linear in the text length.
const MAX_LOOKAHEAD_LENGTH = 120;

// A separator and a whole word: " Smith-Jones", ", O'Neil", but not the "c" of "c/o".
const WORD_PATTERN =
  /^(?<separator>[.,"”]?[^\S\n]{0,3}["“]?)(?<word>[\p{L}\p{M}]+(?:(?:-|['’](?!s(?!\p{L})))[\p{L}\p{M}]+)*)(?![\p{L}\p{M}\d&+]|(?<!\p{L}{4})\/)/iu;
// A hyphen that is typed for a dash: "Unrealson-confused", "Unrealson-NPO".
const DASHED_WORD_PATTERN = /^(?<firstPart>.{5,})-(?<lastPart>\p{L}{4,}|\p{Lu}{3})$/u;

const LISTED_WORD_KINDS = ['functionWord', 'knownWord'];
const PARTICLES = createWordSet(`abu al ap bin bint binti da das de del della den der di do dos du
  el ibn la las le los mac mc st ten ter van von`);
// Each half is also a name, so only the pair identifies the term.
const COMPOUND_EPONYM = joinAlternatives(`jackson.pratt wong.baker cheyne.stokes guillain.barr
  swan.ganz charles.bonnet stevens.johnson mallory.weiss`);
const COMPOUND_EPONYM_PATTERN = new RegExp(`^\\W*${COMPOUND_EPONYM}`, 'i');

function getLetterCase(word) {
  if (word === word.toLowerCase()) return 'lower';
  return word === word.toUpperCase() ? 'upper' : 'capitalized';
}

function removeDashedWord(word) {
  const parts = DASHED_WORD_PATTERN.exec(word)?.groups;
  return parts && classifyWord(parts.lastPart) === 'knownWord' ? parts.firstPart : word;
}

/** Returns whether the spelling of `word` allows it in a name. Cheaper than `readWord`. */
export function canBeInName(word) {
  if (word.length === 1 || PARTICLES.has(word.toLowerCase())) return true;
  return !LISTED_WORD_KINDS.includes(classifyWord(word));
}

/** Returns the word at `startIndex` with the evidence for and against its being a name, or null. */
export function readWord(text, startIndex) {
  const lookaheadText = text.slice(startIndex, startIndex + MAX_LOOKAHEAD_LENGTH);
  const match = WORD_PATTERN.exec(lookaheadText);
  if (!match) return null;
  const { separator } = match.groups;
  const word = removeDashedWord(match.groups.word);
  const matchLength = separator.length + word.length;
  const kind = COMPOUND_EPONYM_PATTERN.test(lookaheadText) ? 'knownWord' : classifyWord(word);
  const letterCase = getLetterCase(word);
  return {
    separator,
    endIndex: startIndex + matchLength,
    text: word,
    kind,
    letterCase,
    isCapitalized: letterCase === 'capitalized',
    isListedName: kind === 'givenName' || kind === 'surname',
    isHomographSurname: kind === 'surnameOrWord' || kind === 'surnameOrTerm',
    isListedWord: LISTED_WORD_KINDS.includes(kind),
    isInitial: word.length === 1,
    isParticle: PARTICLES.has(word.toLowerCase()),
    ...readFollowingContext(lookaheadText.slice(matchLength)),
  };
}
