export function BlockSheet() {
  return null;
}
