import { minutesInHour } from 'date-fns/constants';

/** Returns the minutes since midnight of a clock time. */
export function getMinuteOfDay({ hours, minutes }) {
  return hours * minutesInHour + minutes;
}

/** Returns the minutes since local midnight of the datetime `time`. */
export function getLocalMinuteOfDay(time) {
  const date = new Date(time);
  return getMinuteOfDay({ hours: date.getHours(), minutes: date.getMinutes() });
}
