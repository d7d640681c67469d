import { createClaimMatcher } from './claims/matchClaims.js';

/** Returns `{ startIndex, endIndex }` for each claim in `text` that the record does not support. */
export function findUnsupportedClaims(text, patientRecord, options) {
  const matchClaims = createClaimMatcher(patientRecord, options);
  return matchClaims(text)
    .filter(({ source }) => source === null)
    .map(({ startIndex, endIndex }) => ({ startIndex, endIndex }));
}
