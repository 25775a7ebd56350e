import { array, boolean, number, string } from 'yup';
import { cleanText, countCodePoints } from '../text.js';

// Every validation message is a code. The server returns it in `error.fields`, and the app
// translates it with validation.json.

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const LONE_SURROGATE_PATTERN = /\p{Cs}/u;

// PostgreSQL can store neither U+0000 nor a lone surrogate.
function isStorableText(text) {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

function createStringSchema(maxLength, transformText) {
  return string()
    .transform((_castValue, value) => (typeof value === 'string' ? transformText(value) : value))
    .typeError('invalid')
    .nonNullable('required')
    .test('characters', 'invalid_characters', text => !text || isStorableText(text))
    .test('length', 'too_long', text => !text || countCodePoints(text) <= maxLength);
}

/** Text that a member writes, of at most `maxLength` code points after cleanText. */
export function createTextSchema(maxLength) {
  return createStringSchema(maxLength, cleanText);
}

/** An opaque string, such as a token or a signed receipt. It is only trimmed. */
export function createTokenSchema(maxLength) {
  return createStringSchema(maxLength, token => token.trim());
}

/** A UUID, lowercased so that ids can be compared as strings. */
export function createIdSchema() {
  return string()
    .lowercase()
    .typeError('invalid')
    .nonNullable('required')
    .matches(UUID_PATTERN, 'invalid');
}

export function createEnumSchema(values) {
  return string().typeError('invalid').nonNullable('required').oneOf(values, 'invalid');
}

export function createIntegerSchema(minimum, maximum) {
  return number()
    .typeError('invalid')
    .nonNullable('required')
    .integer('invalid')
    .min(minimum, 'out_of_range')
    .max(maximum, 'out_of_range');
}

export function createBooleanSchema() {
  return boolean().typeError('invalid').nonNullable('required');
}

/** An array of at most `maxCount` distinct values. Repeated values are dropped. */
export function createSetSchema(itemSchema, maxCount) {
  return array(itemSchema.required('invalid'))
    .transform(items => (Array.isArray(items) ? [...new Set(items)] : items))
    .typeError('invalid')
    .nonNullable('required')
    .max(maxCount, 'too_many');
}
