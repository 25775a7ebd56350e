import { convertToAsciiDigits } from './text.js';

// The national and international forms of a number share at least this many last digits.
const COMPARED_DIGIT_COUNT = 8;

function getDigits(text) {
  return convertToAsciiDigits(text).replace(/\D/g, '');
}

/** Whether `text` holds `phoneNumber`, in its national or international form. */
export function includesPhoneNumber(text, phoneNumber) {
  return getDigits(text).includes(getDigits(phoneNumber).slice(-COMPARED_DIGIT_COUNT));
}
