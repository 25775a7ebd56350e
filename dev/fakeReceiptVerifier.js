export function createFakeReceiptVerifier() {
  return {};
}
