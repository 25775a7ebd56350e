import { lightFormat } from 'date-fns/lightFormat';
import { useToday } from '../../../services/useToday.js';

/** Returns the phone's calendar date as YYYY-MM-DD, and renders again when it changes. */
export function useTodayDate() {
  return lightFormat(useToday(), 'yyyy-MM-dd');
}
