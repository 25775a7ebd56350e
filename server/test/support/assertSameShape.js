import assert from 'node:assert/strict';

function describeShape(value) {
  if (value === null) {
    return 'null';
  }
  if (Array.isArray(value)) {
    return value.slice(0, 1).map(describeShape);
  }
  if (typeof value === 'object') {
    return Object.fromEntries(Object.keys(value).map(key => [key, describeShape(value[key])]));
  }
  return typeof value;
}

/**
 * Asserts that the app's `fixture` has the keys and value types of the server's `actual` body.
 * Arrays are compared by their first items. Null matches only null, and an empty array only an
 * empty array, so an optional value needs a test in which it is present.
 */
export function assertSameShape(fixture, actual) {
  assert.deepEqual(describeShape(actual), describeShape(fixture));
}
