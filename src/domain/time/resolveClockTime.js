import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { closestTo } from 'date-fns/closestTo';
import { max } from 'date-fns/max';

import { formatClockTime } from './formatTime.js';
import { truncateToMinute } from './truncateToMinute.js';

const DAY_OFFSETS = [-1, 0, 1];

const DIRECTION_PREDICATES = {
  past: (occurrence, currentMinute) => occurrence <= currentMinute,
  future: (occurrence, currentMinute) => occurrence >= currentMinute,
  nearest: () => true,
};

// When clocks go back, a clock time occurs twice and the Date constructor returns only the first.
function listOccurrences(firstOccurrence) {
  const offsetChangeMinutes =
    addDays(firstOccurrence, 1).getTimezoneOffset() - firstOccurrence.getTimezoneOffset();
  const shiftedTime = addMinutes(firstOccurrence, offsetChangeMinutes);
  const isRepeated =
    offsetChangeMinutes > 0 && formatClockTime(shiftedTime) === formatClockTime(firstOccurrence);
  return isRepeated ? [firstOccurrence, shiftedTime] : [firstOccurrence];
}

/**
 * Returns the occurrence of a local clock time that is closest to `now` in `direction`: 'past',
 * 'future' or 'nearest'. The current minute counts in every direction. A time that a clock change
 * skips moves forward with the clocks (02:30 becomes 03:30).
 */
export function resolveClockTime({ hours, minutes }, now, direction) {
  const currentMinute = truncateToMinute(now);
  const isInDirection = DIRECTION_PREDICATES[direction];
  const occurrences = DAY_OFFSETS.flatMap((dayOffset) =>
    listOccurrences(
      new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hours, minutes),
    ),
  );
  const candidates = occurrences.filter((occurrence) => isInDirection(occurrence, currentMinute));
  return closestTo(currentMinute, candidates);
}

// "0400" entered at 03:45 is not yesterday, and a due time of 06:00 entered at 06:40 is overdue.
const TOLERANCE_MINUTES = { past: 60, future: -180, nearest: 0 };

/**
 * Resolves a clock time that a nurse entered. A time slightly on the wrong side of `now` stays
 * there, so the caller must check the result if it has to be in the past. A `future` time is
 * never before `earliestTime`.
 */
export function resolveEnteredTime(clockTime, now, direction, earliestTime = 0) {
  const referenceTime = max([addMinutes(now, TOLERANCE_MINUTES[direction]), earliestTime]);
  return resolveClockTime(clockTime, referenceTime, direction);
}
