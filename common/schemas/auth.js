import { object } from 'yup';
import { createTokenSchema } from './fields.js';

const MAX_TOKEN_LENGTH = 8192;

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

export const signInSchema = object({
  identityToken: createTokenSchema(MAX_TOKEN_LENGTH).required('required'),
  nonce: createTokenSchema(MAX_TOKEN_LENGTH),
});

export const refreshTokenSchema = object({
  refreshToken: createTokenSchema(MAX_TOKEN_LENGTH).required('required'),
});

export const refreshSchema = refreshTokenSchema.shape({
  accessToken: createTokenSchema(MAX_TOKEN_LENGTH),
});
