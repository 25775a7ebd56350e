export function createPushService() {
  return {};
}
