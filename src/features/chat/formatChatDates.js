import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { uses24HourClock } from 'react-native-localize';
import { formatDate, i18n } from '../../i18n/i18n.js';

const DAYS_IN_WEEK = 7;

// `nameLength` is 'long' or 'short', for the names of weekdays and months.
function formatPastDay(time, now, nameLength) {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 1) {
    return i18n.t('chat.yesterday');
  }
  if (dayCount < DAYS_IN_WEEK) {
    const weekday = formatDate(time, { weekday: nameLength });
    return weekday[0].toUpperCase() + weekday.slice(1);
  }
  const dayAndMonth = { day: 'numeric', month: nameLength };
  return formatDate(
    time,
    isSameYear(time, now) ? dayAndMonth : { ...dayAndMonth, year: 'numeric' },
  );
}

// The server's time can be a day ahead of a phone whose clock is slow.
function isTodayOrLater(time, now) {
  return differenceInCalendarDays(now, time) <= 0;
}

// It runs for every bubble, and Hermes builds a platform formatter for each toLocaleTimeString.
export function formatClockTime(time) {
  return lightFormat(time, uses24HourClock() ? 'HH:mm' : 'h:mm a');
}

export function formatDaySeparator(time, now = Date.now()) {
  return isTodayOrLater(time, now) ? i18n.t('chat.today') : formatPastDay(time, now, 'long');
}

/** Formats the time of a chat's last message for the Chats list. */
export function formatPreviewTime(time, now = Date.now()) {
  return isTodayOrLater(time, now) ? formatClockTime(time) : formatPastDay(time, now, 'short');
}
