import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { subscribeToAppState } from './deviceStatus.js';

function subscribeToDate(listener) {
  let midnightTimer;

  function checkDate() {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(checkDate, startOfTomorrow() - Date.now());
    listener();
  }

  checkDate();
  // Timers are paused in the background, where the time zone can also change.
  const unsubscribe = subscribeToAppState(checkDate);
  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}

/** Returns the start of the current day in milliseconds, and renders again when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToDate, () => startOfToday().getTime());
}
