import { object } from 'yup';
import { MAX_CLIENT_ID_LENGTH, MAX_PHOTO_COUNT } from '../limits.js';
import { createEnumSchema, createIdSchema, createSetSchema, createTokenSchema } from './fields.js';

export const uploadFieldsSchema = object({
  mediaType: createEnumSchema(['photo', 'selfie']).required('required'),
  clientId: createTokenSchema(MAX_CLIENT_ID_LENGTH).min(1, 'invalid'),
});

export const uploadIdSchema = uploadFieldsSchema.pick(['clientId']);

export const photoOrderSchema = object({
  photoIds: createSetSchema(createIdSchema(), MAX_PHOTO_COUNT).required('required'),
});

export const photoSizeSchema = object({ size: createEnumSchema(['thumbnail']) });
