import { foldText } from '@wiama/common/text.js';

// Keyboards add capitals, spaces and a full stop by themselves, so only the words are compared.
function normalizePhrase(phrase) {
  return foldText(phrase)
    .replace(/\P{L}+/gu, ' ')
    .trim();
}

export function isSamePhrase(typedPhrase, expectedPhrase) {
  return normalizePhrase(typedPhrase) === normalizePhrase(expectedPhrase);
}
