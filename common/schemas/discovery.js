import { object } from 'yup';
import { SWIPE_ACTIONS } from '../enums.js';
import { createEnumSchema, createIdSchema } from './fields.js';

export const swipeSchema = object({
  toUser: createIdSchema().required('required'),
  action: createEnumSchema(SWIPE_ACTIONS).required('required'),
});
