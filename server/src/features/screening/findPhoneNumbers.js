import { getDigits } from '@wiama/common/phoneNumbers.js';
import { isPossiblePhoneNumber, isValidPhoneNumber } from 'libphonenumber-js/mobile';
import { convertNumberWords } from './convertNumberWords.js';

// Members' countries whose numbers have no leading 0. The United States stands for Canada too.
const COUNTRIES_WITHOUT_TRUNK_PREFIX = ['US', 'SN', 'GN', 'ES', 'IT'];
// No pattern below reads further, which keeps the cost linear in the length of the text.
const MAX_NUMBER_LENGTH = 70;
const MIN_INTERNATIONAL_DIGIT_COUNT = 10;

const DAY = '(?:[0-2]?\\d|3[01])';
const YEAR = '(?:19|20)\\d\\d';
const OTHER_NUMBER_SOURCES = {
  cardNumber: '\\d{4}(?: \\d{4}){3,}',
  date: `${DAY}[ ./-]${DAY}[ ./-]${YEAR}|${YEAR}[./-]${DAY}[./-]${DAY}|${DAY}[./]${YEAR}`,
  shortDate: `${DAY}(?<separator>[./-])${DAY}(?:\\k<separator>\\d\\d)?(?!\\k<separator>\\d)`,
  years: `${YEAR}(?:[ ,/-]{1,3}${YEAR})+`,
  time: '[0-2]?\\d[.h][0-5]\\d(?!\\.\\d)',
  timeOrVerse: '\\d{1,3}(?::\\d{1,3}){1,2}(?!:\\d)',
  shift: '[0-2]\\d[0-5][05] ?[-/] ?[0-2]\\d[0-5][05](?!-\\d)',
  fraction: '0[.,]\\d\\d?(?![.,]\\d)',
  roundAmount: '[1-9]\\d{0,2}(?:[ .,]?\\d{3})?[ .,]?000(?![ .]\\d{4})',
  roundRange: '[1-9][\\d ,.]{0,6}[05]0 ?[-/] ?[1-9][\\d ,.]{0,6}[05]0(?![ .-]\\d)',
};
const OTHER_NUMBER_PATTERN = new RegExp(
  `^(?:${Object.values(OTHER_NUMBER_SOURCES).join('|')})(?!\\d)`,
);

const SEPARATOR = "[ .,:;'_/()*|·•-]{0,3}";
const DIGIT = `(?:${SEPARATOR}\\d)`;
const INTERNATIONAL_PATTERN = new RegExp(`^(?:\\+|00)${SEPARATOR}[1-9]${DIGIT}{7,14}(?!\\d)`);
// A whole run of 9 to 11 digits, or else the first 10 to 12 digits of a longer run.
const TRUNK_PREFIX_PATTERN = new RegExp(
  `^0${SEPARATOR}[1-9](?:${DIGIT}{7,9}(?!${DIGIT})|${DIGIT}{8,10}?(?!\\d))`,
);
const NORTH_AMERICAN_PATTERN = /^(?:1[ .-]\(?)?[2-9]\d\d(?:\) ?|[.-])\d{3}[ .-]\d{4}(?!\d)/;
const UNPREFIXED_PATTERN = /^[1-9](?:[ ._-]?\d){7,13}(?![ ._-]?\d)/;

const UNIT_PATTERN =
  /^ ?(?:[$£€%]|(?:euros?|dollars?|pounds|dh|dirhams?|da|dinars?|f?cfa|francs|centimes|rupees|km|ans|years)\b)/;
const PHONE_CUE_PATTERN =
  /\b(?:num|nume?ro|n[iu]miro|noumrou|nemra|number|nummer|tel|telephone|phone|portable|mobile|gsm|cell|fixe|r?appel\w*|joindre|joignable|call|text|sms|contact\w*|wh?at?sapp?|viber|ra9mi?)\b|رقم|اتصل|هاتف|واتس/;

// "112 113 114" and "2 18 36 55 67", but not "20 123 456" or the French "6 12 34 56 78".
function isAscendingList(text) {
  const groups = text.split(/\D/);
  const hasEqualLengths = groups.every(group => group.length === groups[0].length);
  return (
    groups.length >= (hasEqualLengths ? 3 : 4) &&
    groups.slice(1).every((group, index) => Number(group) > Number(groups[index])) &&
    !/^[67](?:\D\d\d){4}$/.test(text)
  );
}

/** Drops the digit groups after the number, as in "+33 6 39 98 12 34 18h". */
function readInternationalNumber(text) {
  const [run] = INTERNATIONAL_PATTERN.exec(text) ?? [''];
  const candidates = Array.from(run.matchAll(/\d+/g), group => {
    const source = run.slice(0, group.index + group[0].length);
    return { source, number: `+${getDigits(source.replace(/^00|\(0\)/g, ''))}` };
  })
    .filter(({ number }) => number.length > MIN_INTERNATIONAL_DIGIT_COUNT)
    .reverse();
  return candidates.find(({ number }) => isPossiblePhoneNumber(number)) ?? candidates[0];
}

// These go by shape alone, since the sender's country is unknown and a number can be unassigned.
function readNationalNumber(text) {
  const [source] = TRUNK_PREFIX_PATTERN.exec(text) ?? NORTH_AMERICAN_PATTERN.exec(text) ?? [];
  return source && { source, number: getDigits(source) };
}

/** Digits with no prefix are a number if they are a valid mobile one, or if `hasPhoneCue`. */
function readUnprefixedNumber(text, hasPhoneCue) {
  const [source] = UNPREFIXED_PATTERN.exec(text) ?? [];
  if (!source || isAscendingList(source) || UNIT_PATTERN.test(text.slice(source.length))) {
    return undefined;
  }
  const digits = getDigits(source);
  if (digits.length > MIN_INTERNATIONAL_DIGIT_COUNT && isPossiblePhoneNumber(`+${digits}`)) {
    return { source, number: `+${digits}` };
  }
  const isNumber =
    hasPhoneCue ||
    (digits.length > 8 &&
      COUNTRIES_WITHOUT_TRUNK_PREFIX.some(country => isValidPhoneNumber(digits, country)));
  return isNumber ? { source, number: digits } : undefined;
}

function findWrittenNumbers(text, hasPhoneCue) {
  const numbers = [];
  let nextIndex = 0;
  for (const { index } of text.matchAll(/\+|\d+/g)) {
    if (index < nextIndex) {
      continue;
    }
    const excerpt = text.slice(index, index + MAX_NUMBER_LENGTH);
    const [otherNumber] = OTHER_NUMBER_PATTERN.exec(excerpt) ?? [];
    if (otherNumber) {
      nextIndex = index + otherNumber.length;
      continue;
    }
    const startsRun = !/\d[ ._-]$/.test(text.substring(index - 2, index));
    const match =
      readInternationalNumber(excerpt) ??
      readNationalNumber(excerpt) ??
      (startsRun && readUnprefixedNumber(excerpt, hasPhoneCue));
    if (match) {
      numbers.push(match.number);
      nextIndex = index + match.source.length;
    }
  }
  return numbers;
}

/** Returns the phone numbers of `normalizedText` as digits, after a '+' if international. */
export function findPhoneNumbers(normalizedText) {
  const hasPhoneCue = PHONE_CUE_PATTERN.test(normalizedText) || !/\p{L}/u.test(normalizedText);
  const numbers = findWrittenNumbers(normalizedText, hasPhoneCue);
  if (numbers.length > 0) {
    return numbers;
  }
  // Words come second, or "06 39 98 12 34 un soir" would gain a digit.
  const convertedText = convertNumberWords(normalizedText);
  return convertedText === normalizedText ? [] : findWrittenNumbers(convertedText, hasPhoneCue);
}
