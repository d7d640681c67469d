import takeWhile from 'lodash/takeWhile.js';

import {
  getTokensBefore,
  getTokensFrom,
  isClauseSeparator,
  isSentenceSeparator,
} from '../../text/clauses.js';
import { HISTORY_TAGS, listTimeCues } from '../../text/context.js';
import { SUBJECTS } from '../../text/isScopeEnd.js';
import { STATEMENT_WORDS } from '../../text/lists.js';
import { createVocabulary, createWordSet, hasWord, matchPhrase } from '../../text/vocabulary.js';
import { PATIENT } from '../../text/wordClasses.js';
import { isAttached, listScopes } from './listScopes.js';
import { isCurrentState, isPastTense, matchPrefix } from './mentionSyntax.js';

const MAX_TIME_CUE_DISTANCE = 24;
const MAX_ONSET_DISTANCE = 3;

const RECENT_ONSETS = createVocabulary({
  recent: `for|x|over * #? minutes|min|mins|hour|hours|hr|hrs|day|days,
    since|starting|started yesterday|breakfast|lunch|dinner, since|starting|started last night`,
});
// A list of past diagnoses holds none of these: "Hx COPD, resp distress".
const ACUTE_SIGNS = createWordSet('distress stridor swelling');
const ONSET_PREFIXES = createVocabulary({ onset: 'started|began having|experiencing|getting' });
const ONSET_WORDS = createWordSet('since started began starting onset');
const COMPARISON_WORDS = createWordSet('like same similar than since');
// A later time belongs to these words: "bleeding from the line placed last week".
const DATED_WORDS = createWordSet(`placed inserted done made removed stopped stopping started
  starting changed site incision wound stent op who`);
// A cause days or weeks ago may have a current effect: "bleeding after delivery 2 days ago".
const CAUSE_WORDS = createWordSet('after following post s/p surgery operation procedure biopsy');
const RECENT_UNITS = createWordSet('days week weeks wk wks');
const TIME_PHRASE_WORDS =
  createWordSet(`about around approximately roughly almost nearly over just back
  a an few couple of several many some or to in on during his her`);
const OPENER_BOUNDARIES = createWordSet('that says said states reports :');
const REASON_OPENERS = createWordSet('for with from due after following post s/p showed revealed');
const DEPENDENT_CLAUSES = createVocabulary({
  dependent: `when|after|while|where the? ${PATIENT}|i`,
});
const NEW_STATEMENTS = createVocabulary({
  statement: `and the? ${PATIENT}, last|previous 1|episode, hx|history|h/o of?`,
});

function isRemote(cue) {
  return cue?.tag === 'remoteTime';
}

// "known epileptic seizure at 0300", "history of chest pain for two days"
function hasPresentTime({ tokens, contexts }, { end }) {
  if (matchPhrase(RECENT_ONSETS, tokens, end)) return true;
  const { length } = getTokensFrom(tokens, end, MAX_ONSET_DISTANCE);
  return listTimeCues(contexts, end, end + length).some(({ tag }) => tag === 'present');
}

// "old" describes the noun after it, so "old IV site bleeding" is current.
function isInHistoryScope(analyzedText, mention) {
  const { tokens, contexts } = analyzedText;
  const { start, end } = mention;
  const isAcute = isCurrentState(tokens, mention) || ACUTE_SIGNS.has(tokens[end - 1].text);
  const isGoverned = listScopes(tokens, mention, HISTORY_TAGS).some((scope) =>
    scope.tag === 'historyModifier'
      ? !isAcute && (tokens[start].text !== 'bleeding' || isAttached(tokens, mention, scope))
      : !isAcute || contexts[scope.start].clause === contexts[start].clause,
  );
  return isGoverned && !hasPresentTime(analyzedText, mention);
}

// The time is that of the onset ("chest pain since last week") or of an earlier episode ("chest
// pain same as last year").
function isOngoing(tokens, mention, isNarrative) {
  const suffix = getTokensFrom(tokens, mention.end, MAX_ONSET_DISTANCE);
  const isApproximation = suffix[0]?.text === 'like' && suffix[1]?.kind === 'number';
  return (
    matchPrefix(ONSET_PREFIXES, tokens, mention) !== null ||
    (!isNarrative && hasWord(suffix, ONSET_WORDS)) ||
    (!isApproximation && hasWord(suffix, COMPARISON_WORDS))
  );
}

// A later time dates the mention unless another statement or a dated word lies between them.
function listFollowingCues({ tokens, contexts }, { start, end }, isNarrative) {
  const suffix = getTokensFrom(tokens, end, MAX_TIME_CUE_DISTANCE);
  const ownSuffix = takeWhile(
    suffix,
    ({ text }, index) =>
      !matchPhrase(NEW_STATEMENTS, suffix, index) && (isNarrative || !DATED_WORDS.has(text)),
  );
  return listTimeCues(contexts, start, end + ownSuffix.length).filter(
    (cue) =>
      isNarrative ||
      !hasWord(tokens.slice(cue.start, cue.end), RECENT_UNITS) ||
      !hasWord(tokens.slice(end, cue.start), CAUSE_WORDS),
  );
}

function isStatementOpener(tokens, cue) {
  const isBoundary = (token) => isClauseSeparator(token) || OPENER_BOUNDARIES.has(token.text);
  return getTokensBefore(tokens, cue.start, MAX_TIME_CUE_DISTANCE, isBoundary).every(
    ({ kind, text }) => kind !== 'word' || TIME_PHRASE_WORDS.has(text),
  );
}

// An earlier time dates what it introduces ("In 2005, he fell") or what depends on it ("began
// 2 years ago, when he fell"), but not the next statement ("stent 2 weeks ago c/o chest pain").
function isDatedBy(tokens, mention, cue, isNarrative) {
  const gap = tokens.slice(cue.end, mention.start);
  const continuesNarrative = isNarrative && hasWord(gap, SUBJECTS);
  if (gap.some(isClauseSeparator) && !continuesNarrative) return false;
  const isReason = REASON_OPENERS.has(gap[0]?.text) && !hasWord(gap, STATEMENT_WORDS);
  const isDependent = matchPhrase(DEPENDENT_CLAUSES, gap, gap[0]?.text === ',' ? 1 : 0) !== null;
  return cue.end > mention.start || isStatementOpener(tokens, cue) || isReason || isDependent;
}

function hasRemoteTime(analyzedText, mention) {
  const { tokens, contexts } = analyzedText;
  const { start } = mention;
  const isNarrative =
    isPastTense(tokens, mention) ||
    getTokensBefore(tokens, start, MAX_TIME_CUE_DISTANCE).some(({ text }) => text === 'had');
  if (isOngoing(tokens, mention, isNarrative)) return false;

  const prefix = getTokensBefore(tokens, start, MAX_TIME_CUE_DISTANCE, isSentenceSeparator);
  // "again" before the mention belongs to the narrative: "he again had a fall in 2008".
  const previousCue = listTimeCues(contexts, start - prefix.length, start)
    .filter((cue) => tokens[cue.start].text !== 'again')
    .at(-1);
  const followingCues = listFollowingCues(analyzedText, mention, isNarrative);
  if (followingCues.length === 0)
    return isRemote(previousCue) && isDatedBy(tokens, mention, previousCue, isNarrative);
  const hasRecentPrefix =
    previousCue?.start >= contexts[start].clause.start && !isRemote(previousCue);
  return !hasRecentPrefix && followingCues.every(isRemote);
}

/** True when the mention is listed as history, or dated by a `remoteTime` cue. */
export function isHistory(analyzedText, mention) {
  return isInHistoryScope(analyzedText, mention) || hasRemoteTime(analyzedText, mention);
}
