import { object } from 'yup';
import { createTextSchema } from './fields.js';

const MAX_TOKEN_LENGTH = 8192;

export const signInSchema = object({
  identityToken: createTextSchema(MAX_TOKEN_LENGTH).required('required'),
  nonce: createTextSchema(MAX_TOKEN_LENGTH),
});

export const refreshTokenSchema = object({
  refreshToken: createTextSchema(MAX_TOKEN_LENGTH).required('required'),
});

export const refreshSchema = refreshTokenSchema.shape({
  accessToken: createTextSchema(MAX_TOKEN_LENGTH),
});
