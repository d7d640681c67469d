import { isClauseSeparator, isSentenceSeparator } from '../../text/clauses.js';
import { indexSpans } from '../../text/spans.js';
import { matchQuantityUnit } from '../../text/units.js';
import { createWordSet } from '../../text/vocabulary.js';
import { findSubjects } from './subjects.js';

const TITLES = createWordSet('dr doctor mr mrs');
const SEGMENT_SEPARATORS = createWordSet('and after before');

// Maps each token index to the `{ start, end }` span that holds it. A separator starts a span.
function indexSeparatedSpans(tokens, isSeparator) {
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
  const token = tokens[start];
  if (token.text.length !== 1) return false;
  const previous = tokens[start - 1];
  const followsInitial =
    previous?.text === '.' &&
    previous.endIndex === token.startIndex &&
    /^[a-z]$/.test(tokens[start - 2]?.text);
  return followsInitial || TITLES.has(previous?.text);
}

/**
 * Extends `noteAnnotation` with arrays that map a token index to its subject (or null), segment,
 * sentence and line. A segment is the part of a clause between conjunctions.
 */
export function extendAnnotation(noteAnnotation, extraDrugNames) {
  const { tokens, labels, quantities } = noteAnnotation;
  const subjects = findSubjects(tokens, extraDrugNames).filter(
    (subject) => !isInitial(tokens, subject),
  );
  return {
    subjectAt: indexSpans(tokens, subjects),
    segmentAt: indexSeparatedSpans(tokens, isSegmentSeparator),
    sentenceAt: indexSeparatedSpans(tokens, isSentenceSeparator),
    lineAt: indexSeparatedSpans(tokens, (token) => token.text === '\n'),
    ...noteAnnotation,
    labels: labels.filter((label) => !isInitial(tokens, label)),
    quantities: quantities.map((quantity) => markHyphenatedUnit(tokens, quantity)),
  };
}
