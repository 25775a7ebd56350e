export function createFakeSubscriptions() {
  return {};
}
