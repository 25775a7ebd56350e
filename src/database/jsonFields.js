/** With `memo`, a JSON field's value keeps its identity until its column changes. */
export const JSON_OPTIONS = { memo: true };

export function sanitizeObject(value) {
  return value ?? null;
}

export function sanitizeList(value) {
  return value ?? [];
}
