import { splitClauses } from './clauses.js';
import { HYPOTHETICAL_CUES } from './cues/hypotheticalCues.js';
import { NEGATION_CUES } from './cues/negationCues.js';
import { PERSON_CUES } from './cues/personCues.js';
import { TIME_CUES } from './cues/timeCues.js';
import { isScopeEnd } from './isScopeEnd.js';
import { DISJUNCTIONS, markListItems, STATEMENT_WORDS } from './lists.js';
import { matchQuantityUnit } from './units.js';
import { createVocabulary, createWordSet, findPhrases } from './vocabulary.js';

export const NEGATION_TAGS = createWordSet('negated denied negatedVerb');
export const HISTORY_TAGS = createWordSet('history historyModifier');
const TIME_TAGS = createWordSet('remoteTime earlierDay present');

const CONTEXT_CUES = createVocabulary({
  ...NEGATION_CUES,
  ...HYPOTHETICAL_CUES,
  ...TIME_CUES,
  ...PERSON_CUES,
  exception: 'except|besides|despite|until|yet, other than, apart|aside from',
});
// The number of tokens that a cue governs within one clause. Dictation may have no punctuation.
const SCOPE_LENGTHS = {
  negated: 9,
  denied: 12,
  negatedVerb: 2,
  conditional: 18,
  hypothetical: 16,
  history: 12,
  historyModifier: 3,
  otherPerson: 10,
};
const MAX_DISJUNCTION_DISTANCE = 16;
const MAX_DISJUNCT_LENGTH = 6;
const MIN_YEAR = 1920;
const MAX_YEAR = 2059;
const MAX_MINUTES = 59;

// "in 2019", "last seizure 2019" and "1987" give a year, but "fell 2019" may give a clock time.
function isYear(tokens, index) {
  const { value } = tokens[index];
  if (!(value >= MIN_YEAR && value <= MAX_YEAR) || matchQuantityUnit(tokens, index + 1))
    return false;
  const previousText = tokens[index - 1]?.text;
  return (
    previousText === 'in' ||
    (tokens[index - 2]?.text === 'last' && previousText !== 'at') ||
    (value % 100 > MAX_MINUTES && previousText !== 'of' && tokens[index + 1]?.kind !== 'word')
  );
}

function findCues(tokens, clockTimes) {
  const cues = tokens.map(() => null);
  for (const { start, end } of clockTimes) cues[start] = { tag: 'present', start, end };
  for (const cue of findPhrases(CONTEXT_CUES, tokens)) cues[cue.start] = cue;
  tokens.forEach((_, start) => {
    if (isYear(tokens, start)) cues[start] = { tag: 'remoteTime', start, end: start + 1 };
  });
  return cues;
}

function createScope({ tag, start, end }, firstIndex) {
  return { tag, start, end, limit: firstIndex + SCOPE_LENGTHS[tag] };
}

function resumeScope(scope, index) {
  return { ...scope, limit: Math.max(scope.limit, index + MAX_DISJUNCT_LENGTH) };
}

function addScope(scopes, scope) {
  return [...scopes.filter(({ tag }) => tag !== scope.tag), scope];
}

// "denies nausea, chest pain" is a list, but "no BM, bleeding PR" may be two statements.
function reachesClause(tag, { isListItem, isBareItem, isInSeries }) {
  if (tag === 'negatedVerb' || tag === 'historyModifier') return false;
  if (tag === 'negated' || tag === 'otherPerson') return isInSeries;
  return tag === 'conditional' || tag === 'hypothetical' ? isListItem : isInSeries || isBareItem;
}

function isNegation({ tag }) {
  return NEGATION_TAGS.has(tag);
}

// A modifier ends a negation, and "or" resumes it: "denies pain when walking, syncope or falls".
function findEndedNegation(tokens, contexts) {
  const minIndex = Math.max(0, contexts.length - MAX_DISJUNCTION_DISTANCE);
  for (let index = contexts.length - 1; index >= minIndex; index -= 1) {
    const { cue, scopes, clause } = contexts[index];
    const negation = scopes.find(isNegation);
    if (negation) return negation;
    const startsClause = index === clause.start && !clause.isListItem;
    if (startsClause || cue || STATEMENT_WORDS.has(tokens[index].text)) return null;
  }
  return null;
}

/**
 * Returns `{ cue, scopes, clause }` for each token. `cue` is the context cue that starts at the
 * token, if any; a clock time is a `present` cue. `scopes` holds the earlier cues that govern the
 * token, as `{ tag, start, end }`. A scope ends with its clause, unless a list continues it.
 */
export function resolveContexts(tokens, clockTimes) {
  const cues = findCues(tokens, clockTimes);
  const contexts = [];
  let scopes = [];
  for (const clause of markListItems(tokens, splitClauses(tokens))) {
    scopes = scopes
      .filter(({ tag }) => reachesClause(tag, clause))
      .map((scope) => createScope(scope, clause.start));
    for (let index = clause.start; index < clause.end; index += 1) {
      const cue = cues[index];
      if (scopes.length > 0) {
        scopes = scopes.filter((scope) => !isScopeEnd(scope, tokens, index, cue?.tag));
      }
      const startsDisjunct =
        DISJUNCTIONS.has(tokens[index].text) || (index === clause.start && clause.isDisjunct);
      const negation =
        startsDisjunct && (scopes.find(isNegation) ?? findEndedNegation(tokens, contexts));
      if (negation) scopes = addScope(scopes, resumeScope(negation, index));
      contexts.push({ cue, scopes, clause });
      if (cue && cue.tag in SCOPE_LENGTHS) scopes = addScope(scopes, createScope(cue, cue.end));
    }
  }
  return contexts;
}

/** Returns the time cues (`remoteTime`, `earlierDay`, `present`) that start in a token span. */
export function listTimeCues(contexts, start, end) {
  return contexts
    .slice(start, end)
    .filter(({ cue }) => cue !== null && TIME_TAGS.has(cue.tag))
    .map(({ cue }) => cue);
}
