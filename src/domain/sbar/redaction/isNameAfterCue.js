import { dropSurnamePrefixes, isVerbComplement } from './readNameWords.js';

// Other titles are also mitral regurgitation, multiple sclerosis, modified release or a word.
const DISTINCT_TITLE_PATTERN = /^(?:Mr|[Mm]rs|MRS|[Mm]ister|MISTER|[Mm]issus|MISSUS)\b/;
const MAX_ABBREVIATION_LENGTH = 3;

function hasPunctuationGap({ gap }) {
  return /[,:)–—-]/.test(gap);
}

// "Niece Priyanka available after 1500" and "called niece Priyanka x2" are not about a drug.
function isDetailAboutRelative(cue) {
  if (hasPunctuationGap(cue) || cue.followsReportingVerb) return false;
  return cue.followsContactVerb || (cue.startsClause && !cue.canModifyNoun);
}

function isNameAfterLabel([word]) {
  if (word.isListedName || word.isInitial) return true;
  if (word.isListedWord) return false;
  return word.isCapitalized || word.endsPhrase || word.kind === 'unknown';
}

// "Mrs" is followed by a name even when the name is also a word: "Mrs Friday", "Mr He".
function isNameAfterDistinctTitle(words) {
  const [word] = words;
  if (word.kind === 'functionWord' && !word.isInitial)
    return word.isCapitalized && (word.precedesPersonPredicate || word.precedesVerb);
  if (word.kind === 'knownWord') return word.isCapitalized && !word.precedesClinicalDetail;
  return word.kind !== 'givenNameOrWord' || isNameAfterLabel(words);
}

// "mr", "MS" and "miss" are as often clinical as they are titles.
function isNameAfterUncapitalizedTitle(words, cue) {
  const [word] = words;
  const { precedesPersonPredicate, precedesVerb, endsPhrase } = words.at(-1);
  if (word.isListedWord || word.precedesClinicalDetail) return false;
  if (cue.followsClinicalWord) return word.kind === 'unknown' && precedesPersonPredicate;
  if (precedesPersonPredicate) return true;
  // An upper-case title before a lower-case word is an abbreviation: "MR prostate".
  if (/^[A-Z]/.test(cue.title) && word.letterCase === 'lower') return false;
  if (word.kind === 'probableWord') return words.length > 1;
  if (/^mr/i.test(cue.title)) return word.kind === 'unknown' || endsPhrase;
  const isTitleLikely = cue.followsContactVerb || (cue.startsClause && cue.title.endsWith('.'));
  return precedesVerb || (endsPhrase && (isTitleLikely || words.length > 1));
}

function isNameAfterTitle(words, cue) {
  const [word] = words;
  if (hasPunctuationGap(cue)) return false;
  if (word.isListedName) return true;
  if (DISTINCT_TITLE_PATTERN.test(cue.title)) return isNameAfterDistinctTitle(words);
  if (!/^[A-Z][a-z]/.test(cue.title)) return isNameAfterUncapitalizedTitle(words, cue);
  return isNameAfterLabel(words) || (word.isCapitalized && words.at(-1).precedesPersonPredicate);
}

function isCapitalizedNameAfterRelative(words, cue) {
  const [word] = words;
  const { hasPersonContext, precedesPersonPredicate, endsPhrase, endsClause } = words.at(-1);
  if (word.isHomographSurname) return precedesPersonPredicate || words.length > 1;
  if (hasPersonContext) return true;
  if (cue.isInFamilyHistory) return false;
  if (hasPunctuationGap(cue))
    return words.length > 1 ? endsPhrase : endsClause && (cue.isField || cue.gap.includes(','));
  if (words.length > 1 || word.kind === 'givenNameOrWord') return true;
  if (cue.canModifyNoun && cue.startsClause && endsClause) return false;
  return word.kind === 'unknown' || (endsPhrase && !cue.hasCopula);
}

function isUncapitalizedNameAfterRelative(words, cue) {
  const [word] = words;
  const { hasPersonContext, precedesPersonPredicate, precedesVerb, endsPhrase, endsClause } =
    words.at(-1);
  if (word.kind === 'givenNameOrWord')
    return hasPersonContext && !endsClause && !hasPunctuationGap(cue);
  if (word.kind !== 'unknown') return words.length > 1 && precedesPersonPredicate;
  if (hasPunctuationGap(cue) && !cue.isField) return endsClause && hasPersonContext;
  if (precedesPersonPredicate) return true;
  if (cue.isInFamilyHistory) return false;
  if (hasPersonContext) return true;
  if (cue.namingPhrase) return endsClause;
  if (precedesVerb) return cue.startsClause && !cue.canModifyNoun;
  // Notes omit "is", so "niece priyanka" alone has the form of "son lawyer".
  return endsPhrase && (cue.followsContactVerb || cue.isField || words.length > 1);
}

function isNameAfterRelative(words, cue) {
  const [word] = words;
  if (word.isListedName) return !(hasPunctuationGap(cue) && word.precedesClinicalDetail);
  if (word.isListedWord || word.isInitial || isVerbComplement(word, cue)) return false;
  if (word.precedesClinicalDetail)
    return word.isCapitalized && !word.precedesClinicalNoun && isDetailAboutRelative(cue);
  if (word.isCapitalized) return isCapitalizedNameAfterRelative(words, cue);
  const isAbbreviation = word.letterCase === 'upper' && !cue.isUpperCase && words.length === 1;
  return isAbbreviation
    ? word.kind === 'unknown' && word.precedesPersonPredicate
    : isUncapitalizedNameAfterRelative(words, cue);
}

// Nearly every word after "pt" is clinical, so one unlisted word is never a name.
function isNameAfterPatient(words) {
  const [word] = words;
  const { hasPersonContext, precedesPersonPredicate, endsPhrase } = words.at(-1);
  if (word.kind !== 'givenName') {
    const canStartName = word.isListedName || (word.isCapitalized && word.kind === 'unknown');
    return canStartName && words.length > 1 && precedesPersonPredicate;
  }
  // A short name can be an abbreviation: "pt ANA 1:320".
  if (word.isCapitalized || word.text.length > MAX_ABBREVIATION_LENGTH)
    return !word.precedesClinicalDetail;
  return words.length > 1 ? endsPhrase : hasPersonContext;
}

/** Returns whether `nameWords`, the result of `readNameWords` after `cue`, are a name. */
export function isNameAfterCue(nameWords, cue) {
  if (nameWords.length === 0) return false;
  const words = dropSurnamePrefixes(nameWords, cue);
  if (cue.title) return isNameAfterTitle(words, cue);
  if (cue.label)
    return isNameAfterLabel(words) && (words[0].isListedName || !words[0].precedesClinicalDetail);
  if (cue.namingPhrase) return !cue.followsClinicalWord && isNameAfterRelative(words, cue);
  return cue.relative ? isNameAfterRelative(words, cue) : isNameAfterPatient(words);
}
