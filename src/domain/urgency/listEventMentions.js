import sortBy from 'lodash/sortBy.js';

import { findPhrases } from '../text/vocabulary.js';
import { createEventVocabulary } from './events/eventDefinitions.js';
import { isAffirmedEvent } from './exclusions/isAffirmedEvent.js';
import { isOtherSense } from './exclusions/isOtherSense.js';
import { findCriticalResults } from './findCriticalResults.js';
import { findDescribedEvents } from './findDescribedEvents.js';
import { findRapidBloodLoss } from './findRapidBloodLoss.js';

const EVENT_PHRASES = createEventVocabulary('phrases');

// Several rules may match the same words.
function removeOverlaps(mentions) {
  const lastByReason = new Map();
  return mentions.filter((mention) => {
    const last = lastByReason.get(mention.reason);
    if (last?.isAffirmed === mention.isAffirmed && mention.start < last.end) return false;
    lastByReason.set(mention.reason, mention);
    return true;
  });
}

/**
 * Returns `{ reason, isAffirmed, start, end }` for each urgent event in `tokens`, in text order.
 * Other senses of a word ("fell asleep") are not mentions.
 */
export function listEventMentions({ tokens, getContexts }) {
  const events = [
    ...findPhrases(EVENT_PHRASES, tokens),
    ...findDescribedEvents(tokens),
    ...findCriticalResults(tokens),
    ...findRapidBloodLoss(tokens),
  ].filter((event) => !isOtherSense(tokens, event));
  if (events.length === 0) return [];
  const mentions = sortBy(events, ({ start }) => start).map((event) => ({
    reason: event.tag,
    isAffirmed: isAffirmedEvent({ tokens, contexts: getContexts() }, event),
    start: event.start,
    end: event.end,
  }));
  return removeOverlaps(mentions);
}
