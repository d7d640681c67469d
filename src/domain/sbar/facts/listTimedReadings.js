import { sortOldestFirst } from '../../time/sortByTime.js';
import { getEntryReadings } from '../../vitals/vitalEntries.js';

/** Returns every reading of `vitals` with its entry's `recordedAt`, oldest first. */
export function listTimedReadings(vitals) {
  return sortOldestFirst(vitals, 'recordedAt').flatMap((entry) =>
    getEntryReadings(entry).map((reading) => ({ ...reading, recordedAt: entry.recordedAt })),
  );
}
