import { min } from 'date-fns/min';

import { resolveEnteredTime } from '../time/resolveClockTime.js';
import { sortOldestFirst } from '../time/sortByTime.js';
import { buildVitalValues } from './vitalEntries.js';

// "0400 obs" charted at 03:45 are recorded at 03:45, since vitals are never in the future.
function resolveReadingTime(clockTime, noteTime) {
  return min([resolveEnteredTime(clockTime, noteTime, 'past'), noteTime]);
}

/**
 * Returns the readings that are not `isExcluded`, each with its `recordedAt`. Each measure's
 * `readings` must be in the order taken. One without a `clockTime` takes the time of the next
 * reading of its measure, or else `noteTime`, so it never displaces a later one.
 */
export function resolveReadingTimes(readings, noteTime) {
  const nextTimesByMeasure = {};
  const timedReadings = [...readings].reverse().map((reading) => {
    const { measure, clockTime } = reading;
    nextTimesByMeasure[measure] = clockTime
      ? resolveReadingTime(clockTime, new Date(noteTime))
      : (nextTimesByMeasure[measure] ?? new Date(noteTime));
    return { ...reading, recordedAt: nextTimesByMeasure[measure].toISOString() };
  });
  return timedReadings.reverse().filter(({ isExcluded }) => !isExcluded);
}

/** Returns VitalEntries without `id`, `patientId` and `noteId`, oldest first. */
export function groupReadingsIntoEntries(readings, noteTime) {
  const groupsNewestFirst = [];
  for (const reading of resolveReadingTimes(readings, noteTime).reverse()) {
    const { measure, recordedAt } = reading;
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
