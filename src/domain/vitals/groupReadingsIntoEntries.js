import { min } from 'date-fns/min';

import { resolveEnteredTime } from '../time/resolveClockTime.js';
import { sortOldestFirst } from '../time/sortByTime.js';
import { buildVitalValues } from './vitalEntries.js';

// "0400 obs" charted at 03:45 are recorded at 03:45, since vitals are never in the future.
function resolveReadingTime(clockTime, noteTime) {
  return min([resolveEnteredTime(clockTime, noteTime, 'past'), noteTime]);
}

/**
 * Returns VitalEntries without `id`, `patientId` and `noteId`, oldest first. Each measure's
 * `readings` must be in the order taken. One without a `clockTime` takes the time of the next
 * reading of its measure, or else `noteTime`, so it never displaces a later one.
 */
export function groupReadingsIntoEntries(readings, noteTime) {
  const nextTimesByMeasure = {};
  const groupsNewestFirst = [];
  for (const reading of [...readings].reverse()) {
    const { measure, clockTime } = reading;
    const time = clockTime
      ? resolveReadingTime(clockTime, new Date(noteTime))
      : (nextTimesByMeasure[measure] ?? new Date(noteTime));
    nextTimesByMeasure[measure] = time;

    const recordedAt = time.toISOString();
    const group = groupsNewestFirst.find(
      (candidate) => candidate.recordedAt === recordedAt && !candidate.readingsByMeasure[measure],
    );
    if (group) group.readingsByMeasure[measure] = reading;
    else groupsNewestFirst.push({ recordedAt, readingsByMeasure: { [measure]: reading } });
  }
  return sortOldestFirst(groupsNewestFirst.reverse(), 'recordedAt').map((group) => ({
    recordedAt: group.recordedAt,
    ...buildVitalValues(Object.values(group.readingsByMeasure).reverse()),
  }));
}
