/** Returns `values` with `value` removed if it is present, or else appended. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter(item => item !== value) : [...values, value];
}
