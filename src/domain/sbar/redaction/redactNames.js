import { joinAlternatives, RELATIVE } from './patternSources.js';
import { GIVEN_NAMES } from './personNames.js';
import { readWord } from './readWord.js';

const { raw } = String;

const PLACEHOLDER = '[name]';
const MAX_NAME_WORD_COUNT = 4;
// Bounds the work per cue, which keeps the total linear in the text length.
const MAX_LOOKAHEAD_LENGTH = 160;

const PATIENT = joinAlternatives('patient pt client baby infant');
const NAME_OWNER = joinAlternatives(`(?:${PATIENT}|${RELATIVE})(?:['’]?s)? his her their first last
  full preferred maiden legal family`);
// Surgeons in the UK and Australia are titled Mr, Mrs, Ms or Miss.
const SURGEON_CUE = joinAlternatives(raw`surgeon consultant registrar under (?:seen|reviewed)\sby`);
const NOT_AFTER_SURGEON_CUE = raw`(?<!\b${SURGEON_CUE}\s)`;
// "miss" is no title in "did not miss" and "near miss".
const NOT_AFTER_AUXILIARY = raw`(?<!(?:not|n['’]?t|\b(?:to|never|near|may|might|will|did|could|would|they|you))[\s-])`;

/** The next word is a name unless it is a known word. */
const EXPLICIT_CUE = joinAlternatives(raw`
  ${NOT_AFTER_SURGEON_CUE}(?:mrs\.?|mister|missus)
  (?:${NAME_OWNER}\s+name|surname|nickname)(?:\sis|['’]s)?
  (?<!\w\s)name(?:\sis|(?=\s?[:=]))
  (?:prefers|likes)\s(?:to\sbe|being)\scalled`);
/** Also mitral regurgitation, multiple sclerosis, modified release, milliseconds or a verb. */
const TITLE_CUE = raw`${NOT_AFTER_SURGEON_CUE}(?:m[rx]\.?|(?<!\b\d{3}\s)ms\.?|${NOT_AFTER_AUXILIARY}miss)`;
const PERSON_CUE = joinAlternatives(raw`${RELATIVE}(?:\sis)?(?:\snamed)? goes\sby known\sas
  answers\sto call\s(?:him|her)`);
// A family history puts a diagnosis after these: "mother Lupus".
const PARENT_PATTERN = /mother|father|mum|mom|dad|parent/i;

// A cue, then the `gap` before a name: punctuation, spaces, or nothing after a period ("Mr.Lee").
const CUE_PATTERN = new RegExp(
  raw`\b(?:(?<explicit>${EXPLICIT_CUE})|(?<title>${TITLE_CUE})|(?<person>${PERSON_CUE})|${PATIENT}(?:\sis)?)(?<gap>[^\S\n]{0,3}[:,(="“-][^\S\n]{0,3}|[^\S\n]{1,4}|(?<=\.))`,
  'gi',
);
// "Claire, his daughter", "Claire (daughter)"
const WORD_BEFORE_RELATIVE_PATTERN = new RegExp(
  raw`\b[a-z]{2,20}(?=(?:, (?:his|her) | \()${RELATIVE}\b)`,
  'gi',
);
// "daughters [name] and Claire"
const WORD_AFTER_NAME_PATTERN = /(?<=\[name\] (?:and|&) )[a-z]{2,20}\b/gi;
// "Mary Walsh DOB [birth date]"
const WORDS_BEFORE_IDENTIFIER_PATTERN =
  /\b([A-Z][a-z]{1,20}) [A-Z][a-z]{2,20}(?=[ ,(]{1,3}(?:DOB|dob|MRN|NHS)\b[^[]{1,12}\[)/g;

function isNameContinuation(word, previousWord, { explicit, title, gap }) {
  const isNameField = /name/i.test(explicit ?? '');
  // A comma is part of a name only in a labelled field: "Name: DOE, JANE".
  if (word.separator.includes(',')) {
    const isGivenName = word.isGivenName || (!word.isKnownWord && word.precedesIdentifier);
    return (isNameField || gap.includes(':')) && isGivenName;
  }
  if (word.separator.includes('.') && !previousWord.isInitial) return false;
  if (word.isListedName) return true;
  if (word.isKnownWord || (word.resemblesWord && !word.isCapitalized)) return false;
  if (previousWord.isInitial) return word.isCapitalized && word.endsPhrase;
  if (word.isCapitalized !== previousWord.isCapitalized) return false;
  if (!explicit && !title)
    return word.isCapitalized ? word.endsPhrase : word.hasPersonContext || word.precedesVerb;
  const expectsSurname =
    isNameField || previousWord.isGivenName || (previousWord.isHomograph && word.isCapitalized);
  return expectsSurname ? word.endsPhrase : word.isCapitalized && word.hasPersonContext;
}

/** Returns the words that form one name, if the first word of `text` starts one. */
function readNameWords(text, cue) {
  const words = [readWord(text, 0)];
  if (words[0]?.separator !== '') return [];
  while (words.length < MAX_NAME_WORD_COUNT) {
    const nextWord = readWord(text, words.at(-1).endIndex);
    // A middle initial counts only before a surname, since "L" and "R" are also sides.
    const isMiddleInitial =
      nextWord?.isInitial && nextWord.separator === ' ' && words[0].isGivenName;
    const word = isMiddleInitial ? readWord(text, nextWord.endIndex) : nextWord;
    if (!word || !isNameContinuation(word, isMiddleInitial ? nextWord : words.at(-1), cue)) break;
    words.push(word);
  }
  return words;
}

function isNameAfterExplicitCue([word]) {
  if (word.isListedName || word.isInitial) return true;
  return word.isCapitalized || word.endsPhrase || !(word.resemblesWord || word.isHomograph);
}

function isNameAfterTitle(words, { title, gap }) {
  const [word] = words;
  if (/[,:-]/.test(gap)) return false;
  if (/^M[a-z]/.test(title) || word.isListedName) return isNameAfterExplicitCue(words);
  if (word.precedesComma || word.resemblesWord) return false;
  return word.hasPersonContext || (word.precedesVerb && !title.startsWith('MS'));
}

function isNameAfterPersonCue(words, { person, gap }) {
  const [word] = words;
  const { hasPersonContext, endsPhrase } = words.at(-1);
  const isAfterPunctuation = /[,:-]/.test(gap);
  if (word.isListedName) return true;
  if (!word.isCapitalized) {
    const isPlausibleName = word.isHomograph || !word.resemblesWord;
    return isPlausibleName && word.hasPersonContext && !word.precedesComma && !isAfterPunctuation;
  }
  if (hasPersonContext) return true;
  if (isAfterPunctuation || PARENT_PATTERN.test(person)) return false;
  return word.isHomograph || (endsPhrase && (words.length > 1 || !word.resemblesWord));
}

// Nearly every word after "pt" is clinical, eponyms included: "pt Wong Baker 4".
function isNameAfterPatient(words) {
  const [word] = words;
  const { hasPersonContext, endsPhrase, precedesIdentifier } = words.at(-1);
  if (word.isGivenName) return words.length > 1 ? endsPhrase : hasPersonContext;
  return words.length > 1 && precedesIdentifier && (word.isCapitalized || words[1].isGivenName);
}

function isName(words, cue) {
  if (words.length === 0) return false;
  const [{ isKnownWord, isHomograph, isCapitalized, isInitial }] = words;
  if (isKnownWord && !isInitial && !(isHomograph && isCapitalized)) return false;
  if (cue.explicit) return isNameAfterExplicitCue(words);
  if (cue.title) return isNameAfterTitle(words, cue);
  return cue.person ? isNameAfterPersonCue(words, cue) : isNameAfterPatient(words);
}

function redactNamesAfterCues(text) {
  let redactedText = '';
  let copiedIndex = 0;
  // `matchAll` would copy the pattern on each call.
  for (let match; (match = CUE_PATTERN.exec(text));) {
    const startIndex = match.index + match[0].length;
    const words = readNameWords(
      text.slice(startIndex, startIndex + MAX_LOOKAHEAD_LENGTH),
      match.groups,
    );
    if (startIndex >= copiedIndex && isName(words, match.groups)) {
      redactedText += text.slice(copiedIndex, startIndex) + PLACEHOLDER;
      copiedIndex = startIndex + words.at(-1).endIndex;
    }
  }
  return redactedText + text.slice(copiedIndex);
}

function redactGivenName(word) {
  return GIVEN_NAMES.has(word.toLowerCase()) ? PLACEHOLDER : word;
}

/** Replaces each name beside a title, a name label or a word for a patient or relative. */
export function redactNames(text) {
  return redactNamesAfterCues(text)
    .replace(WORDS_BEFORE_IDENTIFIER_PATTERN, (words, firstWord) =>
      GIVEN_NAMES.has(firstWord.toLowerCase()) ? PLACEHOLDER : words,
    )
    .replace(WORD_BEFORE_RELATIVE_PATTERN, redactGivenName)
    .replace(WORD_AFTER_NAME_PATTERN, redactGivenName);
}
