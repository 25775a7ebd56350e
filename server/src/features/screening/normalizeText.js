import { foldText } from '@wiama/common/text.js';

// Format characters and the Arabic tatweel can split a word without changing how it reads.
const IGNORED_CHARACTER_PATTERN = /[\p{Cf}\u0640]/gu;
// In both Arabic-Indic ranges, the last hexadecimal digit of the code point is the digit's value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Reduces `text` to the one spelling that the screening patterns are written in. */
export function normalizeText(text) {
  return foldText(text)
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, digit => String(digit.codePointAt(0) % 16))
    .replace(/[’‘`]/g, "'")
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي')
    .replace(/\s+/g, ' ');
}
