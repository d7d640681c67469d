import { getHours } from 'date-fns/getHours';

import { formatCalendarDate } from '../time/formatTime.js';

// Each boundary is an hour before the earliest usual start (06:00, 18:00), as nurses arrive early.
const DAY_START_HOUR = 5;
const NIGHT_START_HOUR = 17;

export function isNightShift(startedAt) {
  const startHour = getHours(startedAt);
  return startHour >= NIGHT_START_HOUR || startHour < DAY_START_HOUR;
}

export function buildDefaultShiftLabel(startedAt) {
  return `${formatCalendarDate(startedAt)} ${isNightShift(startedAt) ? 'Night' : 'Day'}`;
}
