import {
  getTokensBefore,
  getTokensFrom,
  isClauseSeparator,
  isSentenceSeparator,
} from '../text/clauses.js';
import { listTimeCues } from '../text/context.js';
import { createVocabulary, createWordSet, hasWord, matchPhrase } from '../text/vocabulary.js';
import { hasCancellingAffixes } from './hasCancellingAffixes.js';
import { isOtherSense } from './isOtherSense.js';
import { isReaffirmed } from './isReaffirmed.js';
import { isRoutineMention } from './isRoutineMention.js';
import { EVENT_SUFFIXES } from './urgentEvents.js';

const MAX_TIME_CUE_DISTANCE = 24;
const MAX_ONSET_DISTANCE = 3;
const MAX_SUFFIX_LENGTH = 5;
const MAX_VERB_CUE_DISTANCE = 2;
const MAX_ORDER_WORD_DISTANCE = 2;
const PAST_TENSE_VERBS = createWordSet(`fell found slid slipped tripped collapsed fainted passed
  seized bled coded arrested choked stopped`);
const VERB_PREFIXES = createWordSet('he she they pt patient that been ever yet had has have think');
const ANSWER_SEPARATORS = createWordSet(': - ? = , (');
const NEGATIVE_ANSWERS = createVocabulary({
  negative: `no|none|nil|denies|denied|negative|neg|absent|0|ve seen|noted|reported|overnight|today?,
    none|nil this shift, he|she|pt|patient says|said|states no, he|she|pt|patient denies`,
});
const DEGREES = 'bad|badly|severe|strong|intense|heavy|heavily|hard|long|big|much|painful';
const INTENSIFIERS = createVocabulary({
  intensifier: `this|so ${DEGREES}, as ${DEGREES} as this|now, like this, worse than this,
    such a? ${DEGREES}|terrible|awful, never had|felt|seen a? worse`,
});
const INTENSIFIABLE_TAGS = createWordSet('negated denied negatedVerb');
const PAST_DECADES = createVocabulary({ decade: 'back|sometime in the early|mid|late? #' });
const MEASURE_WORDS = createWordSet(`sat sats satting spo2 o2 oxygen saturation saturations desat
  desatted desatting hr pulse rate brady tachy bp sbp map systolic diastolic pressure pressures rr
  resps sugar sugars glucose bg bgl bsl ra air now is`);
const HISTORY_TAGS = createWordSet('history historyModifier');
const NEGATION_TAGS = createWordSet('negated denied');
const ORDER_WORDS = createWordSet('call activate initiate start for');
const CONDITION_WORDS = createWordSet('if prn needed should');
const COMPARISON_WORDS = createWordSet('like same similar than since');
const ONSET_WORDS = createWordSet('since started began starting onset');
const RECENT_ONSETS = createVocabulary({
  recent: `for|x|over * #? minutes|min|mins|hour|hours|hr|hrs|day|days,
    since|starting|started yesterday|breakfast|lunch|dinner, since|starting|started last night`,
});
const AFFIRMING_PREDICATES = createVocabulary({
  affirmed: `is|has still|now|getting|come? present|worse|worsening|ongoing|back|severe|started,
    started|began|continues|persists|returned`,
});
const SYMPTOM_NOUNS = createWordSet(`nausea vomiting fever fevers chills cough sob dyspnea pain
  dizziness headache diarrhea diarrhoea complaints`);

// "no fever chest pain is worse" is two statements, but "no active bleeding is present" is one.
function isOwnStatement(tokens, { start, end }, scope) {
  const previousText = tokens[start - 1].text;
  const followsItem =
    SYMPTOM_NOUNS.has(previousText) || (tokens[start].followsPause && previousText !== 'or');
  return (
    start > scope.end && followsItem && matchPhrase(AFFIRMING_PREDICATES, tokens, end) !== null
  );
}

// "known epileptic seizure at 0300", "history of chest pain for two days"
function hasPresentTime(tokens, contexts, { end }) {
  if (matchPhrase(RECENT_ONSETS, tokens, end)) return true;
  const { length } = getTokensFrom(tokens, end, MAX_ONSET_DISTANCE);
  return listTimeCues(contexts, end, end + length).some(({ tag }) => tag === 'present');
}

// "never had chest pain this bad", "not seen so much bleeding"
function isIntensified(tokens, { start, end }) {
  const firstIndex = start - getTokensBefore(tokens, start, MAX_SUFFIX_LENGTH).length;
  const clauseEnd = end + getTokensFrom(tokens, end, MAX_ONSET_DISTANCE).length;
  return tokens
    .slice(firstIndex, clauseEnd)
    .some((_, offset) => matchPhrase(INTENSIFIERS, tokens, firstIndex + offset));
}

function isCancelledByScope(tokens, contexts, mention) {
  const { start } = mention;
  const isPastTense = PAST_TENSE_VERBS.has(tokens[start].text);
  return mention.scopes.some((scope) => {
    const { tag, end } = scope;
    if (NEGATION_TAGS.has(tag) && isOwnStatement(tokens, mention, scope)) return false;
    if (INTENSIFIABLE_TAGS.has(tag) && isIntensified(tokens, mention)) return false;
    if (HISTORY_TAGS.has(tag) && hasPresentTime(tokens, contexts, mention)) return false;
    if (!isPastTense || tag === 'otherPerson' || tag === 'conditional') return true;
    // A past-tense verb is its own statement: "never fell", but not "no socks on fell".
    const gap = tokens.slice(end, Math.min(start, end + MAX_VERB_CUE_DISTANCE + 1));
    return gap.length <= MAX_VERB_CUE_DISTANCE && gap.every(({ text }) => VERB_PREFIXES.has(text));
  });
}

// "Bleeding: none", "Chest pain? No."
function hasNegativeAnswer(tokens, { end }) {
  const questionEnd = end + getTokensFrom(tokens, end, MAX_SUFFIX_LENGTH).length;
  const separatorIndex = tokens[questionEnd]?.text === '?' ? questionEnd : end;
  const answerIndex = ANSWER_SEPARATORS.has(tokens[separatorIndex]?.text)
    ? separatorIndex + 1
    : end;
  const answer = matchPhrase(NEGATIVE_ANSWERS, tokens, answerIndex);
  return answer !== null && (tokens[answer.end]?.kind ?? 'symbol') === 'symbol';
}

// "call rapid response if worse", "nitro for chest pain PRN"
function isStandingOrder(tokens, { start, end }) {
  const hasOrderWord = hasWord(
    getTokensBefore(tokens, start, MAX_ORDER_WORD_DISTANCE),
    ORDER_WORDS,
  );
  return (
    hasOrderWord && hasWord(getTokensFrom(tokens, end, MAX_ORDER_WORD_DISTANCE), CONDITION_WORDS)
  );
}

function isMinusPrefix(tokens, index) {
  const sign = tokens[index];
  return (
    sign?.text === '-' &&
    sign.endIndex === tokens[index + 1]?.startIndex &&
    sign.startIndex !== tokens[index - 1]?.endIndex
  );
}

// "-CP -SOB". A single hyphen that starts a line is a bullet.
function hasMinusSign(tokens, { start, end }) {
  if (!isMinusPrefix(tokens, start - 1)) return false;
  const isLineStart = start === 1 || tokens[start - 2].text === '\n';
  return !isLineStart || isMinusPrefix(tokens, tokens[end]?.text === ',' ? end + 1 : end);
}

// The clause's own time cues decide. Without any, those earlier in the sentence apply, unless the
// clause could be a separate item of a terse note ("surgery 3 days ago, wound bleeding").
function isRemoteEvent(tokens, contexts, { start, end }) {
  const clauseBefore = getTokensBefore(tokens, start, MAX_TIME_CUE_DISTANCE);
  const isNarrative =
    PAST_TENSE_VERBS.has(tokens[start].text) || clauseBefore.some(({ text }) => text === 'had');
  const clauseAfter = getTokensFrom(tokens, end, MAX_TIME_CUE_DISTANCE);
  if (!isNarrative && hasWord(clauseAfter.slice(0, MAX_ONSET_DISTANCE), ONSET_WORDS)) return false;
  // "chest pain same as last year" dates an earlier episode.
  if (hasWord(clauseAfter.slice(0, MAX_ONSET_DISTANCE), COMPARISON_WORDS)) {
    const isApproximation = clauseAfter[0].text === 'like' && clauseAfter[1]?.kind === 'number';
    if (!isApproximation) return false;
  }
  if (isNarrative && isInPastDecade(tokens, end)) return true;

  const hasSubject = hasWord(clauseBefore, VERB_PREFIXES);
  const boundaries =
    isNarrative && hasSubject ? [isClauseSeparator, isSentenceSeparator] : [isClauseSeparator];
  for (const isBoundary of boundaries) {
    const before = getTokensBefore(tokens, start, MAX_TIME_CUE_DISTANCE, isBoundary);
    const cues = listTimeCues(contexts, start - before.length, end + clauseAfter.length).filter(
      (cue) => tokens[cue.start].text !== 'again' || cue.start >= end,
    );
    if (cues.length > 0) return cues.every(({ tag }) => tag === 'remoteTime');
  }
  return false;
}

// "fell back in the eighties", but not "seizure and sats back in the eighties".
function isInPastDecade(tokens, end) {
  const hasDecade = getTokensFrom(tokens, end, MAX_SUFFIX_LENGTH).some((_, offset) => {
    const phrase = matchPhrase(PAST_DECADES, tokens, end + offset);
    return phrase !== null && tokens[phrase.end - 1].isDecade;
  });
  if (!hasDecade) return false;
  const firstIndex = Math.max(0, end - MAX_TIME_CUE_DISTANCE);
  return !hasWord(tokens.slice(firstIndex, end + MAX_TIME_CUE_DISTANCE), MEASURE_WORDS);
}

function isAffirmedMention(tokens, contexts, mention) {
  if (isReaffirmed(tokens, contexts, mention)) return true;
  return !(
    matchPhrase(EVENT_SUFFIXES, tokens, mention.end)?.tag === 'cancelled' ||
    hasNegativeAnswer(tokens, mention) ||
    hasCancellingAffixes(tokens, mention) ||
    isOtherSense(tokens, mention) ||
    hasMinusSign(tokens, mention) ||
    isStandingOrder(tokens, mention) ||
    isCancelledByScope(tokens, contexts, mention) ||
    isRemoteEvent(tokens, contexts, mention)
  );
}

/**
 * Returns false when `event` is negated, history, hypothetical, a precaution, routine or about
 * another person.
 */
export function isAffirmedEvent(tokens, contexts, event) {
  if (isRoutineMention(tokens, event)) return false;
  const parts = event.parts ?? [event];
  // A cue inside a part belongs to the event ("doesn't want to live") and cancels nothing.
  const isOuterScope = (scope) =>
    !parts.some(({ start, end }) => scope.start >= start && scope.start < end);
  return parts.every(({ start, end }) => {
    const scopes = contexts[start].scopes.filter(isOuterScope);
    return isAffirmedMention(tokens, contexts, { start, end, scopes });
  });
}
