export function createBrowserLocation() {
  return {};
}
