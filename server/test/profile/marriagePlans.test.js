import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { compareMarriagePlans } from '@wiama/common/marriagePlans.js';
import fc from 'fast-check';
import { marriagePlansArbitrary } from '../support/marriagePlansArbitrary.js';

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
    const property = fc.property(
      marriagePlansArbitrary,
      marriagePlansArbitrary,
      (first, second) => {
        assert.deepEqual(compareMarriagePlans(first, second), compareMarriagePlans(second, first));
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
