export function SelfieScreen() {
  return null;
}
