export function createAccountProvider() {
  return {};
}
