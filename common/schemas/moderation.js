import { object } from 'yup';
import { MODERATION_DECISIONS, MODERATION_REASONS } from '../enums.js';
import { MAX_NOTE_LENGTH, MAX_SKIPPED_MEMBER_COUNT } from '../limits.js';
import { REJECTABLE_FIELDS } from '../reviewedAnswers.js';
import { createEnumSchema, createIdSchema, createSetSchema, createTextSchema } from './fields.js';

export const claimSchema = object({
  skippedUserIds: createSetSchema(createIdSchema(), MAX_SKIPPED_MEMBER_COUNT).default([]),
  currentUserId: createIdSchema(),
});

export const decisionSchema = object({
  decision: createEnumSchema(MODERATION_DECISIONS).required('required'),
  reason: createEnumSchema(MODERATION_REASONS)
    .when('decision', { is: 'approve', then: schema => schema.nullable().strip() })
    .when('decision', { is: 'reject', then: schema => schema.required('required') })
    .when('decision', { is: 'suspend', then: schema => schema.default('other') }),
  note: createTextSchema(MAX_NOTE_LENGTH)
    .nullable()
    .transform(note => (note === '' ? null : note)),
  rejectedFields: createSetSchema(
    createEnumSchema(REJECTABLE_FIELDS),
    REJECTABLE_FIELDS.length,
  ).when('decision', { is: 'approve', then: schema => schema.strip() }),
});
