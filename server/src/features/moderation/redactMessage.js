import { foldText } from '@wiama/common/text.js';

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const DIGIT_PATTERN = /\p{Nd}/gu;
// A shorter part of a longer name, as in N’Deye or El Hadj, is also a common word.
const MIN_NAME_PART_LENGTH = 3;

function listNameParts(name) {
  const parts = foldText(name).match(WORD_PATTERN) ?? [];
  const longParts = parts.filter(part => part.length >= MIN_NAME_PART_LENGTH);
  return longParts.length > 0 ? longParts : parts;
}

function redactName(text, name) {
  const nameParts = listNameParts(name);
  return text.replace(WORD_PATTERN, word => (nameParts.includes(foldText(word)) ? '[…]' : word));
}

/**
 * Returns the body of an evidence message without what identifies the target's partner: the first
 * name `otherMemberName`, and the digits of any phone number that the partner typed.
 */
export function redactMessage({ body, isFromTarget, labels }, otherMemberName) {
  const text = redactName(body, otherMemberName);
  return !isFromTarget && labels.includes('phone_number') ? text.replace(DIGIT_PATTERN, '•') : text;
}
