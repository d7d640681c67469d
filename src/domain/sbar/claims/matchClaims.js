import sortBy from 'lodash/sortBy.js';

import { annotateNote } from '../../vitals/parser/annotateNote.js';
import { createNoteAnnotator } from '../createNoteAnnotator.js';
import { findEventFact, isCheckableEvent } from './eventClaims.js';
import { extractClaims } from './extractClaims.js';
import { indexRecord } from './indexRecord.js';
import { findNumberFact } from './numberClaims.js';
import { findTimeFact } from './timeClaims.js';
import { findVitalFact, isCriticalClaim } from './vitalClaims.js';

const EXCERPT_MARGIN = 40;
const FACT_FINDERS = {
  vital: findVitalFact,
  time: findTimeFact,
  number: findNumberFact,
  event: findEventFact,
  term: (claim, { facts }) => facts.term.find(({ key }) => key === claim.key),
};

function buildSource({ entry: { kind, time, text }, startIndex, endIndex }) {
  const start = text.lastIndexOf(' ', startIndex - EXCERPT_MARGIN) + 1;
  const spaceIndex = text.indexOf(' ', endIndex + EXCERPT_MARGIN);
  const excerpt = spaceIndex < 0 ? text.slice(start) : `${text.slice(start, spaceIndex)}…`;
  return { kind, time, text: `${start > 0 ? '…' : ''}${excerpt.replace(/\s+/g, ' ')}` };
}

function matchClaim(claim, recordIndex) {
  if (claim.type === 'event' && !isCheckableEvent(claim, recordIndex)) return [];
  if (claim.isIdiom) return [];
  const fact = FACT_FINDERS[claim.type](claim, recordIndex);
  return {
    startIndex: claim.startIndex,
    endIndex: claim.endIndex,
    isCritical: isCriticalClaim(claim) && !fact?.isThreshold,
    source: fact ? buildSource(fact) : null,
  };
}

// Two claims with the same range need only one source. Of other overlapping matches, an
// unsupported one is kept before a supported one, and then the shorter one.
function selectMatch(first, second) {
  const getLength = ({ startIndex, endIndex }) => endIndex - startIndex;
  const isSameRange = first.startIndex === second.startIndex && first.endIndex === second.endIndex;
  if (isSameRange) return first.source ? first : second;
  return sortBy([first, second], [({ source }) => source !== null, getLength])[0];
}

function removeOverlaps(matches) {
  const result = [];
  for (const match of sortBy(matches, ['startIndex', 'endIndex'])) {
    const isOverlap = match.startIndex < result.at(-1)?.endIndex;
    result.push(isOverlap ? selectMatch(result.pop(), match) : match);
  }
  return result;
}

/**
 * Indexes the record and returns `matchClaims(text)`, which lists the claims in `text` as sorted,
 * non-overlapping `{ startIndex, endIndex, isCritical, source }`. `source` is null for an
 * unsupported claim, or else `{ kind, time, text }` with an excerpt of the supporting entry.
 * `isCritical` is true for a vital past its threshold.
 */
export function createClaimMatcher(
  patientRecord,
  options,
  getNoteAnnotation = createNoteAnnotator(),
) {
  const recordIndex = indexRecord(patientRecord, options, getNoteAnnotation);
  const { extraDrugNames } = recordIndex;
  return function matchClaims(text) {
    const { claims } = extractClaims(annotateNote(text), { extraDrugNames });
    return removeOverlaps(claims.flatMap((claim) => matchClaim(claim, recordIndex)));
  };
}
