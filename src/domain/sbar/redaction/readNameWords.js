import { readWord } from './readWord.js';

const MAX_NAME_WORD_COUNT = 7;
// A shorter upper-case word in mixed-case text is an abbreviation: "Mr John CABG".
const MIN_UPPER_CASE_SURNAME_LENGTH = 5;

// Without a period, these are also sides and the first letters of terms: "C Diff", "D Dimer".
const CLINICAL_LETTER_PATTERN = /^[lrcd]$/i;
const MODAL_VERB_PATTERN = /^(?:will|may)$/i;

/** Returns whether `word` can lead up to a surname: "J", "van", or "JR" as the first word. */
function isSurnamePrefix(word) {
  const isInitialPair =
    word.separator === '' && /^[A-Z]{2}$/.test(word.text) && word.kind !== 'functionWord';
  return word.isInitial || isInitialPair || word.isParticle;
}

/** Returns `words` from the first that carries evidence: "Unrealson" in "J. van Unrealson". */
export function dropSurnamePrefixes(words, cue) {
  // Without a title or a period, "a" and "I" are words: "son a plumber".
  if (words[0].kind === 'functionWord' && !words[0].endsClause && !cue.title) return words;
  const fullWordIndex = words.findIndex((word) => !isSurnamePrefix(word));
  return fullWordIndex === -1 ? words : words.slice(fullWordIndex);
}

function isGivenName({ kind }) {
  return kind === 'givenName' || kind === 'givenNameOrWord';
}

function isSurname({ kind, isHomographSurname }) {
  return kind === 'surname' || isHomographSurname;
}

function isSeparatorInName(word, previousWords, cue) {
  if (word.separator.includes('.')) return isSurnamePrefix(previousWords.at(-1));
  if (!word.separator.includes(',')) return true;
  // A comma is part of a name only in a form field: "Name: DOE, JANE".
  const followsSurname = previousWords.filter((other) => !isSurnamePrefix(other)).length === 1;
  return cue.isField && followsSurname && previousWords[0].kind !== 'givenName' && word.endsPhrase;
}

// The verb before the cue still needs its object: "gave Mr John Brilinta at 0800", "told
// daughter Susan Brilinta can cause bleeding".
export function isVerbComplement(word, cue) {
  if (word.precedesPersonPredicate) return false;
  if (word.precedesVerb) return cue.followsReportingVerb;
  return cue.followsGivingVerb && word.endsPhrase && !word.precedesObject;
}

/** Returns whether a surname after `previousWords` is 'expected', 'possible' or 'unlikely'. */
function getSurnameLikelihood(previousWords, cue) {
  const lastWord = previousWords.at(-1);
  const fullWords = previousWords.filter((word) => !isSurnamePrefix(word));
  if (lastWord.isParticle || fullWords.length === 0) return 'expected';
  if (CLINICAL_LETTER_PATTERN.test(lastWord.text) && !lastWord.endsClause) return 'unlikely';
  if (fullWords.every(isGivenName)) return 'expected';
  // The first word is a given name after "niece", but can be the surname after "Mrs".
  if (fullWords.length === 1 && !cue.title) return 'expected';
  return isSurname(lastWord) && fullWords.slice(0, -1).every(isGivenName) ? 'unlikely' : 'possible';
}

function isCapitalizedSurname(word, likelihood) {
  // "Will be discharged"
  if (MODAL_VERB_PATTERN.test(word.text)) return word.endsClause;
  if (word.precedesPersonPredicate) return true;
  if (likelihood === 'unlikely') return false;
  // "Foley removed", "Max for transfers"
  if (word.kind === 'surnameOrTerm' || word.kind === 'givenNameOrWord') return word.endsClause;
  if (likelihood === 'expected') return word.kind === 'unknown' || word.endsPhrase;
  if (word.kind === 'surnameOrWord') return word.endsPhrase;
  // A number makes the word a score or a test: "Mr Unrealson Norton 14".
  return word.kind === 'unknown' ? !word.precedesNumber : word.precedesVerb;
}

// Lower-case and upper-case text gives no evidence by its case, so the context must.
function isUncapitalizedSurname(word, likelihood, cue) {
  if (likelihood === 'unlikely') return false;
  if (word.precedesPersonPredicate)
    return word.kind === 'unknown' || (likelihood === 'expected' && word.isHomographSurname);
  if (word.kind !== 'unknown' || likelihood !== 'expected') return false;
  // Dictation runs clauses together: "updated daughter susan fundus is firm".
  return word.precedesVerb ? !cue.followsContactVerb : word.endsPhrase;
}

function isNameContinuation(word, previousWords, cue) {
  if (word.kind === 'surname') return true;
  if (word.isListedWord || word.isInitial || word.precedesClinicalDetail) return false;
  if (word.kind === 'givenName') return true;
  if (isVerbComplement(word, cue)) return false;
  // A name and a time alone state nothing, so the word is the topic: "Mr John Brilinta tonight".
  if (cue.title && cue.startsClause && word.precedesFinalTime) return false;
  const likelihood = getSurnameLikelihood(previousWords, cue);
  if (word.isCapitalized) return isCapitalizedSurname(word, likelihood);
  if (!isUncapitalizedSurname(word, likelihood, cue)) return false;
  if (!previousWords.some(({ isCapitalized }) => isCapitalized)) return true;
  // The case changes within the name: "John UNREALSON", "Jane unrealson called".
  return word.letterCase === 'upper'
    ? word.text.length >= MIN_UPPER_CASE_SURNAME_LENGTH
    : word.kind === 'unknown' && likelihood === 'expected' && word.precedesPersonPredicate;
}

/**
 * Returns the words that form one name if the word at `startIndex` starts one, which the caller
 * decides. Later initials and particles count only before a surname, since "L" is also a side.
 */
export function readNameWords(text, startIndex, cue) {
  const firstWord = readWord(text, startIndex);
  if (firstWord?.separator !== '') return [];
  const words = [firstWord];
  let nameWordCount = 1;
  while (words.length < MAX_NAME_WORD_COUNT) {
    const word = readWord(text, words.at(-1).endIndex);
    if (!word || !isSeparatorInName(word, words, cue)) break;
    if (isNameContinuation(word, words, cue)) nameWordCount = words.length + 1;
    else if (!isSurnamePrefix(word) && !(word.isCapitalized && isGivenName(word))) break;
    words.push(word);
  }
  return words.slice(0, nameWordCount);
}
