import { MODERATED_FIELDS, PROMPT_IDS } from './enums.js';

const SINGLE_ANSWER_FIELDS = MODERATED_FIELDS.filter(field => field !== 'prompts');

export function getPromptField(promptId) {
  return `prompts.${promptId}`;
}

/**
 * What a moderator can name as faulty. Each prompt's answer is named separately, and `photos` only
 * for a reported profile and its corrections.
 */
export const REJECTABLE_FIELDS = [
  ...SINGLE_ANSWER_FIELDS,
  ...PROMPT_IDS.map(getPromptField),
  'photos',
];

/** Returns the answers of a profile, a revision or a snapshot, keyed by REJECTABLE_FIELDS. */
export function getReviewedAnswers({ prompts = [], ...values }) {
  return Object.fromEntries([
    ...SINGLE_ANSWER_FIELDS.filter(field => field in values).map(field => [field, values[field]]),
    ...prompts.map(({ promptId, answer }) => [getPromptField(promptId), answer]),
  ]);
}
