import { convertToAsciiDigits } from './text.js';

// The national and international forms of a number share at least this many last digits.
const COMPARED_DIGIT_COUNT = 8;

/** Returns the digits of `text` in ASCII, from any keypad that convertToAsciiDigits supports. */
export function getDigits(text) {
  // Screening calls this for every digit group of a message, so ASCII skips the conversion.
  return text.replace(/[\u0080-\uFFFF]+/g, convertToAsciiDigits).replace(/\D/g, '');
}

/** Whether `text` holds `phoneNumber`, in its national or international form. */
export function includesPhoneNumber(text, phoneNumber) {
  return getDigits(text).includes(getDigits(phoneNumber).slice(-COMPARED_DIGIT_COUNT));
}
