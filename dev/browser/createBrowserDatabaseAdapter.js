export function createBrowserDatabaseAdapter() {
  return {};
}
