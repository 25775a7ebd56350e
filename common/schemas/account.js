import { object } from 'yup';
import { LOCALES, PHOTO_ACCESS_MODES } from '../enums.js';
import { createBooleanSchema, createEnumSchema } from './fields.js';
import { timeZoneSchema } from './timeZone.js';

export const accountChangesSchema = object({
  locale: createEnumSchema(LOCALES),
  timeZone: timeZoneSchema,
  isPaused: createBooleanSchema(),
  isIncognito: createBooleanSchema(),
  photoAccessMode: createEnumSchema(PHOTO_ACCESS_MODES),
  requiresFemaleModerator: createBooleanSchema(),
  notifications: object({
    matches: createBooleanSchema(),
    messages: createBooleanSchema(),
    likes: createBooleanSchema(),
  })
    .typeError('invalid')
    .nonNullable('required'),
});
