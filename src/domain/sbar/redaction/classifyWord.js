import { createWordSet } from '../../text/vocabulary.js';
import { FUNCTION_WORDS, hasAmbiguousSuffix, isKnownWord } from './nonNameWords.js';
import {
  CLINICAL_SURNAMES,
  GIVEN_NAMES,
  HOMOGRAPH_GIVEN_NAMES,
  HOMOGRAPH_SURNAMES,
  SURNAMES,
} from './personNames.js';

const ABBREVIATION_PATTERN = /^(?:.{1,3}|[b-df-hj-np-tv-xz]+)$/;
// "Rao" and "Xu", but not "Abx".
const SHORT_NAME_PATTERN = /^(?![AEIOU])[A-Z][aeiou][a-z]?$/;
// "steals" and "floppy". Capitalized, these endings are more often names: "Rivers", "Darcy".
const INFLECTION_PATTERN = /[^aiosu]s$|^.{3,4}[^abeou]y$/i;
const CAPITALIZED_PATTERN = /\p{Lu}\p{Ll}/u;
// "O'Neil", "D'Souza", "McKay"
const SURNAME_PREFIX_PATTERN = /^(?:[od]['’]|mc)\w{3}/;
const CONTRACTION_PATTERN = /['’](?:t|d|ll|re|ve|m)$/;
const WORD_PREFIXES = createWordSet('non pre post re self well');

function classifyUnhyphenatedWord(word) {
  if (GIVEN_NAMES.has(word)) return 'givenName';
  if (SURNAMES.has(word) || SURNAME_PREFIX_PATTERN.test(word)) return 'surname';
  if (HOMOGRAPH_GIVEN_NAMES.has(word)) return 'givenNameOrWord';
  if (HOMOGRAPH_SURNAMES.has(word)) return 'surnameOrWord';
  if (CLINICAL_SURNAMES.has(word)) return 'surnameOrTerm';
  if (FUNCTION_WORDS.has(word) || CONTRACTION_PATTERN.test(word)) return 'functionWord';
  if (isKnownWord(word)) return 'knownWord';
  return ABBREVIATION_PATTERN.test(word) || hasAmbiguousSuffix(word) ? 'probableWord' : 'unknown';
}

function adjustKindForCase(kind, word) {
  if (kind === 'probableWord' && SHORT_NAME_PATTERN.test(word)) return 'unknown';
  if (kind === 'unknown' && INFLECTION_PATTERN.test(word) && !CAPITALIZED_PATTERN.test(word))
    return 'probableWord';
  return kind;
}

/**
 * Returns the kind of `word` from its spelling alone: 'givenName', 'surname', 'givenNameOrWord',
 * 'surnameOrWord', 'surnameOrTerm', 'functionWord', 'knownWord', 'probableWord' or 'unknown'.
 */
export function classifyWord(word) {
  const parts = word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').split('-');
  const kinds = parts.map(classifyUnhyphenatedWord);
  if (kinds.length === 1) return adjustKindForCase(kinds[0], word);
  const listedKind = kinds.find((kind) => kind === 'givenName' || kind === 'surname');
  if (listedKind) return listedKind;
  // "non-STEMI", "check-up" and "X-ray", but not "So-yeon".
  const isCompoundWord =
    WORD_PREFIXES.has(parts[0]) || parts[0].length === 1 || kinds.includes('knownWord');
  return isCompoundWord ? 'knownWord' : 'unknown';
}
