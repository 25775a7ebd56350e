import { FACT_FIELDS } from '@wiama/common/enums.js';
import { MAX_PROMPT_COUNT } from '@wiama/common/limits.js';
import { listAnsweredQuestions, MARRIAGE_PLAN_QUESTIONS } from '@wiama/common/marriagePlans.js';

export function countPrompts({ prompts }) {
  const answeredPrompts = prompts.filter(prompt => prompt.answer !== '');
  return { current: answeredPrompts.length, total: MAX_PROMPT_COUNT };
}

export function countMarriagePlans({ marriagePlans }) {
  const answeredQuestions = listAnsweredQuestions(marriagePlans);
  return { current: answeredQuestions.length, total: MARRIAGE_PLAN_QUESTIONS.length };
}

/** Returns `{name, current, total}` for each optional part of `profile`. */
export function countOptionalAnswers(profile) {
  // One fact completes the part, so that completion never requires a sensitive one.
  const hasFact = FACT_FIELDS.some(field => profile[field] !== null);
  return [
    { name: 'prompts', ...countPrompts(profile) },
    { name: 'marriagePlans', ...countMarriagePlans(profile) },
    { name: 'bio', current: profile.bio === '' ? 0 : 1, total: 1 },
    { name: 'facts', current: hasFact ? 1 : 0, total: 1 },
  ];
}
