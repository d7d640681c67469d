import { detectUrgentFindings } from '../../urgency/detectUrgentFindings.js';
import { isCriticalReading } from '../../vitals/measures.js';

const MAX_QUOTE_LENGTH = 400;
const OMISSION_MARK = '[...] ';

// Both patterns have zero width, so the segments add up to the text.
const SENTENCE_START_PATTERN = /(?<=[.!?] |\n)(?<!\b(?:dr|mr|mrs|ms)\. )(?!\n)/i;
// Dictation may have no punctuation. A cut before a subject keeps "no" or "if" with what follows.
const CLAUSE_START_PATTERN =
  /(?<= )(?<!\b(?:if|when|unless|until|whether|that|case|think|denies|the) )(?=(?:he|she|they|we|(?:the )?patient|pt|but)\b)/i;

function splitSegments(text) {
  let endIndex = 0;
  return text
    .split(SENTENCE_START_PATTERN)
    .flatMap((sentence) =>
      sentence.length > MAX_QUOTE_LENGTH ? sentence.split(CLAUSE_START_PATTERN) : sentence,
    )
    .map((segmentText) => {
      const startIndex = endIndex;
      endIndex += segmentText.length;
      return { text: segmentText, startIndex, endIndex };
    });
}

function isOverlapping(first, second) {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

/**
 * Returns the sentences that overlap `ranges`, each with one sentence on either side.
 * Returns all of `text` when `ranges` is empty.
 */
function excerptText(text, ranges) {
  if (ranges.length === 0) return text;
  const segments = splitSegments(text);
  const matches = segments.map((segment) => ranges.some((range) => isOverlapping(segment, range)));
  const parts = segments.map((segment, index) =>
    matches[index - 1] || matches[index] || matches[index + 1] ? segment.text : OMISSION_MARK,
  );
  return parts
    .filter((part, index) => part !== OMISSION_MARK || parts[index - 1] !== OMISSION_MARK)
    .join('');
}

/** Returns the part of the entry's text that its urgent line quotes. */
export function getUrgentQuote({ text, parsedReadings, rejectedReadings, isUrgentNote }) {
  if (text.length <= MAX_QUOTE_LENGTH) return text;
  const findings = [
    ...detectUrgentFindings(text),
    ...rejectedReadings.filter(({ isCritical }) => isCritical),
  ];
  // Any sentence may be the reason that the nurse marked a note urgent.
  if (isUrgentNote && findings.length === 0) return text;
  return excerptText(text, [...findings, ...parsedReadings.filter(isCriticalReading)]);
}
