export function createBrowserPermissions() {
  return {};
}
