export function createTestDatabaseFactory() {
  return () => ({});
}
