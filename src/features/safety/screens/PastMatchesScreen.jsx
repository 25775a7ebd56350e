export function PastMatchesScreen() {
  return null;
}
