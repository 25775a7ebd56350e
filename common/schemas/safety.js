import { object } from 'yup';
import { REPORT_CONTEXTS, REPORT_REASONS } from '../enums.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { createEnumSchema, createIdSchema, createTextSchema } from './fields.js';

export const reportSchema = object({
  targetUserId: createIdSchema().required('required'),
  context: createEnumSchema(REPORT_CONTEXTS).required('required'),
  refId: createIdSchema()
    .nullable()
    .when('context', { is: 'profile', then: schema => schema.strip() }),
  reason: createEnumSchema(REPORT_REASONS).required('required'),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
});

export const reportNoteSchema = object({
  note: createTextSchema(MAX_NOTE_LENGTH).required('required'),
});

export const blockSchema = object({ blockedId: createIdSchema().required('required') });
