import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { parseISO } from 'date-fns/parseISO';

const DAY_LABELS_BY_OFFSET = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// parseISO reads a date-only string as local midnight; the faster `new Date` would read it as UTC.
function parseTime(time) {
  if (typeof time !== 'string') return time;
  return time.endsWith('Z') ? new Date(time) : parseISO(time);
}

function getDayOffset(time, now) {
  return differenceInCalendarDays(parseTime(time), now);
}

/** Returns the local 24-hour time: "06:40". */
export function formatClockTime(time) {
  return lightFormat(parseTime(time), 'HH:mm');
}

/** Returns the local date: "Jan 5". */
export function formatCalendarDate(time) {
  return format(parseTime(time), 'MMM d');
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Jan 5". */
function formatDayLabel(time, now) {
  return DAY_LABELS_BY_OFFSET[getDayOffset(time, now)] ?? formatCalendarDate(time);
}

/** Returns the day label and the clock time: "Today 19:00". */
export function formatDayAndTime(time, now) {
  return `${formatDayLabel(time, now)} ${formatClockTime(time)}`;
}

/** Returns a time for use inside a sentence: "06:40" (today), "yesterday 23:50", "Jan 5 19:00". */
export function formatEventTime(time, now) {
  const date = parseTime(time);
  const dayOffset = getDayOffset(date, now);
  if (dayOffset === 0) return formatClockTime(date);
  const dayLabel = DAY_LABELS_BY_OFFSET[dayOffset]?.toLowerCase() ?? formatCalendarDate(date);
  return `${dayLabel} ${formatClockTime(date)}`;
}

/** Returns "11 h 40 min", "2 h" or "20 min". A negative `durationMs` reads "0 min". */
export function formatDuration(durationMs) {
  const totalMinutes = millisecondsToMinutes(Math.max(durationMs, 0));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
