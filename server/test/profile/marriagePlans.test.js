import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { compareMarriagePlans, MARRIAGE_PLAN_ANSWERS } from '@wiama/common/marriagePlans.js';
import fc from 'fast-check';

describe('compareMarriagePlans', () => {
  for (const [firstAnswer, secondAnswer, agreedQuestions, questionsToDiscuss] of [
    ['yes', 'yes', ['children'], []],
    ['yes', 'either', ['children'], []],
    ['either', 'either', ['children'], []],
    ['yes', 'no', [], ['children']],
    ['either', undefined, [], []],
    ['yes', 'answer_from_a_newer_server', [], []],
  ]) {
    it(`compares ${firstAnswer} with ${secondAnswer}`, () => {
      const result = compareMarriagePlans({ children: firstAnswer }, { children: secondAnswer });

      assert.deepEqual(result, { agreedQuestions, questionsToDiscuss });
    });
  }

  it('gives both members the same result', () => {
    const answerEntries = Object.entries(MARRIAGE_PLAN_ANSWERS).map(([question, answers]) => [
      question,
      fc.constantFrom(...answers),
    ]);
    const plans = fc.record(Object.fromEntries(answerEntries), { requiredKeys: [] });

    const property = fc.property(plans, plans, (first, second) => {
      assert.deepEqual(compareMarriagePlans(first, second), compareMarriagePlans(second, first));
    });

    fc.assert(property, { seed: 1 });
  });
});
