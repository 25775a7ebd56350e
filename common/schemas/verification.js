import { object } from 'yup';
import { createBooleanSchema, createIdSchema } from './fields.js';

/** The text fields of a selfie upload. Consent is never assumed. */
export const selfieFieldsSchema = object({
  challengeId: createIdSchema().required('required'),
  isMirrored: createBooleanSchema().default(false),
  allowFaceMatching: createBooleanSchema().default(false),
});
