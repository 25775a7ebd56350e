import assert, { AssertionError } from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertSameShape } from '../support/assertSameShape.js';

describe('assertSameShape', () => {
  it('accepts different values of the same types', () => {
    assert.doesNotThrow(() => assertSameShape({ ids: ['a'] }, { ids: ['b', 'c'] }));
  });

  for (const [description, fixture, actual] of [
    ['null in place of an object', { match: null }, { match: { id: 'a' } }],
    ['an object in place of null', { match: { id: 'a' } }, { match: null }],
    ['an empty array in place of items', { labels: [] }, { labels: ['scam'] }],
    ['items in place of an empty array', { labels: ['scam'] }, { labels: [] }],
    ['an item without a key', [{ id: 'a' }], [{ id: 'a', version: 1 }]],
    ['an extra key', { id: 'a', version: 1 }, { id: 'a' }],
    ['a value of another type', { version: '1' }, { version: 1 }],
  ]) {
    it(`throws for a fixture with ${description}`, () => {
      assert.throws(() => assertSameShape(fixture, actual), AssertionError);
    });
  }
});
