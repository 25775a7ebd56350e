export function useLikeCount() {
  return 0;
}
