import { object } from 'yup';
import { createTextSchema } from './fields.js';

const MAX_PUSH_TOKEN_LENGTH = 512;

export const pushTokenSchema = object({
  token: createTextSchema(MAX_PUSH_TOKEN_LENGTH).required('required'),
});
