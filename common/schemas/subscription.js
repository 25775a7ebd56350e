import { object } from 'yup';
import { createTextSchema } from './fields.js';

const MAX_RECEIPT_LENGTH = 12_000;

export const receiptSchema = object({
  receipt: createTextSchema(MAX_RECEIPT_LENGTH).required('required'),
});
