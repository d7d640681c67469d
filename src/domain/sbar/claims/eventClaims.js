import { HISTORY_TAGS, NEGATION_TAGS } from '../../text/context.js';
import { createVocabulary, createWordSet, findPhrases } from '../../text/vocabulary.js';
import { listEventMentions } from '../../urgency/listEventMentions.js';
import { hasNearbyWord, hasOrderWord } from './tokenQueries.js';
import { isCriticalClaim } from './vitalClaims.js';

// In order of precedence.
const SCOPE_TAGS_BY_ASSERTION = {
  hypothetical: createWordSet('conditional hypothetical'),
  negated: NEGATION_TAGS,
  history: HISTORY_TAGS,
};
const RECURRENCE_WORDS = createWordSet('further more other new repeat recurrent additional active');
const CONDITION_WORDS = createWordSet('if unless should');
const QUESTION_WORDS = createWordSet('whether');
const COMPARATORS = createWordSet('< > ≤ ≥ below under above than');
// A summary that any critical vital supports.
const DETERIORATION = 'Deterioration';
// These are not urgent events, so they are checked only when the record names them.
const SYMPTOMS = createVocabulary({
  dyspnea: 'sob|dyspnea|dyspnoea|breathless|breathlessness, short|shortness of breath',
  vomiting: 'vomit|vomits|vomited|vomiting|emesis, threw|throwing up',
  nausea: 'nausea|nauseated|nauseous',
  headache: 'headache|headaches',
  dizziness: 'dizzy|dizziness|lightheaded',
});
// Urgent flags count a head strike as a fall, but a patient who fell can deny a head strike.
const FALL = 'Fall';
const HEAD_STRIKE = 'Head strike';
const HEAD_STRIKES = createVocabulary({
  [HEAD_STRIKE]: `head strike, headstrike,
    hit|hitting|strike|struck|striking|banged|banging|bumped|bumping his|her|their|the? head`,
});

function findScopeAssertion({ getContexts }, start) {
  const { scopes } = getContexts()[start];
  return Object.keys(SCOPE_TAGS_BY_ASSERTION).find((assertion) =>
    scopes.some(({ tag }) => SCOPE_TAGS_BY_ASSERTION[assertion].has(tag)),
  );
}

// Urgent flags treat doubtful wording as an event, but it claims nothing: "unknown whether she
// fell", "call a rapid response if", "rapid response for SBP <90".
function isUnasserted(annotation, start, end) {
  const { tokens, segmentAt } = annotation;
  const segment = segmentAt[start];
  const isFollowedBy = (words) => hasNearbyWord(annotation, { ...segment, start: end }, end, words);
  return (
    hasNearbyWord(annotation, { ...segment, end: start }, start, QUESTION_WORDS) ||
    (isFollowedBy(CONDITION_WORDS) && hasOrderWord(annotation, { ...segment, end }, start)) ||
    (isFollowedBy(COMPARATORS) &&
      tokens[end]?.text === 'for' &&
      !tokens[end - 1].text.endsWith('ed'))
  );
}

function getAssertion(annotation, { isAffirmed, start, end }) {
  if (isAffirmed) return isUnasserted(annotation, start, end) ? 'hypothetical' : 'affirmed';
  // "no further falls" agrees with a recorded fall.
  if (RECURRENCE_WORDS.has(annotation.tokens[start - 1]?.text)) return 'hypothetical';
  return findScopeAssertion(annotation, start) ?? 'hypothetical';
}

function findPhraseClaims(annotation, vocabulary) {
  return findPhrases(vocabulary, annotation.tokens).map(({ tag, start, end }) => {
    const assertion =
      findScopeAssertion(annotation, start) ??
      (isUnasserted(annotation, start, end) ? 'hypothetical' : 'affirmed');
    return { type: 'event', reason: tag, assertion, start, end };
  });
}

/**
 * Returns a claim for each urgent event and symptom. `assertion` is 'affirmed', 'negated',
 * 'history' or 'hypothetical'.
 */
export function findEventClaims(annotation) {
  const headStrikeClaims = findPhraseClaims(annotation, HEAD_STRIKES);
  const eventClaims = listEventMentions(annotation).map((mention) => {
    const { reason, start, end } = mention;
    return { type: 'event', reason, assertion: getAssertion(annotation, mention), start, end };
  });
  const symptomClaims = findPhraseClaims(annotation, SYMPTOMS).map((claim) => ({
    ...claim,
    isSymptom: true,
  }));
  const isHeadStrike = ({ start }) => headStrikeClaims.some((claim) => claim.start === start);
  return [
    ...eventClaims.filter((claim) => !isHeadStrike(claim)),
    ...headStrikeClaims,
    ...symptomClaims,
  ];
}

/** Returns whether the record can confirm or contradict the claim. */
export function isCheckableEvent({ reason, assertion, isSymptom }, { facts }) {
  const mentions = facts.event.filter((fact) => fact.reason === reason);
  if (isSymptom) return assertion === 'affirmed' && mentions.length > 0;
  if (assertion !== 'negated') return assertion !== 'hypothetical';
  return mentions.some((fact) => ['affirmed', 'negated'].includes(fact.assertion));
}

/** Returns the fact that states the claim's event in the same way, or undefined. */
export function findEventFact(claim, { facts }) {
  const mentions = facts.event.filter(({ reason }) => reason === claim.reason);
  // A note may describe the strike only by its injury: "fell, lump on forehead".
  if (claim.reason === HEAD_STRIKE && mentions.length === 0)
    return findEventFact({ ...claim, reason: FALL }, { facts });
  if (claim.assertion === 'history')
    return mentions.find(({ assertion }) => assertion !== 'negated');

  const affirmation = mentions.find(({ assertion }) => assertion === 'affirmed');
  if (claim.assertion === 'negated') {
    // A denial from before the event holds only for its own time.
    const isOutdated = (entry) => affirmation?.entry.time > entry.time && !claim.citesEntry(entry);
    return mentions.find(({ assertion, entry }) => assertion === 'negated' && !isOutdated(entry));
  }
  if (!affirmation && claim.reason === DETERIORATION) return facts.vital.find(isCriticalClaim);
  // A time before a quoted note makes its past event read as current: "05:00 Fell last winter".
  return affirmation ?? mentions.find(({ entry }) => claim.quotesEntry(entry));
}
