import { i18n } from '../../i18n/i18n.js';
import { formatDaySeparator, formatPreviewTime } from './formatChatDates.js';

// A Thursday.
const NOW = Date.parse('2027-03-11T00:10:00+01:00');

describe.each([
  ['en', '2027-03-11T00:05:00+01:00', 'Today', '00:05'],
  ['en', '2027-03-10T23:55:00+01:00', 'Yesterday', 'Yesterday'],
  ['en', '2027-03-05T12:00:00+01:00', 'Friday', 'Fri'],
  ['en', '2027-03-04T12:00:00+01:00', '4 March', '4 Mar'],
  ['fr', '2027-03-08T12:00:00+01:00', 'Lundi', 'Lun.'],
  ['fr', '2026-12-31T12:00:00+01:00', '31\u00A0décembre 2026', '31\u00A0déc. 2026'],
])('in %s, %s', (locale, time, expectedSeparator, expectedPreview) => {
  beforeEach(() => i18n.changeLanguage(locale));

  it(`has the day separator "${expectedSeparator}"`, () => {
    expect(formatDaySeparator(Date.parse(time), NOW)).toBe(expectedSeparator);
  });

  it(`is "${expectedPreview}" in the Chats list`, () => {
    expect(formatPreviewTime(Date.parse(time), NOW)).toBe(expectedPreview);
  });
});
