// A letter of the Hebrew, Arabic, Syriac, Thaana or N'Ko blocks.
const RIGHT_TO_LEFT_LETTER_PATTERN = /(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/u;
const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns the direction of the first letter of `text`: 'rtl', or else 'ltr'. */
export function getTextDirection(text) {
  const [firstLetter = ''] = text.match(/\p{L}/u) ?? [];
  return RIGHT_TO_LEFT_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Makes the word order of each paragraph of `text` independent of the text around it. */
export function isolateParagraphs(text) {
  return text.replace(/[^\n]+/g, `${FIRST_STRONG_ISOLATE}$&${POP_DIRECTIONAL_ISOLATE}`);
}

/**
 * Prevents a variable's `value`, such as an Arabic name, from reversing the translation that it
 * starts. The mark is for renderers that read the paragraph's direction from inside an isolate.
 */
export function isolateVariable(value) {
  return RIGHT_TO_LEFT_LETTER_PATTERN.test(value)
    ? LEFT_TO_RIGHT_MARK + isolateParagraphs(value)
    : value;
}
