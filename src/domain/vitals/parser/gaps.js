import { isClauseSeparator } from '../../text/clauses.js';
import { matchQuantityUnit } from '../../text/units.js';
import {
  createVocabulary,
  createWordSet,
  hasWord,
  matchPhraseBefore,
} from '../../text/vocabulary.js';
import { getTrailingConnectors, INTRODUCERS, isConnector } from './connectors.js';

/** The maximum number of tokens between a value and the label or value that it depends on. */
export const MAX_GAP_LENGTH = 24;

const DATE_PREFIXES = createWordSet('on since until due dated appt appointment for');
const AMOUNT_PREFIXES = createWordSet('in with after before got');
const APPROXIMATORS = createWordSet('like about around approximately maybe');
const AGE_PREFIXES = createVocabulary({
  age: 'diagnosed|died at, when|since i|he|she|you was|were, and i|he|she|you am|is|are',
});
const HOUR_PREFIXES = createWordSet('at around about @');
const TIMED_VERBS = createWordSet(
  'started began woke due check recheck reassess again given night',
);
const VALUE_FOLLOWERS = createWordSet(
  'despite while using suggesting indicating during but so since following without or',
);
const MODIFIER_OPENERS = createWordSet(
  'in on after post before pre during while when with at to via',
);
const CONJUNCTIONS = createWordSet('and &');

function isDurationAt(tokens, index) {
  return (
    tokens[index]?.kind === 'number' && matchQuantityUnit(tokens, index + 1)?.tag === 'duration'
  );
}

// Returns the tokens before `end`, without clock times, durations and oxygen supports.
export function getGap({ tokens, isQualifier }, start, end) {
  const boundedStart = Math.max(start, end - MAX_GAP_LENGTH - 1);
  const gap = tokens.slice(boundedStart, end);
  return gap.filter(
    (_, offset) =>
      !isQualifier[boundedStart + offset] &&
      !isDurationAt(gap, offset) &&
      !isDurationAt(gap, offset - 1),
  );
}

// True when no unknown noun directly precedes the value, as "ferritin" does in "ferritin was 90".
export function hasNoSubject(gap) {
  const subject = gap.at(-getTrailingConnectors(gap).length - 1);
  return !subject || subject.kind !== 'word' || isClauseSeparator(subject);
}

// True when no unknown noun directly follows the value, as "percocet" does in "2 percocet".
export function hasNoObject({ tokens, isQualifier }, { quantity, nextLabel }) {
  const next = tokens[quantity.end];
  if (next?.kind !== 'word' || isQualifier[quantity.end]) return true;
  return nextLabel?.start === quantity.end || isConnector(next) || VALUE_FOLLOWERS.has(next.text);
}

// Unknown words describe the label only inside a modifier ("after the walk") or as a verb
// ("ticking along"). Otherwise they name something else: "HR stable ferritin is 90".
export function hasNewSubject(gap) {
  const unknownIndex = gap.findIndex((token) => token.kind === 'word' && !isConnector(token));
  if (unknownIndex < 0 || hasNoSubject(gap)) return false;
  if (hasWord(gap.slice(0, unknownIndex), CONJUNCTIONS)) return true;
  const isModifier = hasWord(gap.slice(0, unknownIndex + 1), MODIFIER_OPENERS);
  const isPredicate = hasWord(gap.slice(0, unknownIndex), INTRODUCERS);
  return !isModifier && !isPredicate && !/(ing|ed|ly)$/.test(gap[unknownIndex].text);
}

// "since 3/10" is a date, "in 30" a duration, "with 5" a dose, "by 5%" a change and "started at 3"
// a time.
export function hasNonValuePrefix({ tokens }, { start, unit, isRange, numbers }) {
  const isApproximate =
    APPROXIMATORS.has(tokens[start - 1]?.text) && tokens[start - 2]?.text === 'for';
  const previousText = tokens[start - (isApproximate ? 2 : 1)]?.text;
  if (previousText === 'by') return true;
  if (unit === 'score') return DATE_PREFIXES.has(previousText);
  if (unit || isRange || !Number.isInteger(numbers[0])) return false;
  const isHour =
    numbers[0] <= 12 && HOUR_PREFIXES.has(previousText) && TIMED_VERBS.has(tokens[start - 2]?.text);
  const isAge = matchPhraseBefore(AGE_PREFIXES, tokens, start) !== null;
  return isHour || isAge || DATE_PREFIXES.has(previousText) || AMOUNT_PREFIXES.has(previousText);
}
