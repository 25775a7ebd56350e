import { MARRIAGE_PLAN_ANSWERS } from '@wiama/common/marriagePlans.js';
import fc from 'fast-check';

const answerEntries = Object.entries(MARRIAGE_PLAN_ANSWERS).map(([question, answers]) => [
  question,
  fc.constantFrom(...answers),
]);

/** Generates a profile's `marriagePlans`, in which any question can be unanswered. */
export const marriagePlansArbitrary = fc.record(Object.fromEntries(answerEntries), {
  requiredKeys: [],
});
