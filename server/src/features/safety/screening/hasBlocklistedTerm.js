import { BLOCKLISTED_TERMS } from './blocklist.js';
import { normalizeText } from './normalizeText.js';

const SUBSTITUTES_BY_LETTER = { a: '@4*', e: '3*', i: '1!*', o: '0*', u: '*', s: '$' };
// Arabic attaches "and", "O" and "the" to the next word.
const ARABIC_PREFIX_SOURCE = 'و?(?:يا|ال)?';
const REPEATED_LETTER_PATTERN = /(\p{L})\1{2,}/gu;

function createCharacterSource(character) {
  if (character === ' ') {
    return '[ -]';
  }
  const substitutes = SUBSTITUTES_BY_LETTER[character];
  return substitutes ? `[${character}${substitutes}]` : character;
}

function createTermSource(term) {
  return Array.from(normalizeText(term), createCharacterSource).join('');
}

const TERMS_SOURCE = BLOCKLISTED_TERMS.map(createTermSource).join('|');
const BLOCKLIST_PATTERN = new RegExp(
  `(?<!\\p{L})${ARABIC_PREFIX_SOURCE}(?:${TERMS_SOURCE})(?!\\p{L})`,
  'u',
);

export function hasBlocklistedTerm(normalizedText) {
  // A letter typed three times or more can stand for a single or a double letter.
  return ['$1', '$1$1'].some(replacement =>
    BLOCKLIST_PATTERN.test(normalizedText.replace(REPEATED_LETTER_PATTERN, replacement)),
  );
}
