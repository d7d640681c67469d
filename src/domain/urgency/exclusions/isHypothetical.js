import { getTokensBefore, getTokensFrom, isSentenceSeparator } from '../../text/clauses.js';
import { createVocabulary, createWordSet, hasWord, matchPhrase } from '../../text/vocabulary.js';
import { PATIENT_OBJECT } from '../../text/wordClasses.js';
import { hasOwnDetails, listScopes } from './listScopes.js';
import {
  findPredicateIndex,
  isDefinite,
  isPastTense,
  isReported,
  LIST_JOINERS,
  matchPrefix,
} from './mentionSyntax.js';

const MAX_ORDER_WORD_DISTANCE = 2;
const MAX_ORDER_LENGTH = 8;
const MAX_RISK_LIST_LENGTH = 40;

const HYPOTHETICAL_TAGS = createWordSet('hypothetical');
const ORDER_VERBS = 'given|administered|used|started|called|activated';
const NON_ASSERTIVE_PREFIXES = createVocabulary({
  comparison: 'than|like any',
  nonAssertive: `any, any * of|or, ~expect|anticipate, to stop|keep ${PATIENT_OBJECT} from?,
    to capture|detect|catch`,
});
const MODAL_PREFIXES = createVocabulary({
  modal: `may|might|could|can|would|will|he'll|she'll easily|also|still|then?,
    likely|liable|going|afraid|scared|tendency|risk to`,
});
const BASE_VERBS = createWordSet(
  'fall bleed hemorrhage haemorrhage seize collapse pass black lose',
);
const HYPOTHETICAL_PREDICATES = createVocabulary({
  hypothetical: `expected|anticipated|common|normal after|for|with|on, to be expected,
    a common|possible|known|potential? side|risk|complication, as a side|risk,
    can|may|might|could occur|happen, would mean|need|require|delay|warrant|prompt,
    to|should|must be reported, discussed|explained $,
    to|should|can|may|must only? be ${ORDER_VERBS} only? if|should|prn,
    to|should|can|may|must only? be ${ORDER_VERBS} only? in the? case|event,
    iv|im|sl|only to be ${ORDER_VERBS} only? if|should|prn`,
});
const DOSE_CUES = createWordSet('prn charted');
const ADMINISTRATION_VERBS = createWordSet('gave given administered received took pushed');
const ORDER_WORDS = createWordSet('call activate initiate start for');
const CONDITION_WORDS = createWordSet('if prn needed should');
const IMPERATIVES = createWordSet('give call get use take apply notify page start administer');
const TEACHING_VERBS = createWordSet('discussed explained reviewed taught');
const TOPIC_NOUNS = createWordSet('signs symptoms s/s');
const RISK_LIST_WORDS = createWordSet('risks consent');
// A list of a procedure's risks names one of these. "bleeding, consent signed" does not.
const COMPANION_RISKS = createWordSet('infection anesthesia anaesthesia scarring damage death');

// "gave lorazepam 2 mg prn for seizure", "Ativan charted for seizure at 0300"
function isDoseReason(tokens, mention) {
  const prefix = getTokensBefore(tokens, mention.start, MAX_ORDER_LENGTH);
  const suffix = getTokensFrom(tokens, mention.end, MAX_ORDER_LENGTH);
  return (
    hasWord(prefix, DOSE_CUES) &&
    (hasWord([...prefix, ...suffix], ADMINISTRATION_VERBS) || hasOwnDetails(tokens, mention))
  );
}

function isInHypotheticalScope(tokens, mention) {
  // "called to see if he was up and found him on the floor"
  if (mention.scopes.some(({ tag }) => tag === 'conditional'))
    return !(isPastTense(tokens, mention) && tokens[mention.start - 1].text === 'and');
  if (listScopes(tokens, mention, HYPOTHETICAL_TAGS).length === 0) return false;
  const isActual =
    isPastTense(tokens, mention) ||
    isDefinite(tokens, mention) ||
    isDoseReason(tokens, mention) ||
    tokens[mention.end]?.text === 'since';
  return !isActual;
}

// "any further bleeding", "might fall", but not "may have fallen"
function hasHypotheticalPrefix(tokens, mention) {
  return (
    matchPrefix(NON_ASSERTIVE_PREFIXES, tokens, mention)?.tag === 'nonAssertive' ||
    (BASE_VERBS.has(tokens[mention.start].text) &&
      matchPrefix(MODAL_PREFIXES, tokens, mention) !== null)
  );
}

// "call rapid response if worse", "nitro for chest pain PRN", "For chest pain give GTN"
function isStandingOrder(tokens, { start, end }) {
  const prefix = getTokensBefore(tokens, start, MAX_ORDER_WORD_DISTANCE, isSentenceSeparator);
  const suffix = getTokensFrom(tokens, end, MAX_ORDER_LENGTH, isSentenceSeparator);
  if (prefix.length === 1 && prefix[0].text === 'for' && hasWord(suffix, IMPERATIVES)) return true;
  return (
    hasWord(prefix, ORDER_WORDS) &&
    hasWord(getTokensFrom(tokens, end, MAX_ORDER_WORD_DISTANCE), CONDITION_WORDS)
  );
}

// "signs of bleeding were reviewed"
function isTaughtTopic(tokens, mention) {
  const subject = [
    ...getTokensBefore(tokens, mention.start, MAX_ORDER_LENGTH),
    tokens[mention.start],
  ];
  const verb = tokens[findPredicateIndex(tokens, mention)]?.text;
  return TEACHING_VERBS.has(verb) && hasWord(subject, TOPIC_NOUNS);
}

// "the risks were reviewed, namely infection, bleeding and scarring"
function isInRiskList(tokens, { start, end }) {
  if (![start - 1, end].some((index) => LIST_JOINERS.has(tokens[index]?.text))) return false;
  const sentence = [
    ...getTokensBefore(tokens, start, MAX_RISK_LIST_LENGTH, isSentenceSeparator),
    ...getTokensFrom(tokens, end, MAX_RISK_LIST_LENGTH, isSentenceSeparator),
  ];
  return hasWord(sentence, RISK_LIST_WORDS) && hasWord(sentence, COMPANION_RISKS);
}

/** True when the mention is a condition, a risk, an order or a topic, and not an occurrence. */
export function isHypothetical({ tokens }, mention) {
  if (isInHypotheticalScope(tokens, mention) || hasHypotheticalPrefix(tokens, mention)) return true;
  const isGeneric =
    matchPhrase(HYPOTHETICAL_PREDICATES, tokens, findPredicateIndex(tokens, mention)) !== null ||
    isStandingOrder(tokens, mention) ||
    isTaughtTopic(tokens, mention) ||
    isInRiskList(tokens, mention);
  return isGeneric && !isReported(tokens, mention);
}
