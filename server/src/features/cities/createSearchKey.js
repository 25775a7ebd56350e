import { foldText } from '@wiama/common/text.js';

// "St" and "Ste" are expanded only before a separator, so that "St" still finds Strasbourg.
const SAINT_ABBREVIATION_PATTERN = /\bst(e?)(?=[\s.-])/g;
// Modifier letters include the apostrophes of transliterated Arabic, and the tatweel.
const IGNORED_CHARACTER_PATTERN = /[^\p{L}\p{N}]|\p{Lm}/gu;

/** Reduces a city name or a query to a key that ignores case, accents, spaces and punctuation. */
export function createSearchKey(text) {
  return foldText(text)
    .replace(SAINT_ABBREVIATION_PATTERN, 'saint$1')
    .replace(IGNORED_CHARACTER_PATTERN, '');
}
