import { listTimeCues } from '../../text/context.js';
import { createWordSet, hasWord, matchPhrase } from '../../text/vocabulary.js';
import {
  classifyLink,
  isExactCriticalValue,
  PRESENT_WORDS,
  TRAILING_CUES,
} from './classifyLink.js';

const LIST_JOINERS = createWordSet(', or and / & the his her their');
const CONJUNCTIONS = createWordSet('and or');
const TARGET_WORDS = createWordSet('goal goals target targets aim aiming');

function continuesList({ separation, infix }) {
  if (!separation) return false;
  const joiners = separation.slice(matchPhrase(TRAILING_CUES, separation, 0)?.end ?? 0);
  const isStatement = hasWord(infix, PRESENT_WORDS) && !hasWord(joiners, CONJUNCTIONS);
  return joiners.every(({ text }) => LIST_JOINERS.has(text)) && !isStatement;
}

function isFromToday(annotation, { start, end, suffix }) {
  const cues = listTimeCues(annotation.getContexts(), start, end + suffix.length);
  return cues.some(({ tag }) => tag === 'present');
}

// A cue before a link may head a list, whose further measures get its `status`.
function startList(link, previousLink, { status, cueKind }) {
  const { measure, prefix, hasLabel } = link;
  // In "sats 86%, target sats 88-92%, RR 30" the cue comments on the previous reading.
  const isComment = link.separation !== null && previousLink?.measure === measure;
  // In "baseline BP 100/60, HR 135" it describes one label.
  const isAdjective = cueKind === 'reference' && hasLabel;
  const hasLeadingCue = cueKind === 'dateClause' || (cueKind && prefix.length > 0);
  if (!hasLeadingCue || isAdjective) return null;
  const isTarget = hasWord(prefix, TARGET_WORDS);
  if (isTarget && isComment) return null;
  // After "yesterday BP 120/80", "HR 72" may be from either day.
  return {
    status: cueKind === 'order' ? status : 'ambiguous',
    measures: [measure],
    hasLabel,
    isTarget,
  };
}

function isListMember(annotation, list, link) {
  if (!continuesList(link) || list.measures.includes(link.measure)) return false;
  if (link.hasLabel && !list.hasLabel) return false;
  if (list.isTarget && isExactCriticalValue(annotation, link)) return false;
  return list.status === 'excluded' || !isFromToday(annotation, link);
}

function applyStatus(link, status) {
  if (status === 'excluded') return [];
  return [status === 'ambiguous' ? { ...link, isUncertain: true } : link];
}

/**
 * Removes goals, call and hold parameters, settings, maximums and values from earlier days. A
 * value that may still be a current reading stays, marked `isUncertain`.
 */
export function removeNonReadings(annotation, links) {
  let list = null;
  return links.flatMap((link, index) => {
    if (list && isListMember(annotation, list, link)) {
      list.measures.push(link.measure);
      return applyStatus(link, list.status);
    }
    const classification = classifyLink(annotation, link, links[index + 1]);
    list = startList(link, links[index - 1], classification);
    return applyStatus(link, classification.status);
  });
}
