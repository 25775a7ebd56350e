export function FakeNotificationBanner() {
  return null;
}
