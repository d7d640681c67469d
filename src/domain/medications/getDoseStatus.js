import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';

// Covers the oncoming nurse's first medication round.
const DUE_SOON_HOURS = 4;
// "q6h and PRN" also has scheduled doses.
const AS_NEEDED_PATTERN =
  /(?<!(?:and|plus|[+&]) ?)\b(?:prn|p\.r\.n|(?:as|when|if) (?:needed|required))\b/i;
const SINGLE_DOSE_PATTERN = /^(once( only)?|stat|now|x ?1)$/i;

export function isAsNeeded({ frequency }) {
  return AS_NEEDED_PATTERN.test(frequency);
}

/** True when an active medication has a due time that no recorded dose covers. */
export function hasOutstandingDose({ status, lastGivenAt, nextDueAt }) {
  if (status !== 'active' || !nextDueAt) return false;
  return !lastGivenAt || isBefore(lastGivenAt, nextDueAt);
}

/**
 * Returns the status of the next dose: 'overdue', 'dueSoon', 'asNeeded' (a PRN dose, which is never
 * overdue), or null when no dose is outstanding within DUE_SOON_HOURS of `now`.
 */
export function getDoseStatus(medication, now) {
  const { nextDueAt } = medication;
  if (!hasOutstandingDose(medication)) return null;
  if (isAfter(nextDueAt, addHours(now, DUE_SOON_HOURS))) return null;
  if (isAsNeeded(medication)) return 'asNeeded';
  return isBefore(nextDueAt, now) ? 'overdue' : 'dueSoon';
}

/** True for an active medication that has another scheduled dose but no time for it. */
export function lacksDueTime(medication) {
  const { status, frequency, lastGivenAt } = medication;
  const isFinished = Boolean(lastGivenAt) && SINGLE_DOSE_PATTERN.test(frequency.trim());
  return (
    status === 'active' && !isAsNeeded(medication) && !isFinished && !hasOutstandingDose(medication)
  );
}
