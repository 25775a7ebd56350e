import { array, object } from 'yup';
import {
  CHILDREN_STATUSES,
  HEAD_COVERINGS,
  PROMPT_IDS,
  SMOKING_FREQUENCIES,
  TRADITIONS,
} from '../enums.js';
import {
  MAX_HEIGHT_CM,
  MAX_PROMPT_ANSWER_LENGTH,
  MAX_PROMPT_COUNT,
  MIN_HEIGHT_CM,
} from '../limits.js';
import { MARRIAGE_PLAN_ANSWERS, MARRIAGE_PLAN_QUESTIONS } from '../marriagePlans.js';
import {
  createBooleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createTextSchema,
} from './fields.js';

// A card quotes an answer as one paragraph.
function joinLines(text) {
  return typeof text === 'string' ? text.replace(/\n+/g, ' ') : text;
}

function hasDistinctIds(prompts = []) {
  // An item can be null here, because yup tests the array before its items.
  return new Set(prompts.map(prompt => prompt?.promptId)).size === prompts.length;
}

// The cast value has lost its unknown keys.
function hasOnlyKnownQuestions(_plans, { originalValue = {} }) {
  return Object.keys(originalValue).every(question => MARRIAGE_PLAN_QUESTIONS.includes(question));
}

const promptSchema = object({
  promptId: createEnumSchema(PROMPT_IDS).required('required'),
  answer: createTextSchema(MAX_PROMPT_ANSWER_LENGTH).transform(joinLines).required('required'),
});

export const promptsSchema = array(promptSchema.typeError('invalid').required('invalid'))
  .typeError('invalid')
  .nonNullable('required')
  .max(MAX_PROMPT_COUNT, 'too_many')
  .test('distinct', 'duplicate', hasDistinctIds);

export const marriagePlansSchema = object(
  Object.fromEntries(
    Object.entries(MARRIAGE_PLAN_ANSWERS).map(([question, answers]) => [
      question,
      createEnumSchema(answers),
    ]),
  ),
)
  // yup's own default, an empty object, would erase the plans when a request omits them.
  .default(undefined)
  .typeError('invalid')
  .nonNullable('required')
  .test('questions', 'invalid', hasOnlyKnownQuestions);

export const FACT_SCHEMAS = {
  tradition: createEnumSchema(TRADITIONS).nullable(),
  isConvert: createBooleanSchema().nullable(),
  headCovering: createEnumSchema(HEAD_COVERINGS).nullable(),
  smoking: createEnumSchema(SMOKING_FREQUENCIES).nullable(),
  childrenStatus: createEnumSchema(CHILDREN_STATUSES).nullable(),
  heightCm: createIntegerSchema(MIN_HEIGHT_CM, MAX_HEIGHT_CM).nullable(),
};
