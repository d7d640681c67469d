import { getTokensFrom, isClauseSeparator } from '../../text/clauses.js';
import { listTimeCues } from '../../text/context.js';
import {
  createVocabulary,
  createWordSet,
  findPhrases,
  hasWord,
  matchPhrase,
} from '../../text/vocabulary.js';
import { isCriticalReading } from '../measures.js';
import { isConnector } from './connectors.js';
import { findComparator } from './rejections.js';
import { buildBoundReadings } from './values.js';

const GOAL = 'goal|goals|target|targets|parameter|parameters|params|limit|limits';

// `goal` and `order` also cover a list of measures after them. `order` counts only before the
// label. `inert` masks a cue inside it.
const LEADING_CUES = createVocabulary({
  inert: `at|within|above|below|to|meets|met|on|outside his|her|the|normal? ${GOAL}|baseline,
    keep|keeping a|an close? eye|watch, met|rrt|code|crash call, on call|hold, max assist,
    first|second|last|full|next|repeat|new|latest|a set, set of, keep monitoring|watching,
    call light|bell, goals of care, as|than|from his|her? usual|baseline,
    able|managing|managed|helping|helps to keep|maintain, want to note|mention|report|add,
    give|giving a? report for, alarm is? set, sepsis|news threshold, set up, peak flow,
    at|on max|maximum, keep|maintain npo|nbm|bedrest|comfortable|flat, npo|nbm|bedrest|flat until,
    want|wants to go|leave|sleep|walk|eat|sit|get, baseline confused|confusion|dementia|mentation,
    unable|cannot|cant|couldnt|failing|struggling to? keep|maintain`,
  goal: `${GOAL}|aim|aiming|aims|targeting|threshold|ideally, should|must be|stay|remain,
    acceptable|tolerable level, supposed to, set|setting|settings, alarm|alarms at|to`,
  reference: `baseline|usual|usually|normally|typically|tmax|max|maximum|highest|peak|peaked,
    minimum, at its? worst`,
  order: `hold|withhold|call|notify|page|bleep|escalate|give|treat|report|prn|inform * for|when,
    keep|maintain|titrate|want|wants|until|notify, needed for`,
});
const GOAL_ADJECTIVES = createWordSet('acceptable tolerable desired ideal');
const COMPLETED_ACTIONS = createWordSet('given gave administered held took received medicated');
const AS_NEEDED_WORDS = createWordSet('prn needed');
const STANDING_ORDER_WORDS = createWordSet(`q every hourly hrly daily bid bd tid tds qid qds order
  orders ordered prescribed written available has have may can use`);
export const PRESENT_WORDS = createWordSet('now today currently is');
const UNAMBIGUOUS_CUE_WORDS = new Set([
  ...GOAL.split('|'),
  'for',
  'when',
  'was',
  'were',
  'ago',
  'last',
]);
const MAX_CUE_DISTANCE = 7;
const MAX_MODIFIER_DISTANCE = 4;
export const TRAILING_CUES = createVocabulary({
  reference: `or|and more|less|above|below|higher|lower|greater|over|under,
    is|as his|her|their|the? ${GOAL}|baseline|aim|usual|norm, at its? worst, max|maximum`,
});
const PAST_TENSE_WORDS = createWordSet('was were');
const DRUG_PATTERN =
  /(?:[oa]lol|pril|sartan|azem|apamil|dipine|lazine|darone|goxin|semide|odone|phine)$/;
const COMPARISON_WORDS = createWordSet('since than from unlike');

function listCueTags(tokens) {
  return findPhrases(LEADING_CUES, tokens).map(({ tag }) => tag);
}

function isConditional(contexts, { start, prefix, quantity, hasLabel }) {
  // In "if I move it's an 8 out of 10" the value is not part of the condition.
  if (!hasLabel && quantity.unit === 'score' && prefix.length > MAX_MODIFIER_DISTANCE) return false;
  return contexts[quantity.start].scopes.some(
    (scope) => scope.tag === 'conditional' && scope.start >= start - prefix.length,
  );
}

// "acceptable pain level is 3" defines a value, but "neuro normal HR 80" reports one.
function hasGoalAdjective(prefix, infix) {
  const adjective = prefix.at(-1)?.text;
  return (
    GOAL_ADJECTIVES.has(adjective) ||
    (adjective === 'normal' &&
      prefix.every(({ text }) => text === adjective || text === 'a') &&
      hasWord(infix, PRESENT_WORDS))
  );
}

// "oxycodone prn for pain 9/10" gives the reason for one dose. An order has a frequency, a range
// or a comparator.
function isDoseReason(annotation, { prefix, suffix, quantity }) {
  const orderCues = findPhrases(LEADING_CUES, prefix).filter(({ tag }) => tag === 'order');
  return (
    orderCues.length > 0 &&
    orderCues.every(({ start }) => AS_NEEDED_WORDS.has(prefix[start].text)) &&
    !hasWord([...prefix, ...suffix], STANDING_ORDER_WORDS) &&
    !quantity.isRange &&
    !findComparator(annotation, quantity)
  );
}

function isParameter(annotation, link) {
  const { measure, prefix, infix, suffix } = link;
  const prefixTags = listCueTags(prefix.slice(-MAX_CUE_DISTANCE));
  // "PRN given for pain 8" and "wants water, temp is 39" report a reading.
  const isReport =
    hasWord([...prefix, ...suffix], COMPLETED_ACTIONS) ||
    hasWord(infix, PRESENT_WORDS) ||
    (measure === 'pain' && isDoseReason(annotation, link));
  return (
    hasGoalAdjective(prefix, infix) ||
    [...prefixTags, ...listCueTags(infix)].includes('goal') ||
    (prefixTags.includes('order') && !isReport)
  );
}

function isReferenceValue({ prefix, infix, suffix }, nextLink) {
  if (listCueTags([...prefix.slice(-MAX_MODIFIER_DISTANCE), ...infix]).includes('reference'))
    return true;
  // In "HR 88 max 120" the cue leads the next value.
  const cue = matchPhrase(TRAILING_CUES, suffix, 0);
  return cue !== null && suffix[cue.end]?.kind !== 'number' && nextLink?.prefix[0] !== suffix[0];
}

// The last time cue before the value decides, or else one that closely follows it.
function isFromEarlierDay({ tokens }, contexts, { start, end, prefix, suffix, separation }) {
  // Without punctuation, a cue directly after the previous value belongs to that value.
  const sharedCount = separation?.length === prefix.length ? Math.min(prefix.length, 1) : 0;
  const ownSuffix = getTokensFrom(
    suffix,
    0,
    MAX_MODIFIER_DISTANCE,
    ({ text }) => text === 'and' || text === '(',
  );
  const cue =
    listTimeCues(contexts, start - prefix.length + sharedCount, end).at(-1) ??
    listTimeCues(contexts, end, end + ownSuffix.length)[0];
  return (
    Boolean(cue) && cue.tag !== 'present' && !COMPARISON_WORDS.has(tokens[cue.start - 1]?.text)
  );
}

/** True for a critical value that is neither a range nor a comparator's bound. */
export function isExactCriticalValue(annotation, { measure, quantity }) {
  return (
    !quantity.isRange &&
    !findComparator(annotation, quantity) &&
    buildBoundReadings(measure, quantity).some(isCriticalReading)
  );
}

// Without punctuation a cue may belong to another word: "surgery yesterday temp 39.2", "will notify
// MD BP 82/40". A comparator, a condition or a goal noun leaves no such doubt.
function isPossibleCriticalReading(annotation, contexts, link) {
  const { prefix, infix, start, hasLabel } = link;
  if (!hasLabel || !isExactCriticalValue(annotation, link)) return false;
  if (isConditional(contexts, link) || hasWord([...prefix, ...infix], UNAMBIGUOUS_CUE_WORDS))
    return false;
  const cues = findPhrases(LEADING_CUES, prefix);
  // Another subject is any word that is no connector or cue.
  return prefix.some(
    (token, offset) =>
      token.kind === 'word' &&
      !isConnector(token) &&
      !contexts[start - prefix.length + offset].cue &&
      !cues.some((cue) => offset >= cue.start && offset < cue.end),
  );
}

// "Yesterday, BP 120/80"
function followsDateClause({ tokens }, contexts, { start }) {
  const commaIndex = contexts[start].clause.start;
  if (commaIndex === 0 || tokens[commaIndex].text !== ',') return false;
  const { start: clauseStart } = contexts[commaIndex - 1].clause;
  const firstIndex = isClauseSeparator(tokens[clauseStart]) ? clauseStart + 1 : clauseStart;
  const [cue] = listTimeCues(contexts, firstIndex, firstIndex + 1);
  return cue?.end === commaIndex && cue.tag !== 'present';
}

// "HR after metoprolol 50"
function mayBeDose({ tokens }, { quantity, hasLabel }) {
  const { unit, numbers, start } = quantity;
  return (
    hasLabel && !unit && Number.isInteger(numbers[0]) && DRUG_PATTERN.test(tokens[start - 1]?.text)
  );
}

/**
 * Returns the `status` of a link: 'reading', 'ambiguous' or 'excluded'. `cueKind` says what made
 * it no reading: an 'order' or goal, an 'earlierDay' in its own clause, a 'dateClause' before
 * it, or a 'reference' such as a baseline.
 */
export function classifyLink(annotation, link, nextLink) {
  const contexts = annotation.getContexts();
  if (followsDateClause(annotation, contexts, link)) {
    const status = hasWord(link.infix, PAST_TENSE_WORDS) ? 'excluded' : 'ambiguous';
    return { status, cueKind: 'dateClause' };
  }
  const isCondition = isConditional(contexts, link);
  const isOrder = isCondition || isParameter(annotation, link);
  const isEarlier = isFromEarlierDay(annotation, contexts, link);
  const isReference = isEarlier || isReferenceValue(link, nextLink);
  if (!isOrder && !isReference)
    return { status: mayBeDose(annotation, link) ? 'ambiguous' : 'reading' };

  // "prn for temp 38.5" is written for both a given dose and an order's threshold.
  const mayBeDoseReason = !isReference && !isCondition && isDoseReason(annotation, link);
  const isAmbiguous = mayBeDoseReason || isPossibleCriticalReading(annotation, contexts, link);
  const status = isAmbiguous ? 'ambiguous' : 'excluded';
  if (isOrder) return { status, cueKind: 'order' };
  return { status, cueKind: isEarlier ? 'earlierDay' : 'reference' };
}
