import { object } from 'yup';
import { createTokenSchema } from './fields.js';

const MAX_PUSH_TOKEN_LENGTH = 512;

export const pushTokenSchema = object({
  token: createTokenSchema(MAX_PUSH_TOKEN_LENGTH).required('required'),
});
