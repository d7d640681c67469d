import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { truncateToMinute } from '../domain/time/truncateToMinute.js';

function getMinuteTimestamp() {
  return truncateToMinute(new Date()).getTime();
}

function subscribeToMinutes(onChange) {
  let timeoutId;
  function notifyAndReschedule() {
    clearTimeout(timeoutId);
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timeoutId = setTimeout(notifyAndReschedule, delayMs);
    onChange();
  }
  notifyAndReschedule();
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** The start of the current minute, as the same Date until the minute changes. */
export function useNow() {
  const timestamp = useSyncExternalStore(subscribeToMinutes, getMinuteTimestamp);
  return useMemo(() => new Date(timestamp), [timestamp]);
}
