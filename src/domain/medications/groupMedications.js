import sortBy from 'lodash/sortBy.js';

import { hasOutstandingDose } from './getDoseStatus.js';

// In display order.
export const MEDICATION_STATUSES = ['active', 'held', 'stopped'];

function getDueTimestamp(medication) {
  return hasOutstandingDose(medication) ? Date.parse(medication.nextDueAt) : Infinity;
}

/** Returns the non-empty `{ status, medications }` groups: soonest due first, then by name. */
export function groupMedications(medications) {
  const sortedMedications = sortBy(medications, [
    getDueTimestamp,
    ({ name }) => name.toLowerCase(),
  ]);
  return MEDICATION_STATUSES.map((status) => ({
    status,
    medications: sortedMedications.filter((medication) => medication.status === status),
  })).filter((group) => group.medications.length > 0);
}
