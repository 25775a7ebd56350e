import { startOfToday } from 'date-fns/startOfToday';
import { useIsForeground } from '../../../services/deviceStatus.js';

/** Returns the start of the current day, so that memoised rows render again when the date changes. */
export function useToday() {
  // Renders again on each return to the app.
  useIsForeground();
  return startOfToday().getTime();
}
