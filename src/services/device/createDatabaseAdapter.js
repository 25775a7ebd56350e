export function createDatabaseAdapter() {
  return {};
}
