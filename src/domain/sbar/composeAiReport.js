import { addRecordFacts } from './addRecordFacts.js';
import { buildOfflineNarrative } from './buildOfflineReport.js';
import { insertCheckMarks, removeCheckMarks } from './checkMarks.js';
import { createClaimMatcher } from './claims/matchClaims.js';
import { convertToPlainText } from './convertToPlainText.js';
import { createNoteAnnotator } from './createNoteAnnotator.js';
import { listReportEntries } from './facts/listReportEntries.js';
import { SECTION_KEYS } from './sections.js';

// "URGENT: " at the start of a line, after any symbols: "!! Urgent: ".
const URGENT_PREFIX_PATTERN = /^(?:[^\w\n]{0,8}urgent *: *)+/gim;
const MIN_DISTINCT_WORD_COUNT = 20;

// Only the phone writes urgent lines and check marks, so a model's own are removed.
function normalizeModelText(text) {
  return removeCheckMarks(convertToPlainText(text)).trim().replace(URGENT_PREFIX_PATTERN, '');
}

// True for a short reply that cites no number, time or event from the shift's entries.
function isUninformative(checkedSections) {
  const citesShift = checkedSections
    .flatMap(({ claims }) => claims)
    .some(({ source }) => source !== null && source.kind !== 'patient');
  const words = checkedSections.flatMap(({ text }) => text.toLowerCase().match(/[a-z]+/g) ?? []);
  return !citesShift && new Set(words).size < MIN_DISTINCT_WORD_COUNT;
}

/**
 * Returns the sections to save for a model's reply, with a check mark after each unsupported claim.
 * No critical fact depends on the model, and the offline narrative follows an uninformative reply.
 */
export function composeAiReport(modelSections, patientRecord, options) {
  const getNoteAnnotation = createNoteAnnotator();
  const entries = listReportEntries(patientRecord, getNoteAnnotation);
  const matchClaims = createClaimMatcher(patientRecord, options, getNoteAnnotation);
  const checkedSections = SECTION_KEYS.map((key) => {
    const text = normalizeModelText(modelSections[key]);
    return { key, text, claims: matchClaims(text) };
  });
  const offlineNarrative = isUninformative(checkedSections)
    ? buildOfflineNarrative(patientRecord, entries, options)
    : null;
  const sectionPairs = checkedSections.map(({ key, text, claims }) => {
    const unsupportedClaims = claims.filter(({ source }) => source === null);
    const markedText = insertCheckMarks(text, unsupportedClaims);
    return [key, offlineNarrative ? `${markedText}\n${offlineNarrative[key]}` : markedText];
  });
  return addRecordFacts(Object.fromEntries(sectionPairs), patientRecord, entries, options);
}
