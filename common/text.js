const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// The tab, the Hangul fillers, the empty Braille cell and the null notehead are drawn as a space.
const BLANK_PATTERN = /[\t\u115F\u1160\u3164\uFFA0\u2800\u{1D159}]/gu;
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\p{Cc}\uFFF9-\uFFFC]/gu;
// Joiners, variation selectors and tags shape the preceding character in Persian, Urdu and emoji.
const MODIFIER_SOURCE = '(?:\u200C|\u200D|[\uFE00-\uFE0F]|\uDB40[\uDC20-\uDC7F])';
// U+0000 marks binary data, which the schemas refuse.
const RETAINED_PATTERN = new RegExp(`${MODIFIER_SOURCE}|[\\n\\0]`);
// Marks stacked beyond eight overflow the line, and take quadratic time to normalise.
const EXCESS_MARK_PATTERN = /([\p{M}\p{Cf}]{8})[\p{M}\p{Cf}]+/gu;
// Modifiers shape nothing after a space, a Latin letter or its accent.
const UNUSED_MODIFIER_PATTERN = new RegExp(
  `(^|[\\u0300-\\u036F\\sA-Za-z])${MODIFIER_SOURCE}+`,
  'g',
);

// The zero of the Arabic-Indic, Persian, N'Ko, Devanagari, Bengali, Gurmukhi, Gujarati, Tamil,
// Malayalam and Thai keypads.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xd66, 0xe50];
// U+0640 is the tatweel, which only stretches an Arabic word.
const UNPRONOUNCED_PATTERN = /[\p{M}\p{Default_Ignorable_Code_Point}\u0640]/gu;
// Letters that Unicode does not decompose, and those that differ between Arabic, Persian and Urdu
// keyboards.
// prettier-ignore
const BASE_LETTERS = {
  æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o',
  '\u0671': 'ا', // alef wasla
  '\u0629': 'ه', // teh marbuta
  '\u06C3': 'ه', // teh marbuta goal
  '\u06C1': 'ه', // heh goal
  '\u06BE': 'ه', // heh doachashmee
  '\u0649': 'ي', // alef maksura
  '\u06CC': 'ي', // Farsi yeh
  '\u06D2': 'ي', // yeh barree
  '\u06A9': 'ك', // keheh
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

// "St" and "Ste" are expanded only before a separator, so that "St" still finds Strasbourg.
const SAINT_ABBREVIATION_PATTERN = /\bst(e?)(?=[\s.-])/g;
// Modifier letters include the apostrophes of transliterated Arabic.
const SEARCH_WORD_PATTERN = /[\p{Ll}\p{Lo}\d]+/gu;

/** Counts Unicode code points, as PostgreSQL's char_length does. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/**
 * Returns typed or pasted `text` as it is stored: trimmed, in NFC, and without invisible characters,
 * repeated spaces or repeated blank lines. Text that draws nothing becomes ''.
 */
export function cleanText(text) {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(BLANK_PATTERN, ' ')
    .replace(INVISIBLE_PATTERN, character => (RETAINED_PATTERN.test(character) ? character : ''))
    .replace(EXCESS_MARK_PATTERN, '$1')
    .normalize('NFD')
    .replace(UNUSED_MODIFIER_PATTERN, '$1')
    .normalize('NFC')
    .replace(/[^\S\n]{2,}/g, ' ')
    .replace(/[^\S\n]?\n[^\S\n]?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function convertToAsciiDigits(text) {
  return text.replace(/\p{Nd}/gu, digit => {
    const codePoint = digit.codePointAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero ? String(codePoint - zero) : digit;
  });
}

/** Reduces `text` to one spelling for comparison, whatever its case, accents and keyboard. */
export function foldText(text) {
  return convertToAsciiDigits(text.normalize('NFKD'))
    .replace(UNPRONOUNCED_PATTERN, '')
    .toLowerCase()
    .replace(LETTER_VARIANT_PATTERN, letter => BASE_LETTERS[letter]);
}

/** Returns the folded words of a name or a query, without punctuation. */
export function listSearchWords(text) {
  const expandedText = foldText(text).replace(SAINT_ABBREVIATION_PATTERN, 'saint$1');
  return expandedText.match(SEARCH_WORD_PATTERN) ?? [];
}

/** Joins the search words of `text`, so that "cote d’ivoire" equals "Côte-d'Ivoire". */
export function createSearchKey(text) {
  return listSearchWords(text).join('');
}

/** Returns the search key of `name` from each word on: 'sidibelabbes', 'belabbes', 'abbes'. */
export function listSuffixKeys(name) {
  return listSearchWords(name).map((_word, index, words) => words.slice(index).join(''));
}
