import { millisecondsInDay } from 'date-fns/constants';

/** The shifts that ended more than `retentionDays` ago. A null `retentionDays` keeps them all. */
export function listExpiredShifts(pastShifts, retentionDays, now) {
  if (!retentionDays) return [];
  return pastShifts.filter(
    ({ endedAt }) => now - new Date(endedAt) > retentionDays * millisecondsInDay,
  );
}
