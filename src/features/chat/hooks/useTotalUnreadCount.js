export function useTotalUnreadCount() {
  return 0;
}
