import { isClauseSeparator } from '../text/clauses.js';
import { FEMALE_RELATIVES, MALE_RELATIVES } from '../text/contextCues.js';
import { createVocabulary, listPhrasesAt, matchPhrase } from '../text/vocabulary.js';

const MAX_PREFIX_LENGTH = 8;
const CHECK_VERBS = 'inspected|examined|evaluated|tested|rechecked|reassessed|looked|checked';
const DISTRESS_VERBS =
  'worry|worries|worried|scare|scares|scared|frighten|frightens|frightened|upset|upsets';

// Neither affix suffices alone: "fell in the next room", "chest pain, nothing found".
const RULES = [
  // A question or check with a negative answer.
  {
    prefixes: `asked|questioned|enquired|inquired him|her|them|pt|patient? about|re|regarding any?,
      ${CHECK_VERBS} * for any?, ${CHECK_VERBS} * for any? signs|evidence of`,
    suffixes: `and|but|comma|-|:|. and|but? he|she|they|pt|patient? said|says|answered|replied no|none,
      and|but|comma|-|:|. and|but|which? he|she|they|pt|patient? denied|denies it|any|this?,
      and|but|comma|-|:|. and|but? nil|none|nothing was? found|seen|noted|evident|present|observed,
      and|but|comma|-|:|. and|but? there? found|saw|was nil|none|nothing`,
    endsClause: true,
  },
  // The patient overhears an event in another room.
  {
    prefixes: `awake|awakened|woken|disturbed|upset|frightened|scared|unsettled up? by a|an|the?,
      heard|overheard a|an|the? overhead, noise|commotion from|of a|an|the?, slept through a|an|the?`,
    suffixes: `in|on the? next|adjacent|neighboring|neighbouring|opposite|another room|bed|bay|ward|unit,
      next door, down|across the hall|hallway|corridor`,
  },
  // A relative's condition distresses a patient of the other gender.
  {
    prefixes: `${MALE_RELATIVES} has * comma|and|. his`,
    suffixes: `${DISTRESS_VERBS} her`,
  },
  {
    prefixes: `${FEMALE_RELATIVES} has * comma|and|. her`,
    suffixes: `${DISTRESS_VERBS} him`,
  },
].map((rule) => ({
  ...rule,
  prefixes: createVocabulary({ prefix: rule.prefixes }),
  suffixes: createVocabulary({ suffix: rule.suffixes }),
}));

function hasPrefix(tokens, start, prefixes) {
  for (let index = Math.max(0, start - MAX_PREFIX_LENGTH); index < start; index += 1) {
    if (listPhrasesAt(prefixes, tokens, index).some(({ end }) => end === start)) return true;
  }
  return false;
}

/** True when the phrases directly before and after a mention together cancel it. */
export function hasCancellingAffixes(tokens, { start, end }) {
  return RULES.some(({ prefixes, suffixes, endsClause }) => {
    const suffix = matchPhrase(suffixes, tokens, end);
    if (!suffix) return false;
    const nextToken = tokens[suffix.end];
    if (endsClause && nextToken && !isClauseSeparator(nextToken)) return false;
    return hasPrefix(tokens, start, prefixes);
  });
}
