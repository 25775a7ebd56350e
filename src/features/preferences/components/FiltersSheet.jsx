export function FiltersSheet() {
  return null;
}
