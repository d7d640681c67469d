import once from 'lodash/once.js';
import range from 'lodash/range.js';

import { isClauseSeparator, isSentenceSeparator } from '../../text/clauses.js';
import { resolveContexts } from '../../text/context.js';
import { matchQuantityUnit } from '../../text/units.js';
import { createWordSet } from '../../text/vocabulary.js';
import { annotateNote } from '../../vitals/parser/annotateNote.js';
import { isConnector } from '../../vitals/parser/connectors.js';
import { findSubjects } from './subjects.js';

const CHARTING_WORDS = createWordSet(`given gave give received administered dose doses due next
  scheduled started yesterday tomorrow since until iv po sq sc im subcut subcutaneous subcutaneously
  prn needed every q x urgent but will should peak peaked lowest highest nadir`);
const SEGMENT_SEPARATORS = createWordSet('and after before');

// Maps each token index to the `{ start, end }` span that holds it.
function indexSpans(tokens, isSeparator) {
  let span = { start: 0, end: 0 };
  return tokens.map((token, index) => {
    if (isSeparator(token)) span = { start: index, end: index };
    span.end = index + 1;
    return span;
  });
}

function isSegmentSeparator(token) {
  return isClauseSeparator(token) || SEGMENT_SEPARATORS.has(token.text);
}

/**
 * Extends `annotateNote` with arrays that map a token index to its subject (or null), segment,
 * sentence and line. A segment is the part of a clause between conjunctions.
 */
export function annotateText(text, extraDrugNames) {
  const note = annotateNote(text);
  const { tokens } = note;
  const subjectAt = Array(tokens.length).fill(null);
  for (const subject of findSubjects(tokens, extraDrugNames)) {
    subjectAt.fill(subject, subject.start, subject.end);
  }
  return {
    ...note,
    subjectAt,
    segmentAt: indexSpans(tokens, isSegmentSeparator),
    sentenceAt: indexSpans(tokens, isSentenceSeparator),
    lineAt: indexSpans(tokens, (token) => token.text === '\n'),
    getContexts: once(() => resolveContexts(tokens, note.clockTimes)),
  };
}

// Bounds the work for each claim in dictation that has no punctuation.
const MAX_CONTEXT_LENGTH = 30;

/** Returns the token indices of `span` that are near `index`. */
export function listNearbyIndices(span, index) {
  return range(
    Math.max(span.start, index - MAX_CONTEXT_LENGTH),
    Math.min(span.end, index + MAX_CONTEXT_LENGTH),
    1,
  );
}

export function hasNearbyWord({ tokens }, span, index, words) {
  return listNearbyIndices(span, index).some((nearbyIndex) => words.has(tokens[nearbyIndex].text));
}

/** Returns whether the token is a word other than a connector, a unit or a vital's label. */
export function isContentWord({ tokens, labelAt, subjectAt, isQualifier }, index) {
  const token = tokens[index];
  if (token?.kind !== 'word' || isConnector(token) || CHARTING_WORDS.has(token.text)) return false;
  if (subjectAt[index]) return true;
  const isAnnotated = labelAt[index] || isQualifier[index] || matchQuantityUnit(tokens, index);
  return token.text.length > 1 && !isAnnotated;
}
