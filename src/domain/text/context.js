import { splitClauses } from './clauses.js';
import {
  CONTEXT_CUES,
  EXCLUDED_RELATIVES_BY_PRONOUN,
  STATEMENT_MARKERS,
  STATEMENT_OPENERS,
} from './contextCues.js';
import { createWordSet, findPhrases } from './vocabulary.js';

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
const MAX_BARE_ITEM_LENGTH = 3;
// A list item may hold a type or stage ("stage 3 CKD") but no larger number.
const MAX_STAGE_NUMBER = 4;
const LIST_CONJUNCTIONS = createWordSet('or nor');
const MIN_YEAR = 1920;
const MAX_YEAR = 2059;
const YEAR_PREFIXES = createWordSet('in of');
const COMPLAINT_NOUNS = createWordSet('difficulty difficulties problem problems issues trouble');
const PRESENTATION_WORDS =
  createWordSet(`found c/o had having presents presented presenting comes came
  complains complaining reports developed here brought`);
const ACTUAL_EVENT_WORDS = createWordSet('now found after following post');
const SUBJECT_WORDS = createWordSet('he she pt patient there it ever');
const PATIENT_WORDS = createWordSet('pt patient him');

// "in 2019" and "last seizure 2019" give a year, but "fell 2019" may give a clock time.
function hasYearPrefix(tokens, index) {
  const previousText = tokens[index - 1]?.text;
  return (
    YEAR_PREFIXES.has(previousText) || (tokens[index - 2]?.text === 'last' && previousText !== 'at')
  );
}

function findCues(tokens, clockTimes) {
  const cues = tokens.map(() => null);
  for (const { start, end } of clockTimes) cues[start] = { tag: 'present', start, end };
  for (const cue of findPhrases(CONTEXT_CUES, tokens)) cues[cue.start] = cue;
  tokens.forEach(({ value }, start) => {
    const isYear = value >= MIN_YEAR && value <= MAX_YEAR && hasYearPrefix(tokens, start);
    if (isYear) cues[start] = { tag: 'remoteTime', start, end: start + 1 };
  });
  return cues;
}

// Sets `isListItem` on comma clauses that make no statement, `isBareItem` on the short ones, and
// `isInSeries` on those in a list that has a conjunction or at least three members.
function markListItems(tokens, clauses) {
  let isListClosed = false;
  for (const clause of [...clauses].reverse()) {
    if (tokens[clause.start].text !== ',') {
      isListClosed = false;
      continue;
    }
    const items = tokens.slice(clause.start + 1, clause.end);
    const conjunctionIndex = items.findIndex(({ text }) => LIST_CONJUNCTIONS.has(text));
    const itemTokens = conjunctionIndex < 0 ? items : items.slice(0, conjunctionIndex);
    clause.isListItem =
      items[0]?.text !== 'on' &&
      !itemTokens.some(
        ({ text, value }) => STATEMENT_MARKERS.has(text) || value > MAX_STAGE_NUMBER,
      );
    isListClosed =
      clause.isListItem && (isListClosed || conjunctionIndex >= 0 || items[0]?.text === 'and');
    clause.isInSeries = isListClosed;
    const andIndex = items.findIndex(({ text }) => text === 'and');
    const firstItemLength = andIndex < 0 ? items.length : andIndex;
    clause.isBareItem = clause.isListItem && firstItemLength <= MAX_BARE_ITEM_LENGTH;
  }
  clauses.forEach((clause, index) => {
    if (!clause.isListItem) return;
    const hasBareNeighbor = clauses[index - 1]?.isBareItem || clauses[index + 1]?.isBareItem;
    const isInterior = clauses[index + 1]?.isBareItem && clauses[index + 2]?.isListItem;
    clause.isInSeries ||=
      (clause.isBareItem && (hasBareNeighbor || clauses[index - 1]?.isInSeries)) || isInterior;
  });
  return clauses;
}

function isScopeEnd(scope, tokens, index, cueTag) {
  if (index >= scope.limit || cueTag === 'exception') return true;
  // The word after a cue belongs to it: "no new bleeding", "denies that she fell".
  const previousText = tokens[index - 1].text;
  const startsStatement = tokens[index].followsPause && STATEMENT_MARKERS.has(tokens[index].text);
  if (startsStatement && scope.tag !== 'conditional' && scope.tag !== 'otherPerson') return true;
  if (index <= scope.end || previousText === 'that' || previousText === 'or') return false;

  const { text } = tokens[index];
  const isNewStatement = previousText === 'and' && (STATEMENT_MARKERS.has(text) || text === 'the');
  switch (scope.tag) {
    case 'conditional':
      return false;
    case 'hypothetical':
      // "monitor for" governs a noun phrase, so a verb starts a new statement.
      if (tokens[scope.end - 1].text === 'for' && (text === 'is' || text === 'was')) return true;
      return isNewStatement || ACTUAL_EVENT_WORDS.has(text);
    case 'negatedVerb':
    case 'denied':
    case 'negated':
      if (text === 'with') return !COMPLAINT_NOUNS.has(previousText);
      if (text === 'has') return !SUBJECT_WORDS.has(previousText);
      if (previousText === 'any' || previousText === 'think') return false;
      return (
        isNewStatement ||
        STATEMENT_OPENERS.has(text) ||
        (cueTag === 'present' && tokens[index + 1]?.text !== 'or')
      );
    case 'otherPerson':
      if (EXCLUDED_RELATIVES_BY_PRONOUN.get(text)?.has(tokens[scope.start].text)) return true;
      return PATIENT_WORDS.has(text) || text === 'when';
    default:
      return isNewStatement || cueTag === 'present' || PRESENTATION_WORDS.has(text);
  }
}

// "denies nausea, chest pain" is a list, but "no BM, bleeding PR" may be two statements.
function reachesClause(tag, { isListItem, isBareItem, isInSeries }) {
  if (tag === 'negatedVerb' || tag === 'historyModifier') return false;
  if (tag === 'negated' || tag === 'otherPerson') return isInSeries;
  return tag === 'conditional' || tag === 'hypothetical' ? isListItem : isInSeries || isBareItem;
}

function createScope({ tag, start, end }, firstIndex) {
  return { tag, start, end, limit: firstIndex + SCOPE_LENGTHS[tag] };
}

function carryScopes(scopes, clause) {
  return scopes
    .filter(({ tag }) => reachesClause(tag, clause))
    .map((scope) => createScope(scope, clause.start));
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
    scopes = carryScopes(scopes, clause);
    for (let index = clause.start; index < clause.end; index += 1) {
      const cue = cues[index];
      if (scopes.length > 0) {
        scopes = scopes.filter((scope) => !isScopeEnd(scope, tokens, index, cue?.tag));
      }
      contexts.push({ cue, scopes, clause });
      if (cue && cue.tag in SCOPE_LENGTHS) {
        const scope = createScope(cue, cue.end);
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
    .filter(({ cue }) => cue !== null && TIME_TAGS.has(cue.tag))
    .map(({ cue }) => cue);
}
