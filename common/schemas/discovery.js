import { object } from 'yup';
import { LIKE_SORT_ORDERS, SWIPE_ACTIONS } from '../enums.js';
import { MAX_CANDIDATE_STATUS_COUNT } from '../limits.js';
import { createEnumSchema, createIdSchema, createSetSchema } from './fields.js';

export const swipeChangeSchema = object({
  action: createEnumSchema(SWIPE_ACTIONS).required('required'),
});

export const swipeSchema = swipeChangeSchema.shape({
  toUser: createIdSchema().required('required'),
});

export const swipeHistorySchema = object({
  action: createEnumSchema(['like', 'pass']).required('required'),
});

export const likeListSchema = object({
  sort: createEnumSchema(LIKE_SORT_ORDERS).default('newest'),
});

export const candidateStatusSchema = object({
  userIds: createSetSchema(createIdSchema(), MAX_CANDIDATE_STATUS_COUNT).required('required'),
});
