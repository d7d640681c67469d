import sortBy from 'lodash/sortBy.js';

const PADDED_NUMBER_LENGTH = 20;

// Zero-padding each number makes string order equal natural order: 2, 4A, 10.
function buildBedSortKey(bed) {
  return bed
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'))
    .replace(/\s/g, '');
}

/** Sorts `{ patient, urgentCount }` summaries: any urgent finding first, then by bed. */
export function sortPatients(summaries) {
  return sortBy(summaries, [
    ({ urgentCount }) => (urgentCount > 0 ? 0 : 1),
    ({ patient }) => buildBedSortKey(patient.bed),
  ]);
}
