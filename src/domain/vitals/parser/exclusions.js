import { isClauseSeparator } from '../../text/clauses.js';
import { listTimeCues, resolveContexts } from '../../text/context.js';
import {
  createVocabulary,
  createWordSet,
  findPhrases,
  matchPhrase,
} from '../../text/vocabulary.js';
import { CORRECTION_WORDS, hasWord, isConnector, REPEAT_WORDS } from './connectors.js';

const GOAL = 'goal|goals|target|targets|baseline|parameter|parameters|params|limit|limits';

// `reference` marks a value as a goal, limit, setting or usual value. `order` does so only before
// the label. `inert` masks a cue inside it.
const LEADING_CUES = createVocabulary({
  inert: `at|within|above|below|to|meets|met|on|outside his|her|the|normal? ${GOAL}, call light|bell,
    keep|keeping a|an close? eye|watch, met|rrt|code|crash call, on call|hold, max assist,
    first|second|last|full|next|repeat|new|latest|a set, set of, keep monitoring|watching`,
  reference: `${GOAL}|aim|aiming|aims|targeting|threshold|acceptable|ideally|usual|usually|normally,
    typically|max|maximum|highest|peak|peaked|minimum|set|setting|settings, at its? worst,
    should|must be|stay|remain, alarm|alarms at|to|for, tolerable level|pain, supposed to`,
  order: `hold|withhold|call|notify|page|bleep|escalate|give|treat|report|prn|inform * for|when|at,
    keep|maintain|titrate|want|wants|until|notify, needed for`,
});
const TRAILING_CUES = createVocabulary({
  reference: `or|and more|less|above|below|higher|lower|greater|over|under,
    is|as his|her|their|the? ${GOAL}|aim|usual|norm, at its? worst, max|maximum`,
});
const LIST_JOINERS = createWordSet(', or and / &');
const COMPARISON_WORDS = createWordSet('since than from unlike');
const TIME_SHIFT_WORDS = createWordSet('now then later was from after');
const APOLOGIES = createWordSet('sorry correction scratch oops meant typo');

function hasTag(phrases, expectedTag) {
  return phrases.some(({ tag }) => tag === expectedTag);
}

function isReferenceValue({ prefix, infix, suffix }, nextLink) {
  const prefixCues = findPhrases(LEADING_CUES, prefix.slice(-7));
  // In "HR 88 max 120" the cue leads the next value.
  const trailingCue = matchPhrase(TRAILING_CUES, suffix, 0);
  return (
    hasTag(prefixCues, 'reference') ||
    hasTag(prefixCues, 'order') ||
    hasTag(findPhrases(LEADING_CUES, infix), 'reference') ||
    (trailingCue !== null &&
      suffix[trailingCue.end]?.kind !== 'number' &&
      nextLink?.prefix[0] !== suffix[0])
  );
}

function isConditional(contexts, { quantity }) {
  const { scopes, clause } = contexts[quantity.start];
  return scopes.some(({ tag, start }) => tag === 'conditional' && start >= clause.start);
}

// The last time cue before the value decides, or else one that closely follows it.
function isFromEarlierDay({ tokens }, contexts, link) {
  const { start, end, prefix, suffix, separation } = link;
  // Without punctuation, a cue directly after the previous value belongs to that value.
  const sharedCount = separation?.length === prefix.length ? Math.min(prefix.length, 1) : 0;
  const trailingCount = suffix.findIndex(({ text }) => text === 'and' || text === '(');
  const cue =
    listTimeCues(contexts, start - prefix.length + sharedCount, end).at(-1) ??
    listTimeCues(
      contexts,
      end,
      end + Math.min(trailingCount < 0 ? suffix.length : trailingCount, 4),
    )[0];
  return (
    Boolean(cue) && cue.tag !== 'present' && !COMPARISON_WORDS.has(tokens[cue.start - 1]?.text)
  );
}

function continuesList({ separation, infix }) {
  const isJoined = separation?.every(({ text }) => LIST_JOINERS.has(text)) ?? false;
  return isJoined && !infix.some(({ text }) => ['now', 'today', 'currently', 'is'].includes(text));
}

/** Removes goals, call and hold parameters, settings, maximums and values from earlier days. */
export function removeNonReadings(note, links) {
  if (links.length === 0) return links;
  const contexts = resolveContexts(note.tokens, note.clockTimes);
  // A cue that heads a list covers each further measure: "goals: SBP 140, HR 80".
  let excludedMeasures = [];
  return links.filter((link, index) => {
    if (
      excludedMeasures.length > 0 &&
      continuesList(link) &&
      !excludedMeasures.includes(link.measure)
    ) {
      excludedMeasures.push(link.measure);
      return false;
    }
    const isExcluded =
      isReferenceValue(link, links[index + 1]) ||
      isConditional(contexts, link) ||
      isFromEarlierDay(note, contexts, link);
    excludedMeasures = isExcluded && link.hasLabel && link.prefix.length > 0 ? [link.measure] : [];
    return !isExcluded;
  });
}

function isCorrectionOf(link, nextLink) {
  if (nextLink?.measure !== link.measure || !nextLink.separation) return false;
  const gap = [...nextLink.separation, ...nextLink.infix.filter(isConnector)];
  const isLaterValue =
    hasWord(gap, REPEAT_WORDS) || (hasWord(gap, TIME_SHIFT_WORDS) && !hasWord(gap, APOLOGIES));
  const isOnlyCue = gap.every((token) => isConnector(token) || isClauseSeparator(token));
  return hasWord(gap, isOnlyCue ? CORRECTION_WORDS : APOLOGIES) && !isLaterValue;
}

/** Removes each value that the next one corrects ("76, sorry, 96") or that is denied ("not 76"). */
export function removeCorrectedValues({ tokens }, links) {
  return links.filter(
    (link, index) =>
      !isCorrectionOf(link, links[index + 1]) && tokens[link.quantity.start - 1]?.text !== 'not',
  );
}
