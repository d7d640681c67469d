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
  const valueClaims = [findVitalClaims, findTimeClaims, findDateClaims].flatMap((find) =>
    find(annotation),
  );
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
 * Returns `{ claims, topics }` for an annotated report section or record entry. Every claim has a
 * `type` ('vital', 'time', 'number', 'term' or 'event'), a text range, and these functions:
 * - `getTopics()` lists the topics near it.
 * - `hasSubject()` says whether a drug, test, vital or event is among them.
 * - `citesEntry(entry)` says whether its line gives the time of `entry`.
 * - `quotesEntry(entry)` says whether its line holds the whole text of a note.
 * Claims may overlap.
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
  const { topicsAt, isSubject } = indexTopics(annotation, claims);
  const minutesByLine = indexMinutesByLine(annotation, claims);

  function getLineText(index) {
    const { startIndex, endIndex } = getTextRange(tokens, lineAt[index]);
    return text.slice(startIndex, endIndex);
  }

  function addContext(claim) {
    const { start } = claim;
    // A segment with no topic, such as ", due 09:00", is about the rest of its sentence.
    const getIndices = once(() => {
      const indices = listNearbyIndices(segmentAt[start], start);
      const hasTopic = indices.some((index) => topicsAt[index].length > 0);
      return hasTopic ? indices : listNearbyIndices(sentenceAt[start], start);
    });
    return Object.assign(claim, getTextRange(tokens, claim), {
      getTopics: () => getIndices().flatMap((index) => topicsAt[index]),
      hasSubject: () => getIndices().some((index) => isSubject[index]),
      quotesEntry: (entry) => entry.kind === 'note' && getLineText(start).includes(entry.text),
      citesEntry: ({ minute }) => Boolean(minutesByLine.get(lineAt[start])?.has(minute)),
    });
  }
  return { claims: claims.map(addContext), topics: new Set(topicsAt.flat()) };
}
