import { formatDate } from '../../i18n/i18n.js';
import { cleanText, convertToAsciiDigits } from '@wiama/common/text.js';

/** The boxes of the birth date field, in the order of entry. */
export const DATE_PARTS = [
  { name: 'day', digitCount: 2 },
  { name: 'month', digitCount: 2 },
  { name: 'year', digitCount: 4 },
];

const WHOLE_DATE_PATTERNS = [
  /^(?<day>\d\d?)\D+(?<month>\d\d?)\D+(?<year>\d{2,4})$/,
  /^(?<year>\d{4})\D+(?<month>\d\d?)\D+(?<day>\d\d?)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];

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
  const wholeDate = WHOLE_DATE_PATTERNS.map(pattern => pattern.exec(cleanText(asciiText))).find(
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

export function formatBirthDate(birthDate) {
  // A date without a time is parsed as UTC midnight.
  return formatDate(birthDate, { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' });
}
