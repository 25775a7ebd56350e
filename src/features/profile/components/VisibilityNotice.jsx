export function VisibilityNotice() {
  return null;
}
