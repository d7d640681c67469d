import { millisecondsInMinute } from 'date-fns/constants';

/** date-fns `startOfMinute` is an hour early in the hour that repeats when clocks go back. */
export function truncateToMinute(time) {
  const timestamp = new Date(time).getTime();
  return new Date(timestamp - (timestamp % millisecondsInMinute));
}
