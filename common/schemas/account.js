import { object } from 'yup';
import { LOCALES } from '../enums.js';
import { createBooleanSchema, createEnumSchema } from './fields.js';
import { timeZoneSchema } from './timeZone.js';

export const accountChangesSchema = object({
  locale: createEnumSchema(LOCALES),
  timeZone: timeZoneSchema,
  isPaused: createBooleanSchema(),
  requiresFemaleModerator: createBooleanSchema(),
  notifications: object({
    matches: createBooleanSchema(),
    messages: createBooleanSchema(),
    likes: createBooleanSchema(),
  })
    .typeError('invalid')
    .nonNullable('required'),
});
