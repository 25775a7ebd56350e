import { lightFormat } from 'date-fns/lightFormat';
import { formatDate } from '../../i18n/i18n.js';

/** The boxes of the birth date field, in the order of entry. */
export const DATE_PARTS = [
  { name: 'day', digitCount: 2 },
  { name: 'month', digitCount: 2 },
  { name: 'year', digitCount: 4 },
];

// The zero of the Arabic-Indic, Persian, Devanagari and Bengali keypads.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const WHOLE_DATE_PATTERNS = [
  /^(?<day>\d\d?)\D+(?<month>\d\d?)\D+(?<year>\d{2,4})$/,
  /^(?<year>\d{4})\D+(?<month>\d\d?)\D+(?<day>\d\d?)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];

function convertToAsciiDigits(text) {
  return text.replace(/\p{Nd}/gu, digit => {
    const codePoint = digit.codePointAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero ? String(codePoint - zero) : digit;
  });
}

function joinDate({ year, month, day }) {
  return year || month || day ? `${year}-${month}-${day}` : '';
}

/** Splits a date whose parts may be incomplete, such as '19--01'. */
export function splitDate(date) {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day };
}

/**
 * Applies `text`, the new content of the box for `part`, to `date`. A whole date pasted into any
 * box fills all three. `isPartComplete` is true once the box is full or a separator is typed.
 */
export function applyDateInput(date, part, text) {
  const asciiText = convertToAsciiDigits(text);
  const wholeDate = WHOLE_DATE_PATTERNS.map(pattern => pattern.exec(asciiText.trim())).find(
    Boolean,
  );
  if (wholeDate) {
    return { date: joinDate(wholeDate.groups), isPartComplete: false };
  }
  const digits = asciiText.replace(/\D/g, '').slice(0, part.digitCount);
  return {
    date: joinDate({ ...splitDate(date), [part.name]: digits }),
    isPartComplete: digits.length === part.digitCount || /\d\D$/.test(asciiText),
  };
}

/** Returns the phone's calendar date as YYYY-MM-DD. */
export function getToday() {
  return lightFormat(new Date(), 'yyyy-MM-dd');
}

export function formatBirthDate(birthDate) {
  // A date without a time is parsed as UTC midnight.
  return formatDate(birthDate, { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' });
}
