import { addRecordFacts } from './addRecordFacts.js';
import { insertCheckMarks, removeCheckMarks } from './checkMarks.js';
import { createClaimMatcher } from './claims/matchClaims.js';
import { convertToPlainText } from './convertToPlainText.js';
import { SECTION_KEYS } from './sections.js';

const URGENT_PREFIX_PATTERN = /^(?:[^\w\n]{0,8}urgent *: *)+/gim;

// Only the phone writes urgent lines and check marks, so a model's own are removed.
function normalizeModelText(text) {
  return removeCheckMarks(convertToPlainText(text)).trim().replace(URGENT_PREFIX_PATTERN, '');
}

/**
 * Returns the sections to save for a model's reply, with a check mark after each unsupported claim.
 * No critical fact depends on the model.
 */
export function composeAiReport(modelSections, patientRecord, options) {
  const matchClaims = createClaimMatcher(patientRecord, options);
  const markedSections = SECTION_KEYS.map((key) => {
    const text = normalizeModelText(modelSections[key]);
    const unsupportedClaims = matchClaims(text).filter(({ source }) => source === null);
    return [key, insertCheckMarks(text, unsupportedClaims)];
  });
  return addRecordFacts(Object.fromEntries(markedSections), patientRecord, options);
}
