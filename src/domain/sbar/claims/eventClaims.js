import sortedIndexBy from 'lodash/sortedIndexBy.js';

import { createWordSet } from '../../text/vocabulary.js';
import { listEventMentions } from '../../urgency/listEventMentions.js';
import { isCriticalClaim } from './vitalClaims.js';

const NEGATION_TAGS = createWordSet('negated denied negatedVerb');
const HISTORY_TAGS = createWordSet('history historyModifier');
const HYPOTHESIS_TAGS = createWordSet('conditional hypothetical');
// A summary that any critical vital supports.
const DETERIORATION = 'Deterioration';

function getAssertion({ getContexts }, isAffirmed, start) {
  if (isAffirmed) return 'affirmed';
  const hasScope = (tags) => getContexts()[start].scopes.some(({ tag }) => tags.has(tag));
  if (hasScope(HYPOTHESIS_TAGS)) return 'hypothetical';
  if (hasScope(NEGATION_TAGS)) return 'negated';
  return hasScope(HISTORY_TAGS) ? 'history' : 'hypothetical';
}

// "no further falls" agrees with a recorded fall.
const RECURRENCE_WORDS = createWordSet('further more other new repeat recurrent additional active');

/** Returns a claim for each urgent event, with its `reason` and its `assertion`. */
export function findEventClaims(annotation) {
  const { text, tokens } = annotation;
  const getTokenIndex = (startIndex) => sortedIndexBy(tokens, { startIndex }, 'startIndex');
  return listEventMentions(text).map(({ reason, isAffirmed, startIndex, endIndex }) => {
    const start = getTokenIndex(startIndex);
    const isRecurrence = !isAffirmed && RECURRENCE_WORDS.has(tokens[start - 1]?.text);
    const assertion = isRecurrence ? 'hypothetical' : getAssertion(annotation, isAffirmed, start);
    return { type: 'event', reason, assertion, start, end: getTokenIndex(endIndex) };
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
