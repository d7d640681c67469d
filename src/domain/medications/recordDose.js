import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { parseDoseInterval } from './parseDoseInterval.js';

// Two doses are too close when less than this fraction of their interval separates them.
const MIN_GAP_RATIO = 0.5;
const MIN_UNSCHEDULED_GAP_MINUTES = 30;

function calculateNextDueAt({ frequency, nextDueAt }, givenAt) {
  const intervalMinutes = parseDoseInterval(frequency);
  if (intervalMinutes === null) return null;
  const scheduledAt = addMinutes(nextDueAt ?? givenAt, intervalMinutes);
  const isTooSoon = differenceInMinutes(scheduledAt, givenAt) < intervalMinutes * MIN_GAP_RATIO;
  return (isTooSoon ? addMinutes(givenAt, intervalMinutes) : scheduledAt).toISOString();
}

/**
 * Returns `medication` after a dose at the Date `givenAt`. A fixed interval counts from the due
 * time, or from `givenAt` when none is set or the dose is over half an interval late. Any other
 * frequency clears `nextDueAt`.
 */
export function recordDose(medication, givenAt) {
  return {
    ...medication,
    lastGivenAt: givenAt.toISOString(),
    nextDueAt: calculateNextDueAt(medication, givenAt),
  };
}

/** A dose before this time may be a duplicate of the last one. Undefined when none was given. */
export function getEarliestNextDoseTime({ frequency, lastGivenAt }) {
  if (!lastGivenAt) return undefined;
  const intervalMinutes = parseDoseInterval(frequency);
  const minGapMinutes =
    intervalMinutes === null ? MIN_UNSCHEDULED_GAP_MINUTES : intervalMinutes * MIN_GAP_RATIO;
  return addMinutes(lastGivenAt, minGapMinutes);
}

export function isRecentlyGiven(medication, now) {
  return Boolean(medication.lastGivenAt) && now < getEarliestNextDoseTime(medication);
}

/** True when a dose at `now` is so far before its due time that recording it skips that dose. */
export function isEarlyDose({ frequency, nextDueAt }, now) {
  const intervalMinutes = parseDoseInterval(frequency);
  if (intervalMinutes === null || !nextDueAt) return false;
  return differenceInMinutes(nextDueAt, now) > intervalMinutes * MIN_GAP_RATIO;
}
