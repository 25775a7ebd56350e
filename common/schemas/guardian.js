import { object } from 'yup';
import { GUARDIAN_RELATIONSHIPS } from '../enums.js';
import { sequenceSchema } from './chat.js';
import {
  createBooleanSchema,
  createEnumSchema,
  createIdSchema,
  createTextSchema,
} from './fields.js';
import { profileSchema } from './profile.js';

// Both leave room for any separators.
const MAX_PHONE_NUMBER_LENGTH = 40;
const MAX_TYPED_CODE_LENGTH = 100;

/** The body of PUT /me/guardian. An omitted field keeps its value, and an empty number clears it. */
export const guardianSchema = object({
  relationship: createEnumSchema(GUARDIAN_RELATIONSHIPS).required('required'),
  phoneNumber: createTextSchema(MAX_PHONE_NUMBER_LENGTH).nullable(),
  isAddedToNewMatches: createBooleanSchema(),
});

export const guardianshipSchema = profileSchema
  .pick(['firstName', 'hasAcceptedTerms'])
  .shape({ code: createTextSchema(MAX_TYPED_CODE_LENGTH).required('required') });

export const guardianConfirmationSchema = object({ guardianshipId: createIdSchema() });

export const sharedMessagePageSchema = object({ beforeSequence: sequenceSchema });

export const sharedChatReadSchema = object({ upToSequence: sequenceSchema.required('required') });
