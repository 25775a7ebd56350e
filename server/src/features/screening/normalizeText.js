import { cleanText, foldText } from '@wiama/common/text.js';

/** Reduces `text` to the one spelling that the screening patterns are written in. */
export function normalizeText(text) {
  return foldText(cleanText(text))
    .replace(/[’‘`ʼ]/g, "'")
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[\s\p{Extended_Pictographic}]+/gu, ' ');
}
