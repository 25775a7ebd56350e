import { object } from 'yup';
import { createTokenSchema } from './fields.js';

const MAX_RECEIPT_LENGTH = 12_000;

export const receiptSchema = object({
  receipt: createTokenSchema(MAX_RECEIPT_LENGTH).required('required'),
});
