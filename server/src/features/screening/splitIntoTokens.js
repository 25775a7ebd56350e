const CURRENCY_SOURCE =
  '(?:[$£€]|(?:e|eur|euros?|balles|usd|dollars?|gbp|pounds|quid|dh|dirhams?|da|dinars?|f?cfa|دولار|يورو|درهم|دينار|ريال)(?!\\p{L}))';
const AMOUNT_PATTERN = new RegExp(
  `[$£€] ?\\d+(?:[,.]\\d+)*|(?<![\\p{L}\\d])\\d[\\d ,.]{0,9}${CURRENCY_SOURCE}`,
  'gu',
);
// "f u c k" and "p.u.t.e"
const SPACED_LETTERS_PATTERN = /(?<![\p{L}'])\p{L}([ ._-])\p{L}(?:\1\p{L}){2,}(?!\p{L})/gu;
// "*sigh*" and the correction "word*", as opposed to "f**k" and "f***"
const DECORATIVE_ASTERISK_PATTERN = /(?<![\p{L}*])\*+|(?<=\p{L})\*(?![\p{L}*])/gu;
// The Arabic "O" is often attached to the word that it addresses.
const ATTACHED_VOCATIVE_PATTERN = /(?<!\p{L})و?يا(?=\p{L})/gu;
// "!" stands for a letter only inside a word. Punctuation is a token, so that it ends a phrase.
const TOKEN_PATTERN = /(?:[\p{L}\d@$*]|(?<=\b[a-z]{1,2})!(?=[a-z]))+|[€.,;:?!،؟]/gu;

/** Returns the words and punctuation of `normalizedText`. Every amount of money becomes '€'. */
export function splitIntoTokens(normalizedText) {
  const text = normalizedText
    .replace(AMOUNT_PATTERN, ' € ')
    .replace(SPACED_LETTERS_PATTERN, (letters, separator) => letters.replaceAll(separator, ''))
    .replace(DECORATIVE_ASTERISK_PATTERN, ' ')
    .replace(ATTACHED_VOCATIVE_PATTERN, '$& ');
  return text.match(TOKEN_PATTERN) ?? [];
}
