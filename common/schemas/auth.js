import { object } from 'yup';
import { createTokenSchema } from './fields.js';

const MAX_TOKEN_LENGTH = 8192;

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
