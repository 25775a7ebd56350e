import { TERMS_BY_LANGUAGE } from './blocklist.js';
import { normalizeText } from './normalizeText.js';

const WORD_SEPARATOR_SOURCE = '[ -]';
const CURRENCY_SOURCE = '(?:[$£€]|euros?|dollars?|pounds|quid|balles|dirhams?|دولار|يورو|درهم)';
const SOURCE_BY_CHARACTER = {
  a: '[a@4*]',
  e: '[e3*]',
  i: '[i1!*]',
  o: '[o0*]',
  u: '[u*]',
  s: '[s$]',
  '-': WORD_SEPARATOR_SOURCE,
  "'": "[' ]?",
  '#': `(?:[$£€] ?\\d+|\\d[\\d ,.]{0,9}${CURRENCY_SOURCE})`,
};
// Arabic attaches "and", "O" and "the" to the next word.
const ARABIC_PREFIX_SOURCE = 'و?(?:يا|ال)?';
const REPEATED_LETTER_PATTERN = /(\p{L})\1{2,}/gu;

function createAlternativeSource(alternative) {
  const characters = Array.from(normalizeText(alternative));
  return characters.map(character => SOURCE_BY_CHARACTER[character] ?? character).join('');
}

function createTermSource(words) {
  return words
    .map(alternatives => `(?:${alternatives.map(createAlternativeSource).join('|')})`)
    .join(WORD_SEPARATOR_SOURCE);
}

function createPattern(terms) {
  const termsSource = terms.map(createTermSource).join('|');
  return new RegExp(`(?<!\\p{L})${ARABIC_PREFIX_SOURCE}(?:${termsSource})(?!\\p{L})`, 'u');
}

// One pattern for all languages would be too large for V8 to optimise.
const BLOCKLIST_PATTERNS = TERMS_BY_LANGUAGE.map(createPattern);

export function hasBlocklistedTerm(normalizedText) {
  // A letter typed three times or more can stand for a single or a double letter.
  const spellings = new Set([
    normalizedText.replace(REPEATED_LETTER_PATTERN, '$1'),
    normalizedText.replace(REPEATED_LETTER_PATTERN, '$1$1'),
  ]);
  return [...spellings].some(spelling =>
    BLOCKLIST_PATTERNS.some(pattern => pattern.test(spelling)),
  );
}
