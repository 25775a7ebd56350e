import assert from 'node:assert/strict';

/**
 * Asserts that the app's `fixture` has the keys and value types of the server's `actual` body.
 * Null matches any type, and arrays are compared by their first items.
 */
export function assertSameShape(fixture, actual, path = 'body') {
  if (fixture === null || actual === null) {
    return;
  }
  assert.equal(typeof fixture, typeof actual, `Type of ${path}`);
  assert.equal(Array.isArray(fixture), Array.isArray(actual), `Array type of ${path}`);
  if (Array.isArray(actual)) {
    assertSameShape(fixture[0] ?? null, actual[0] ?? null, `${path}[0]`);
  } else if (typeof actual === 'object') {
    assert.deepEqual(
      { [path]: Object.keys(fixture).sort() },
      { [path]: Object.keys(actual).sort() },
    );
    for (const key of Object.keys(actual)) {
      assertSameShape(fixture[key], actual[key], `${path}.${key}`);
    }
  }
}
