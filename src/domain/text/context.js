import { splitClauses } from './clauses.js';
import { findClockTimes } from './clockTimes.js';
import { CONTEXT_CUES, STATEMENT_MARKERS, STATEMENT_OPENERS } from './contextCues.js';
import { createWordSet, findPhrases } from './vocabulary.js';

// The number of tokens that a cue governs within one clause. Dictation may have no punctuation.
const SCOPE_LENGTHS = {
  negated: 9,
  conditional: 18,
  hypothetical: 16,
  history: 12,
  otherPerson: 10,
};
const MAX_BARE_ITEM_LENGTH = 3;
const LIST_CONJUNCTIONS = createWordSet('or nor');
const YEAR_PREFIXES = createWordSet('in of');
const PATIENT_WORDS = createWordSet('pt patient him');

function findCues(tokens, clockTimes) {
  const cues = Array(tokens.length);
  for (const { start, end } of clockTimes) cues[start] = { tag: 'present', start, end };
  for (const cue of findPhrases(CONTEXT_CUES, tokens)) cues[cue.start] = cue;
  tokens.forEach(({ value }, start) => {
    const isYear = value >= 1920 && value < 2100 && YEAR_PREFIXES.has(tokens[start - 1]?.text);
    if (isYear) cues[start] = { tag: 'remoteTime', start, end: start + 1 };
  });
  return cues;
}

// Sets `isListItem` on comma clauses that make no statement, and `isNegatable` on those items
// that a negation reaches: bare terms, and members of a list that a conjunction closes.
function markListItems(tokens, clauses) {
  let isListClosed = false;
  for (const clause of [...clauses].reverse()) {
    const [separator, ...items] = tokens.slice(clause.start, clause.end);
    const conjunctionIndex = items.findIndex(({ text }) => LIST_CONJUNCTIONS.has(text));
    const itemTokens = conjunctionIndex < 0 ? items : items.slice(0, conjunctionIndex);
    clause.isListItem =
      separator.text === ',' &&
      !itemTokens.some(({ text, value }) => STATEMENT_MARKERS.has(text) || value > 2);
    isListClosed =
      clause.isListItem && (isListClosed || conjunctionIndex >= 0 || items[0]?.text === 'and');
    clause.isNegatable =
      clause.isListItem && (isListClosed || items.length <= MAX_BARE_ITEM_LENGTH);
  }
  return clauses;
}

function isScopeEnd(scope, tokens, index, cueTag) {
  if (index >= scope.limit || cueTag === 'exception') return true;
  // The word after a cue belongs to it: "no new bleeding", "denies that she fell".
  const previousText = tokens[index - 1].text;
  if (index <= scope.end || previousText === 'that' || previousText === 'or') return false;

  const { text } = tokens[index];
  const isNewStatement = previousText === 'and' && (STATEMENT_MARKERS.has(text) || text === 'the');
  switch (scope.tag) {
    case 'conditional':
      return false;
    case 'hypothetical':
      return isNewStatement || text === 'now' || text === 'found';
    case 'negated':
      if (previousText === 'any' || previousText === 'think') return false;
      return isNewStatement || cueTag === 'present' || STATEMENT_OPENERS.has(text);
    case 'otherPerson':
      return PATIENT_WORDS.has(text) || text === 'when';
    default:
      return isNewStatement || cueTag === 'present' || text === 'found' || text === 'c/o';
  }
}

function carryScopes(scopes, clause) {
  return scopes
    .filter(({ tag }) => (tag === 'negated' ? clause.isNegatable : clause.isListItem))
    .map((scope) => ({ ...scope, limit: clause.start + SCOPE_LENGTHS[scope.tag] }));
}

/**
 * Returns `{ cue, scopes, clause }` for each token. `cue` is the context cue that starts at the
 * token, if any; a clock time is a `present` cue. `scopes` holds the earlier cues that govern the
 * token, as `{ tag, start, end }`. A scope ends with its clause, unless a list continues it.
 */
export function resolveContexts(tokens, clockTimes = findClockTimes(tokens)) {
  const cues = findCues(tokens, clockTimes);
  const contexts = [];
  let scopes = [];
  for (const clause of markListItems(tokens, splitClauses(tokens))) {
    scopes = carryScopes(scopes, clause);
    for (let index = clause.start; index < clause.end; index += 1) {
      const cue = cues[index];
      scopes = scopes.filter((scope) => !isScopeEnd(scope, tokens, index, cue?.tag));
      contexts.push({ cue, scopes, clause });
      if (cue && cue.tag in SCOPE_LENGTHS) {
        const scope = { ...cue, limit: cue.end + SCOPE_LENGTHS[cue.tag] };
        scopes = [...scopes.filter(({ tag }) => tag !== cue.tag), scope];
      }
    }
  }
  return contexts;
}

const TIME_TAGS = createWordSet('remoteTime earlierDay present');

/** Returns the time cues (`remoteTime`, `earlierDay`, `present`) that start in a token span. */
export function listTimeCues(contexts, start, end) {
  return contexts
    .slice(start, end)
    .map(({ cue }) => cue)
    .filter((cue) => TIME_TAGS.has(cue?.tag));
}
