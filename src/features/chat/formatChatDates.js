import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { uses24HourClock } from 'react-native-localize';
import { i18n } from '../../i18n/i18n.js';

const DAYS_IN_WEEK = 7;

function formatDate(time, options) {
  return new Date(time).toLocaleDateString(i18n.language, options);
}

// `nameLength` is 'long' or 'short', for the names of weekdays and months.
function formatPastDay(time, now, nameLength) {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 1) {
    return i18n.t('chat.yesterday');
  }
  if (dayCount < DAYS_IN_WEEK) {
    return formatDate(time, { weekday: nameLength });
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

export function formatClockTime(time) {
  const hourOptions = uses24HourClock()
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  return new Date(time).toLocaleTimeString(i18n.language, { ...hourOptions, minute: '2-digit' });
}

export function formatFullDate(time) {
  return formatDate(time, { day: 'numeric', month: 'long', year: 'numeric' });
}

export function formatDaySeparator(time, now = Date.now()) {
  return isTodayOrLater(time, now) ? i18n.t('chat.today') : formatPastDay(time, now, 'long');
}

/** Formats the time of a chat's last message for the Chats list. */
export function formatPreviewTime(time, now = Date.now()) {
  return isTodayOrLater(time, now) ? formatClockTime(time) : formatPastDay(time, now, 'short');
}
