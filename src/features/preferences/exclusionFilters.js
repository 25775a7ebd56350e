import { MARRIAGE_PLAN_ANSWERS, MARRIAGE_PLAN_QUESTIONS } from '@wiama/common/marriagePlans.js';

/** Returns the opposite of the answer in `plans` to `question`, or undefined if it has none. */
export function findOppositeAnswer(plans, question) {
  const [firstAnswer, secondAnswer] = MARRIAGE_PLAN_ANSWERS[question];
  return { [firstAnswer]: secondAnswer, [secondAnswer]: firstAnswer }[plans[question]];
}

/** Returns the values of EXCLUSION_FILTERS that can exclude someone for a member with `plans`. */
export function listAvailableFilters(plans) {
  return [
    ...MARRIAGE_PLAN_QUESTIONS.filter(question => findOppositeAnswer(plans, question)),
    'smoking',
  ];
}

/** Returns `exclusionFilters` without those that have no effect for a member with `plans`. */
export function listEffectiveFilters(exclusionFilters, plans) {
  const availableFilters = listAvailableFilters(plans);
  return exclusionFilters.filter(name => availableFilters.includes(name));
}
