import { getTokensBefore, getTokensFrom } from '../../text/clauses.js';
import {
  createVocabulary,
  createWordSet,
  listPhrasesAt,
  matchPhraseBefore,
} from '../../text/vocabulary.js';
import { POSSESSIVE } from '../../text/wordClasses.js';

const MAX_MODIFIER_COUNT = 4;
const MAX_AUXILIARY_COUNT = 3;
const MAX_OVERLAP_DISTANCE = 6;

const MODIFIERS = createWordSet(`further more other new recurrent repeat possible potential active
  acute obvious overt significant major minor serious severe heavy light mild excessive unusual
  abnormal increased worsening sudden fresh upper lower gi gastrointestinal rectal vaginal internal
  brain intracranial cerebral`);
export const LIST_JOINERS = createWordSet(', and or / & +');
const POSTMODIFIERS = createWordSet(`activity episode episodes events symptoms this shift today
  tonight overnight`);
const AUXILIARIES = createWordSet('is was are were has have had been did remains remained');
const PAST_TENSE_VERBS = createWordSet(`fell found slid slipped tripped tumbled landed collapsed
  fainted passed blacked seized convulsed bled vomited coughed coded arrested choked stopped went
  overdosed absconded eloped hit struck banged lost rolled`);
const CURRENT_STATES = createWordSet(`unresponsive unconscious unrousable unarousable obtunded
  seizing fitting convulsing hemorrhaging haemorrhaging vomiting coughing soaked saturated gasping
  choking apneic apnoeic pulseless suicidal`);
const STATE_NOUNS = createWordSet('ideation ideations thoughts episode episodes');
const DEFINITE_PREFIXES = createVocabulary({
  definite: `the|this|tonight|today, source|cause of,
    after|since|from|during|following|about|by|in ${POSSESSIVE}`,
  generic: 'none|more|recurrence|return|sign|signs of the',
});
const GENERIC_NOUNS = createWordSet('signs symptoms team heimlich');
const REPORT_PREFIXES = createVocabulary({
  report: `had|having|suffered|sustained|after|following a|an|another|${POSSESSIVE}?,
    c/o|post|s/p|witnessed|unwitnessed|reports|endorses, ~complain of`,
});

function countWordsFrom(tokens, index, maxCount, words) {
  return getTokensFrom(tokens, index, maxCount, ({ text }) => !words.has(text)).length;
}

export function isModifier({ text }) {
  return MODIFIERS.has(text);
}

/** Returns the start of the mention's noun phrase, whose adjectives satisfy `isAdjective`. */
export function findPhraseStart(tokens, { start }, isAdjective = isModifier) {
  const isBoundary = (token) => !isAdjective(token);
  return start - getTokensBefore(tokens, start, MAX_MODIFIER_COUNT, isBoundary).length;
}

/** Returns the phrase before the mention and its adjectives: "any" in "any further GI bleeding". */
export function matchPrefix(vocabulary, tokens, mention) {
  return matchPhraseBefore(vocabulary, tokens, findPhraseStart(tokens, mention));
}

/** Returns the end of the mention's noun phrase, as in "seizure activity this shift". */
export function findPhraseEnd(tokens, { end }) {
  return end + countWordsFrom(tokens, end, MAX_MODIFIER_COUNT, POSTMODIFIERS);
}

/** Returns the index of what is said of the mention: "not" in "seizure activity was not seen". */
export function findPredicateIndex(tokens, mention) {
  const phraseEnd = findPhraseEnd(tokens, mention);
  return phraseEnd + countWordsFrom(tokens, phraseEnd, MAX_AUXILIARY_COUNT, AUXILIARIES);
}

export function isPastTense(tokens, { start }) {
  return PAST_TENSE_VERBS.has(tokens[start].text);
}

export function isCurrentState(tokens, { start }) {
  return CURRENT_STATES.has(tokens[start].text) && !STATE_NOUNS.has(tokens[start + 1]?.text);
}

/** True when a determiner presupposes the event: "no cause for the bleeding". */
export function isDefinite(tokens, mention) {
  const isGeneric = [mention.start, mention.end - 1, mention.end].some((index) =>
    GENERIC_NOUNS.has(tokens[index]?.text),
  );
  return !isGeneric && matchPrefix(DEFINITE_PREFIXES, tokens, mention)?.tag === 'definite';
}

/** True when the words up to the mention already state the event: "had a fall", "c/o CP". */
export function isReported(tokens, mention) {
  return isPastTense(tokens, mention) || matchPrefix(REPORT_PREFIXES, tokens, mention) !== null;
}

/** Returns the phrases tagged with the mention's reason that overlap or adjoin it. */
export function listAdjacentPhrases(vocabulary, tokens, { tag, start, end }) {
  const phrases = [];
  for (let index = Math.max(0, start - MAX_OVERLAP_DISTANCE); index <= end; index += 1) {
    phrases.push(...listPhrasesAt(vocabulary, tokens, index));
  }
  return phrases.filter((phrase) => phrase.tag === tag && phrase.end >= start);
}
