export function RangeFields() {
  return null;
}
