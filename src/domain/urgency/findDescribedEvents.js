import {
  getTokensBefore,
  getTokensFrom,
  isClauseSeparator,
  isSentenceSeparator,
} from '../text/clauses.js';
import { createVocabulary, listPhrasesAt, matchPhrase } from '../text/vocabulary.js';
import { EVENT_DEFINITIONS } from './events/eventDefinitions.js';

const MAX_GAP_LENGTH = 4;
const MAX_PREDICATE_LENGTH = 4;

const PAIRS = EVENT_DEFINITIONS.flatMap(({ reason, pairs = [] }) =>
  pairs.map((pair) => ({ reason, ...pair })),
);
// The tag of a subject is the index of its pair.
const SUBJECTS = createVocabulary(PAIRS.map(({ subjects }) => subjects));
const PREDICATES = PAIRS.map(({ reason, predicates }) =>
  createVocabulary({ [reason]: predicates }),
);

// A predicate in another clause describes the subject only if it is that whole clause:
// "breathless, exhausted", but not "pupils equal, dressing fixed".
function isPredicateOf(tokens, subject, predicate) {
  const gap = tokens.slice(
    Math.min(subject.end, predicate.end),
    Math.max(subject.start, predicate.start),
  );
  const isWholeClause = [tokens[predicate.start - 1], tokens[predicate.end]].every(
    (token) => !token || isClauseSeparator(token) || token.text === 'and',
  );
  return gap.length <= MAX_GAP_LENGTH && (isWholeClause || !gap.some(isClauseSeparator));
}

function findPredicate(tokens, subject) {
  const { start, end } = subject;
  const maxDistance = MAX_GAP_LENGTH + MAX_PREDICATE_LENGTH;
  const before = getTokensBefore(tokens, start, maxDistance, isSentenceSeparator);
  const after = getTokensFrom(tokens, end, MAX_GAP_LENGTH + 1, isSentenceSeparator);
  for (let index = start - before.length; index < end + after.length; index += 1) {
    const predicate = matchPhrase(PREDICATES[subject.tag], tokens, index);
    if (predicate && isPredicateOf(tokens, subject, predicate)) return predicate;
  }
  return null;
}

/**
 * Returns `{ tag, start, end, parts }` for each subject near a predicate of the same pair, within
 * one sentence. `tag` is the event's reason and `parts` holds the two token spans.
 */
export function findDescribedEvents(tokens) {
  const events = [];
  for (let index = 0; index < tokens.length; index += 1) {
    for (const subject of listPhrasesAt(SUBJECTS, tokens, index)) {
      const predicate = findPredicate(tokens, subject);
      if (!predicate) continue;
      events.push({
        tag: predicate.tag,
        start: Math.min(subject.start, predicate.start),
        end: Math.max(subject.end, predicate.end),
        parts: [subject, predicate],
      });
    }
  }
  return events;
}
