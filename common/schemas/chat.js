import { object } from 'yup';
import { REACTION_EMOJIS, UNMATCH_MESSAGE_IDS } from '../enums.js';
import { MAX_CLIENT_ID_LENGTH, MAX_MESSAGE_LENGTH } from '../limits.js';
import {
  createBooleanSchema,
  createEnumSchema,
  createIdSchema,
  createIntegerSchema,
  createTextSchema,
  createTokenSchema,
} from './fields.js';

const MAX_DATABASE_INTEGER = 2 ** 31 - 1;
const DEFAULT_MATCH_PAGE_SIZE = 50;

export const MAX_MATCH_PAGE_SIZE = 500;
export const MESSAGE_PAGE_SIZE = 50;

export const matchPageSchema = object({
  limit: createIntegerSchema(1, MAX_MATCH_PAGE_SIZE).default(DEFAULT_MATCH_PAGE_SIZE),
});

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).required('required');

export const newMessageSchema = object({
  matchId: createIdSchema().required('required'),
  type: createEnumSchema(['text', 'guardian_contact']),
  // The server writes the body of a contact card.
  body: createTextSchema(MAX_MESSAGE_LENGTH).test(
    'required',
    'required',
    (body, { parent }) => Boolean(body) || parent.type === 'guardian_contact',
  ),
  replyToId: createIdSchema().nullable(),
  lastSeenSequence: createIntegerSchema(0, MAX_DATABASE_INTEGER).nullable(),
  clientId: createTokenSchema(MAX_CLIENT_ID_LENGTH).required('required'),
});

export const photoAccessSchema = object({ isGranted: createBooleanSchema().required('required') });

export const typingSchema = object({ matchId: createIdSchema().required('required') });

export const readReceiptSchema = object({
  matchId: createIdSchema().required('required'),
  upToId: createIdSchema().required('required'),
});

export const reactionSchema = object({
  messageId: createIdSchema().required('required'),
  emoji: createEnumSchema(REACTION_EMOJIS).nullable().defined('required'),
});

export const sequenceSchema = createIntegerSchema(1, MAX_DATABASE_INTEGER);

export const messagePageSchema = object({
  beforeSequence: sequenceSchema,
  afterVersion: createIntegerSchema(0, MAX_DATABASE_INTEGER).test(
    'exclusive',
    'invalid',
    (afterVersion, { parent }) => afterVersion === undefined || parent.beforeSequence === undefined,
  ),
});

export const unmatchSchema = object({
  unmatchMessageId: createEnumSchema(UNMATCH_MESSAGE_IDS).nullable(),
});
