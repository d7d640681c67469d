import {
  getTokensBefore,
  getTokensFrom,
  isClauseSeparator,
  isSentenceSeparator,
} from '../text/clauses.js';
import { createVocabulary, listPhrasesAt, matchPhrase } from '../text/vocabulary.js';
import { CIRCULATORY_RULES } from './rules/circulatoryRules.js';
import { GENERAL_RULES } from './rules/generalRules.js';
import { NEUROLOGICAL_RULES } from './rules/neurologicalRules.js';
import { RESPIRATORY_RULES } from './rules/respiratoryRules.js';
import { RESPONSE_RULES } from './rules/responseRules.js';
import { DETERMINER } from './wordClasses.js';

const MAX_GAP_LENGTH = 4;
const MAX_PREDICATE_LENGTH = 4;

// A rule matches any phrase of `subjects` near any phrase of `predicates`, in either order.
const RULES = [
  ...RESPIRATORY_RULES,
  ...CIRCULATORY_RULES,
  ...NEUROLOGICAL_RULES,
  ...GENERAL_RULES,
  ...RESPONSE_RULES,
];
// The tag of a subject is the index of its rule.
const SUBJECTS = createVocabulary(RULES.map(({ subjects }) => subjects));
const PREDICATES = RULES.map(({ reason, predicates }) =>
  createVocabulary({ [reason]: predicates }),
);
// Compounds whose first word has another sense than it has in the rules.
const COMPOUNDS = createVocabulary({
  compound: `blood pressure|sugar|sugars|glucose|count|culture|cultures|test|tests|work|gas|draw,
    blood thinner|thinners|results, chest tube|drain|x|xray|physio|infection, face mask|cloth,
    air mattress, speech therapy|therapist|pathology|path, atropine eye? drops, live|living alone|with|at|in|there|will,
    gtn|ntg|nitro|nitroglycerin patch|paste|ointment, stool softener|chart, emesis|vomit bag|bowl,
    is missing ${DETERMINER}|a, soaked|soaking through with serous|urine|sweat|exudate|pus|clear,
    soaked through after|in the|a? shower|bath, soaked through comma weeping|incontinent|serous,
    stoma is? bright red and|comma moist|budded|healthy|warm,
    picc|cvc line? dressing|cap, central|arterial|art line dressing|cap,
    black coffee|tea, epi|adrenaline|epinephrine * for suturing|sutures|biopsy`,
});

function isInCompound(tokens, { start, end }) {
  return matchPhrase(COMPOUNDS, tokens, start)?.end > end;
}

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
 * Returns `{ tag, start, end, parts }` for each subject near a predicate of the same rule, within
 * one sentence. `tag` is the rule's reason and `parts` holds the two token spans.
 */
export function findDescribedEvents(tokens) {
  const events = [];
  for (let index = 0; index < tokens.length; index += 1) {
    for (const subject of listPhrasesAt(SUBJECTS, tokens, index)) {
      const predicate = isInCompound(tokens, subject) ? null : findPredicate(tokens, subject);
      if (!predicate || isInCompound(tokens, predicate)) continue;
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
