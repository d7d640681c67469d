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

/** True when a dose at `now` is so close to the last one that it may be a duplicate entry. */
export function isRecentlyGiven({ frequency, lastGivenAt }, now) {
  if (!lastGivenAt) return false;
  const intervalMinutes = parseDoseInterval(frequency);
  const minGapMinutes =
    intervalMinutes === null ? MIN_UNSCHEDULED_GAP_MINUTES : intervalMinutes * MIN_GAP_RATIO;
  return differenceInMinutes(now, lastGivenAt) < minGapMinutes;
}
