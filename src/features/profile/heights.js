import { convertToAsciiDigits } from '@wiama/common/text.js';

const CENTIMETERS_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

/** Returns the centimetres in `text`, such as '175', '1,75' or '1m75', or null without a digit. */
export function parseHeight(text) {
  const digits = convertToAsciiDigits(text).replace(/\D/g, '').slice(0, 3);
  return digits === '' ? null : Number(digits);
}

export function convertToFeetAndInches(heightCm) {
  const totalInches = Math.round(heightCm / CENTIMETERS_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}
