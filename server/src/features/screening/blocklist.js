import { ARABIC_TERMS } from './terms/arabic.js';
import { ENGLISH_TERMS } from './terms/english.js';
import { FRENCH_TERMS } from './terms/french.js';

function parseTerms(termListsByKind) {
  return Object.values(termListsByKind)
    .flatMap(termList => termList.trim().split(/,\s*/))
    .map(term => term.split(' ').map(word => word.split('|')));
}

/**
 * The terms of each language. A term is a list of words, and a word is a list of alternatives.
 *
 * In the term files, a comma ends a term and `|` separates the alternatives of one word. A hyphen
 * joins several words into one alternative, and `#` is an amount of money. A term matches whole
 * words, in any letter case and with or without accents. A word that also has an ordinary meaning
 * in one of the three languages (retard, bite, con, sexe) is listed only inside a phrase.
 */
export const TERMS_BY_LANGUAGE = [FRENCH_TERMS, ENGLISH_TERMS, ARABIC_TERMS].map(parseTerms);
