const DIGIT_WORD_PATTERN =
  /\b(?:zero|one|two|three|four|five|six|seven|eight|nine|un|deux|trois|quatre|cinq|sept|huit|neuf)\b/g;
// French numbers are read in pairs of digits, such as "quatre-vingt-dix-huit".
const DIGIT_PAIR_WORD_PATTERN =
  /\b(?:dix|onze|douze|treize|quatorze|quinze|seize|vingts?|trente|quarante|cinquante|soixante)(?:[ -]et)?\b/g;

// The lookarounds keep a pattern from matching a part of a longer number.
const OTHER_NUMBER_PATTERNS = {
  date: /(?<!\d[./-]?)(?:\d\d?[./-]\d\d?[./-](?:19|20)?\d\d|\d{4}-\d\d-\d\d)(?![./-]?\d)/g,
  yearList: /(?<!\d[ -]?)(?:(?:19|20)\d\d[ /-]{1,3})+(?:19|20)\d\d(?![ -]?\d)/g,
  roundAmount: /(?<![\d+][ .]?)[1-9]\d{0,2}(?:[ .]\d{3})?[ .]000(?![ .]?[1-9])/g,
};

// Nine digits or more. Shorter runs are mostly times, prices and references.
const PHONE_NUMBER_PATTERN = /\d(?:[ ._/()-]{0,3}\d){8}/;

export function hasPhoneNumber(normalizedText) {
  let text = normalizedText;
  for (const pattern of Object.values(OTHER_NUMBER_PATTERNS)) {
    text = text.replace(pattern, '#');
  }
  // Only the number of digits matters, so every spelled digit becomes the same one.
  return PHONE_NUMBER_PATTERN.test(
    text.replace(DIGIT_WORD_PATTERN, '0').replace(DIGIT_PAIR_WORD_PATTERN, '00'),
  );
}
