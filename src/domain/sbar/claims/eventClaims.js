import sortedIndexBy from 'lodash/sortedIndexBy.js';

import { createWordSet } from '../../text/vocabulary.js';
import { listEventMentions } from '../../urgency/listEventMentions.js';
import { hasNearbyWord } from './annotateText.js';
import { isCriticalClaim } from './vitalClaims.js';

const NEGATION_TAGS = createWordSet('negated denied negatedVerb');
const HISTORY_TAGS = createWordSet('history historyModifier');
const HYPOTHESIS_TAGS = createWordSet('conditional hypothetical');
const RECURRENCE_WORDS = createWordSet('further more other new repeat recurrent additional active');
const COMPARATORS = createWordSet('< > ≤ ≥ below under above than');
// A summary that any critical vital supports.
const DETERIORATION = 'Deterioration';

// "Rapid response for SBP <90"
function isCallParameter(annotation, end) {
  const { tokens, segmentAt } = annotation;
  return (
    tokens[end]?.text === 'for' &&
    !tokens[end - 1].text.endsWith('ed') &&
    hasNearbyWord(annotation, segmentAt[end], end, COMPARATORS)
  );
}

function getAssertion(annotation, { isAffirmed, start, end }) {
  const { tokens, getContexts } = annotation;
  if (isAffirmed) return isCallParameter(annotation, end) ? 'hypothetical' : 'affirmed';
  // "no further falls" agrees with a recorded fall.
  if (RECURRENCE_WORDS.has(tokens[start - 1]?.text)) return 'hypothetical';
  const hasScope = (tags) => getContexts()[start].scopes.some(({ tag }) => tags.has(tag));
  if (hasScope(HYPOTHESIS_TAGS)) return 'hypothetical';
  if (hasScope(NEGATION_TAGS)) return 'negated';
  return hasScope(HISTORY_TAGS) ? 'history' : 'hypothetical';
}

/** Returns a claim for each urgent event, with its `reason` and its `assertion`. */
export function findEventClaims(annotation) {
  const { text, tokens } = annotation;
  const getTokenIndex = (startIndex) => sortedIndexBy(tokens, { startIndex }, 'startIndex');
  return listEventMentions(text).map(({ reason, isAffirmed, startIndex, endIndex }) => {
    const start = getTokenIndex(startIndex);
    const end = getTokenIndex(endIndex);
    const assertion = getAssertion(annotation, { isAffirmed, start, end });
    return { type: 'event', reason, assertion, start, end };
  });
}

/** Returns whether the record can confirm or contradict the claim. */
export function isCheckableEvent({ reason, assertion }, { facts }) {
  if (assertion !== 'negated') return assertion !== 'hypothetical';
  return facts.event.some(
    (fact) => fact.reason === reason && ['affirmed', 'negated'].includes(fact.assertion),
  );
}

/** Returns the fact that states the claim's event in the same way, or undefined. */
export function findEventFact(claim, { facts }) {
  const mentions = facts.event.filter(({ reason }) => reason === claim.reason);
  const affirmation = mentions.find(({ assertion }) => assertion === 'affirmed');
  switch (claim.assertion) {
    case 'affirmed':
      return (
        affirmation ??
        (claim.reason === DETERIORATION ? facts.vital.find(isCriticalClaim) : undefined)
      );
    case 'history':
      return mentions.find(({ assertion }) => assertion !== 'negated');
    default:
      // A denial from before the event holds only for its own time.
      return mentions.find(
        ({ assertion, entry }) =>
          assertion === 'negated' &&
          (!(affirmation?.entry.time > entry.time) || claim.citesEntry(entry)),
      );
  }
}
