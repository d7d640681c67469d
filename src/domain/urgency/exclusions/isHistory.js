import takeWhile from 'lodash/takeWhile.js';

import {
  getTokensBefore,
  getTokensFrom,
  isClauseSeparator,
  isSentenceSeparator,
} from '../../text/clauses.js';
import { HISTORY_TAGS, listTimeCues } from '../../text/context.js';
import { createVocabulary, createWordSet, hasWord, matchPhrase } from '../../text/vocabulary.js';
import { PATIENT } from '../../text/wordClasses.js';
import { isLinked, listScopes } from './listScopes.js';
import { isCurrentState, isPastTense, matchPrefix } from './mentionSyntax.js';

const MAX_TIME_CUE_DISTANCE = 24;
const MAX_ONSET_DISTANCE = 3;

const RECENT_ONSETS = createVocabulary({
  recent: `for|x|over * #? minutes|min|mins|hour|hours|hr|hrs|day|days,
    since|starting|started yesterday|breakfast|lunch|dinner, since|starting|started last night`,
});
// A list of past diagnoses holds none of these: "Hx COPD, resp distress".
const ACUTE_SIGNS = createWordSet('distress stridor');
const ONSET_PREFIXES = createVocabulary({ onset: 'started|began having|experiencing|getting' });
const ONSET_WORDS = createWordSet('since started began starting onset');
const COMPARISON_WORDS = createWordSet('like same similar than since');
// A later time belongs to these words: "bleeding from the line placed last week".
const DATED_WORDS = createWordSet(`placed inserted done made removed stopped stopping started
  starting changed site incision wound stent op who`);
const TIME_PHRASE_WORDS =
  createWordSet(`about around approximately roughly almost nearly over just back
  a an few couple of several many some or to in on during his her`);
const OPENER_BOUNDARIES = createWordSet('that says said states reports :');
const DEPENDENT_OPENERS = createWordSet('for with from due after following when showed revealed');
const SUBORDINATORS = createWordSet('when after while where');
const NEW_STATEMENTS = createVocabulary({ statement: `and the? ${PATIENT}` });
const NARRATIVE_SUBJECTS = createWordSet('he she they pt patient i');
const PAST_DECADES = createVocabulary({ decade: 'back|sometime in the early|mid|late? #' });
const MEASURE_WORDS = createWordSet(`sat sats satting spo2 o2 oxygen saturation saturations desat
  desatted desatting hr pulse rate brady tachy bp sbp map systolic diastolic pressure pressures rr
  resps sugar sugars glucose bg bgl bsl ra air now is`);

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
function isInHistoryScope(note, mention) {
  const { tokens, contexts } = note;
  const { start, end } = mention;
  const isAcute = isCurrentState(tokens, mention) || ACUTE_SIGNS.has(tokens[end - 1].text);
  const isGoverned = listScopes(tokens, mention, HISTORY_TAGS).some((scope) =>
    scope.tag === 'historyModifier'
      ? !isAcute && (tokens[start].text !== 'bleeding' || isLinked(tokens, mention, scope))
      : !isAcute || contexts[scope.start].clause === contexts[start].clause,
  );
  return isGoverned && !hasPresentTime(note, mention);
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

// "fell back in the eighties", but not "seized and sats back in the eighties"
function isInPastDecade(tokens, { start, end }) {
  const hasDecade = getTokensFrom(tokens, end, MAX_TIME_CUE_DISTANCE).some((_, offset) => {
    const phrase = matchPhrase(PAST_DECADES, tokens, end + offset);
    return phrase !== null && tokens[phrase.end - 1].isDecade;
  });
  const firstIndex = Math.max(0, start - MAX_TIME_CUE_DISTANCE);
  return (
    hasDecade && !hasWord(tokens.slice(firstIndex, end + MAX_TIME_CUE_DISTANCE), MEASURE_WORDS)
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
  return listTimeCues(contexts, start, end + ownSuffix.length);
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
  const continuesNarrative = isNarrative && hasWord(gap, NARRATIVE_SUBJECTS);
  if (gap.some(isClauseSeparator) && !continuesNarrative) return false;
  return (
    cue.end > mention.start ||
    isStatementOpener(tokens, cue) ||
    DEPENDENT_OPENERS.has(gap[0]?.text) ||
    (continuesNarrative && hasWord(gap, SUBORDINATORS))
  );
}

function hasRemoteTime(note, mention) {
  const { tokens, contexts } = note;
  const { start } = mention;
  const isNarrative =
    isPastTense(tokens, mention) ||
    getTokensBefore(tokens, start, MAX_TIME_CUE_DISTANCE).some(({ text }) => text === 'had');
  if (isOngoing(tokens, mention, isNarrative)) return false;
  if (isNarrative && isInPastDecade(tokens, mention)) return true;

  const prefix = getTokensBefore(tokens, start, MAX_TIME_CUE_DISTANCE, isSentenceSeparator);
  // "again" before the mention belongs to the narrative: "he again had a fall in 2008".
  const previousCue = listTimeCues(contexts, start - prefix.length, start)
    .filter((cue) => tokens[cue.start].text !== 'again')
    .at(-1);
  const followingCues = listFollowingCues(note, mention, isNarrative);
  if (followingCues.length === 0)
    return isRemote(previousCue) && isDatedBy(tokens, mention, previousCue, isNarrative);
  const hasRecentPrefix =
    previousCue?.start >= contexts[start].clause.start && !isRemote(previousCue);
  return !hasRecentPrefix && followingCues.every(isRemote);
}

/** True when the mention is listed as history, or dated before yesterday. */
export function isHistory(note, mention) {
  return isInHistoryScope(note, mention) || hasRemoteTime(note, mention);
}
