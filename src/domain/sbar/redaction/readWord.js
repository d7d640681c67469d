import { hasNonNameSuffix, NON_NAME_WORDS } from './nonNameWords.js';
import { joinAlternatives, RELATIVE } from './patternSources.js';
import { GIVEN_NAMES, HOMOGRAPH_NAMES, SURNAMES } from './personNames.js';

const { raw } = String;

// A separator and a whole word: " Smith-Jones", ", O'Neil", but not the "c" of "c/o".
const WORD_PATTERN =
  /^(?<separator>,? {0,3}|\. ?)(?<word>\p{L}+(?:(?:-|['’](?!s\b))\p{L}+)*)(?![\p{L}\d/&+])/iu;

const PERSON_PREDICATE = joinAlternatives(raw`who called calls phoned rang visited visiting visits
  updated aware informed notified wants wanted would\slike asks asked asking requests requested
  requesting says said states stated reports denies denied complains complaining c/o agrees agreed
  consented slept sleeping resting ate fell walked ambulated pulled feels lives staying stayed
  taught educated understands (?:about|regarding)\s(?:the|his|her)
  brought bringing coming came\sin picking npo nbm d\.?o\.?b mrn nhs born aged? date\sof\sbirth
  (?:refused|declined|had|took|and)\s(?:his|her) (?:will|to)\s(?:bring|visit|call|pick|collect|stay)
  (?:(?:the|his|her)\s|(?<=\())${RELATIVE} (?:(?:on|at|cell|mobile|phone|ph)\s)?\[phone
  \d\d\s?(?:yo|y/o|years?\sold|[mf])`);
/** Text that follows a person, but not a drug or a finding. */
const PERSON_CONTEXT_PATTERN = new RegExp(
  raw`^[ ,()]{1,3}(?:(?:is|was|has)\s)?${PERSON_PREDICATE}\b`,
  'i',
);
// A redacted identifier: ", DOB [birth date]".
const IDENTIFIER_CUE_PATTERN = /^[ ,(]{1,3}(?:d\.?o\.?b|mrn|nhs|ur|born)\b[^[]{1,12}\[/i;
const ORDER_STATUS =
  joinAlternatives(raw`held due given stopped started ordered booked pending on\shold
  discontinued running increased reduced changed`);
const NOT_BEFORE_ORDER_STATUS = raw`(?!,? (?:(?:is|was|has|will|been|be|now) ){0,3}${ORDER_STATUS}\b)`;
const VERB = joinAlternatives(raw`is was has had will can needs refused declined admitted
  (?:in\s)?(?:bed|room)`);
// " is", " in bed", "'s", but not " is held", which follows a drug.
const VERB_PATTERN = new RegExp(raw`^${NOT_BEFORE_ORDER_STATUS}(?: ${VERB}|['’]s)\b`, 'i');
const PHRASE_START = joinAlternatives(
  `${VERB} at in on and from for to with here present left he she`,
);
// The end of the text, punctuation, "'s" or the first word of another phrase.
const PHRASE_END_PATTERN = new RegExp(
  raw`^${NOT_BEFORE_ORDER_STATUS}(?: ?(?:$|[\n.,;()"”])|['’]s\b| ${PHRASE_START}\b)`,
  'i',
);

/** Returns the word at `startIndex` with the evidence for and against its being a name. */
export function readWord(text, startIndex) {
  const match = WORD_PATTERN.exec(text.slice(startIndex));
  if (!match) return null;
  const { separator, word } = match.groups;
  const key = word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  const endIndex = startIndex + match[0].length;
  const followingText = text.slice(endIndex);
  const hasPersonContext = PERSON_CONTEXT_PATTERN.test(followingText);
  const parts = key.split('-');
  const isGivenName = parts.some((part) => GIVEN_NAMES.has(part));
  return {
    separator,
    endIndex,
    hasPersonContext,
    isGivenName,
    isListedName: isGivenName || SURNAMES.has(key) || /^(?:o['’]|mc)\w{3}/.test(key),
    isHomograph: HOMOGRAPH_NAMES.has(key),
    isKnownWord: parts.some((part) => NON_NAME_WORDS.has(part)) || /n['’]t$/.test(key),
    resemblesWord: key.length <= 3 || hasNonNameSuffix(key),
    isInitial: /^\p{Lu}$/u.test(word),
    isCapitalized: /^\p{Lu}.*\p{Ll}{2}|^\p{Lu}\p{Ll}$/u.test(word),
    precedesComma: followingText.startsWith(','),
    precedesIdentifier: IDENTIFIER_CUE_PATTERN.test(followingText),
    precedesVerb: VERB_PATTERN.test(followingText),
    endsPhrase: hasPersonContext || PHRASE_END_PATTERN.test(followingText),
  };
}
