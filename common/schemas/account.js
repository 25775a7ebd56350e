import { object } from 'yup';
import { LOCALES } from '../enums.js';
import { createBooleanSchema, createEnumSchema, createTextSchema } from './fields.js';

const MAX_TIME_ZONE_LENGTH = 64;

function isTimeZone(timeZone) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const accountChangesSchema = object({
  locale: createEnumSchema(LOCALES),
  timeZone: createTextSchema(MAX_TIME_ZONE_LENGTH).test('timeZone', 'invalid', isTimeZone),
  isPaused: createBooleanSchema(),
  requiresFemaleModerator: createBooleanSchema(),
  notifications: object({ matches: createBooleanSchema(), messages: createBooleanSchema() })
    .typeError('invalid')
    .nonNullable('required'),
});
