import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const systemClock = { now: () => new Date() };

/** Returns the calendar date of `instant` in the IANA `timeZone`, as YYYY-MM-DD. */
export function formatLocalDate(instant, timeZone) {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}
