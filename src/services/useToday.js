import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToDate(listener) {
  let midnightTimer;

  function checkDate() {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(checkDate, startOfTomorrow() - Date.now());
    listener();
  }

  checkDate();
  // Timers are paused in the background, where the time zone can also change.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

/** Returns the start of the current day in milliseconds, and renders again when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToDate, () => startOfToday().getTime());
}
