/** Counts Unicode code points, as PostgreSQL's char_length does. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Lowercases `text` and removes its diacritics, for accent-insensitive comparison. */
export function foldText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}
