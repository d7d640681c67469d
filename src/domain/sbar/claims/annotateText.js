import once from 'lodash/once.js';
import range from 'lodash/range.js';

import { isClauseSeparator, isSentenceSeparator } from '../../text/clauses.js';
import { resolveContexts } from '../../text/context.js';
import { matchQuantityUnit } from '../../text/units.js';
import { createWordSet } from '../../text/vocabulary.js';
import { annotateNote } from '../../vitals/parser/annotateNote.js';
import { hasWord, isConnector } from '../../vitals/parser/connectors.js';
import { findSubjects } from './subjects.js';

const CHARTING_WORDS = createWordSet(`given gave give received administered dose doses due next
  scheduled started yesterday tomorrow since until iv po sq sc im subcut subcutaneous subcutaneously
  prn needed every q x urgent but will should peak peaked lowest highest nadir most recent recently`);
const ORDER_WORDS = createWordSet(`if unless should call notify page escalate report hold keep
  maintain titrate goal goals target aim parameter parameters threshold`);
const TITLES = createWordSet('dr doctor mr mrs');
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

// "44-year-old" is no vital sign, whichever label precedes it.
function markHyphenatedUnit(tokens, quantity) {
  const { unit, end } = quantity;
  const isHyphenated =
    tokens[end]?.text === '-' && tokens[end].startIndex === tokens[end - 1].endIndex;
  return !unit && isHyphenated && matchQuantityUnit(tokens, end + 1)
    ? { ...quantity, unit: 'other' }
    : quantity;
}

// The "P" of "J.P." is not a pulse, and the "K" of "Dr K" is not potassium.
function isInitial(tokens, { start }) {
  const [previous, token] = [tokens[start - 1], tokens[start]];
  const followsInitial =
    previous?.text === '.' &&
    previous.endIndex === token.startIndex &&
    /^[a-z]$/.test(tokens[start - 2]?.text);
  return token.text.length === 1 && (followsInitial || TITLES.has(previous?.text));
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
    if (!isInitial(tokens, subject)) subjectAt.fill(subject, subject.start, subject.end);
  }
  return {
    ...note,
    labels: note.labels.filter((label) => !isInitial(tokens, label)),
    quantities: note.quantities.map((quantity) => markHyphenatedUnit(tokens, quantity)),
    subjectAt,
    segmentAt: indexSpans(tokens, isSegmentSeparator),
    sentenceAt: indexSpans(tokens, isSentenceSeparator),
    lineAt: indexSpans(tokens, (token) => token.text === '\n'),
    getContexts: once(() => resolveContexts(tokens, note.clockTimes)),
  };
}

// Bounds the work for each claim in dictation that has no punctuation.
const MAX_CONTEXT_LENGTH = 30;

function getNearbyBounds({ start, end }, index) {
  return [Math.max(start, index - MAX_CONTEXT_LENGTH), Math.min(end, index + MAX_CONTEXT_LENGTH)];
}

/** Returns the token indices of `span` that are near `index`. */
export function listNearbyIndices(span, index) {
  return range(...getNearbyBounds(span, index), 1);
}

export function hasNearbyWord({ tokens }, span, index, words) {
  return hasWord(tokens.slice(...getNearbyBounds(span, index)), words);
}

/** Returns whether `span` gives a goal, a condition or a call parameter near `index`. */
export function hasOrderWord(annotation, span, index) {
  return hasNearbyWord(annotation, span, index, ORDER_WORDS);
}

/** Returns whether the token is a word other than a connector, a unit or a vital's label. */
export function isContentWord({ tokens, labelAt, subjectAt, isQualifier }, index) {
  const token = tokens[index];
  if (token?.kind !== 'word' || isConnector(token) || CHARTING_WORDS.has(token.text)) return false;
  if (subjectAt[index]) return true;
  const isUnit = ['amount', 'duration'].includes(matchQuantityUnit(tokens, index)?.tag);
  const isAnnotated = labelAt[index] || isQualifier[index] || isUnit;
  return token.text.length > 1 && !isAnnotated;
}
