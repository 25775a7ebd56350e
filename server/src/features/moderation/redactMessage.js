import { includesPhoneNumber } from '@wiama/common/phoneNumbers.js';
import { foldText } from '@wiama/common/text.js';

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const DIGIT_PATTERN = /\p{Nd}/gu;
// Digits with up to three separators between them, as in "(0)6 - 39".
const DIGIT_SEQUENCE_PATTERN = /\p{Nd}(?:[^\p{L}\p{Nd}]{0,3}\p{Nd})+/gu;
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

function maskDigits(text) {
  return text.replace(DIGIT_PATTERN, '•');
}

function redactNumbers(text, phoneNumbers) {
  return text.replace(DIGIT_SEQUENCE_PATTERN, digits =>
    phoneNumbers.some(number => includesPhoneNumber(digits, number)) ? maskDigits(digits) : digits,
  );
}

/**
 * Returns the body of an evidence message without what identifies the target's partner: their
 * `firstName`, their `guardianNumbers`, and any phone number that they typed.
 */
export function redactMessage(
  { body, isFromTarget, labels },
  { firstName = '', guardianNumbers = [] } = {},
) {
  const text = redactNumbers(redactName(body, firstName), guardianNumbers);
  return !isFromTarget && labels.includes('phone_number') ? maskDigits(text) : text;
}
