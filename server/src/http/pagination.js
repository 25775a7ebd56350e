import { ApiError } from './ApiError.js';
import { validateInput } from './validateInput.js';

export function createCursorError() {
  return new ApiError('validation_failed', 'cursor must be a nextCursor of this route', {
    cursor: 'invalid',
  });
}

/**
 * Returns the sort key that the query parameter `cursor` encodes, validated by `keySchema`, or null
 * for the first page.
 */
export function decodeCursor(cursor, keySchema) {
  if (cursor === undefined) {
    return null;
  }
  try {
    return validateInput(keySchema, JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw createCursorError();
  }
}

/**
 * Turns `rows`, queried with a limit of `pageSize + 1`, into `{rows, nextCursor}`.
 * `getSortKey(row)` returns the object that decodeCursor gives back for the next page.
 */
export function createPage(rows, pageSize, getSortKey) {
  if (rows.length <= pageSize) {
    return { rows, nextCursor: null };
  }
  const sortKey = getSortKey(rows[pageSize - 1]);
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
  };
}
