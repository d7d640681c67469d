import once from 'lodash/once.js';

import { getTextRange } from '../../text/tokenize.js';
import { findEventClaims } from './eventClaims.js';
import { extendAnnotation } from './extendAnnotation.js';
import { findNumberClaims } from './numberClaims.js';
import { findStatusClaims, listAllergyFieldClaims } from './statusClaims.js';
import { findDateClaims, findTimeClaims } from './timeClaims.js';
import { isContentWord, listNearbyIndices } from './tokenQueries.js';
import { findVitalClaims } from './vitalClaims.js';

// Words with the same first letters count as one topic: "paged" and "page".
const STEM_LENGTH = 4;
const LIST_NUMBER_SUFFIXES = ['.', ')'];

// The "2" of "2. Repeat lactate" or "(2) repeat lactate".
function isListNumber(tokens, index) {
  if (tokens[index].kind !== 'number') return false;
  const previousText = tokens[index - 1]?.text ?? '\n';
  const nextText = tokens[index + 1]?.text;
  return (
    /^\d$/.test(tokens[index].text) &&
    LIST_NUMBER_SUFFIXES.includes(nextText) &&
    tokens[index + 2]?.kind === 'word' &&
    (['\n', '.'].includes(previousText) || (nextText === ')' && '(:;,'.includes(previousText)))
  );
}

function findClaims(annotation) {
  const { tokens } = annotation;
  const valueClaims = [
    ...findVitalClaims(annotation),
    ...findTimeClaims(annotation),
    ...findDateClaims(annotation),
  ];
  const isClaimed = tokens.map((_, index) => isListNumber(tokens, index));
  for (const { start, end, isAmbiguous } of valueClaims) {
    if (!isAmbiguous) isClaimed.fill(true, start, end);
  }
  return [
    ...valueClaims,
    ...findNumberClaims(annotation, isClaimed),
    ...findStatusClaims(annotation),
    ...findEventClaims(annotation),
  ];
}

// Returns the topics of each token, and whether the token is a subject or a vital's value.
function indexTopics(annotation, claims) {
  const { tokens, subjectAt } = annotation;
  const isSubject = subjectAt.map(
    (subject) => subject !== null && !['identifier', 'volume'].includes(subject.kind),
  );
  const topicsAt = tokens.map(({ text }, index) => {
    if (subjectAt[index]) return [subjectAt[index].name, ...subjectAt[index].name.split(' ')];
    return isContentWord(annotation, index) ? [text.slice(0, STEM_LENGTH)] : [];
  });
  for (const { type, start, values, reason, assertion } of claims) {
    if (type === 'event') topicsAt[start].push(reason);
    if (type === 'vital')
      topicsAt[start].push(...Object.entries(values).map((field) => field.join(' ')));
    isSubject[start] ||= type === 'vital' || assertion === 'affirmed';
  }
  return { topicsAt, isSubject };
}

function indexMinutesByLine({ lineAt }, claims) {
  const minutesByLine = new Map();
  for (const { start, minutes } of claims.filter(({ type }) => type === 'time')) {
    const line = lineAt[start];
    minutesByLine.set(line, (minutesByLine.get(line) ?? new Set()).add(minutes[0]));
  }
  return minutesByLine;
}

/**
 * Returns `{ claims, hasTopic }` for an annotated report section or record entry. Every claim has a
 * `type` ('vital', 'time', 'number', 'term' or 'event'), a text range, and these functions:
 * - `getTopics()` lists the topics near it.
 * - `hasSubject()` says whether a drug, test, vital or event is among them.
 * - `citesEntry(entry)` says whether its line gives the time of `entry`.
 * - `quotesEntry(entry)` says whether its line holds the whole text of a note.
 * Claims may overlap. `hasTopic(topic)` says whether any token has `topic`.
 */
export function extractClaims(
  noteAnnotation,
  { extraDrugNames = [], isAllergyField = false } = {},
) {
  const annotation = extendAnnotation(noteAnnotation, extraDrugNames);
  const { text, tokens, segmentAt, sentenceAt, lineAt } = annotation;
  const claims = [
    ...findClaims(annotation),
    ...(isAllergyField ? listAllergyFieldClaims(annotation) : []),
  ];
  // Few record entries are candidates for a claim, so these are computed on first use.
  const getTopicIndex = once(() => indexTopics(annotation, claims));
  const getAllTopics = once(() => new Set(getTopicIndex().topicsAt.flat()));
  const getMinutesByLine = once(() => indexMinutesByLine(annotation, claims));

  function getLineText(index) {
    const { startIndex, endIndex } = getTextRange(tokens, lineAt[index]);
    return text.slice(startIndex, endIndex);
  }

  // A segment with no topic, such as ", due 09:00", is about the rest of its sentence.
  function listTopicIndices(start) {
    const { topicsAt } = getTopicIndex();
    const indices = listNearbyIndices(segmentAt[start], start);
    const hasOwnTopic = indices.some((index) => topicsAt[index].length > 0);
    return hasOwnTopic ? indices : listNearbyIndices(sentenceAt[start], start);
  }

  function addContext(claim) {
    const { start } = claim;
    const { startIndex, endIndex } = getTextRange(tokens, claim);
    claim.startIndex = startIndex;
    claim.endIndex = endIndex;
    claim.getTopics = once(() =>
      listTopicIndices(start).flatMap((index) => getTopicIndex().topicsAt[index]),
    );
    claim.hasSubject = () =>
      listTopicIndices(start).some((index) => getTopicIndex().isSubject[index]);
    claim.quotesEntry = (entry) => entry.kind === 'note' && getLineText(start).includes(entry.text);
    claim.citesEntry = ({ minute }) => Boolean(getMinutesByLine().get(lineAt[start])?.has(minute));
    return claim;
  }
  return { claims: claims.map(addContext), hasTopic: (topic) => getAllTopics().has(topic) };
}
