import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

export function createDatabaseAdapter(options) {
  // WatermelonDB installs its JSI mode through the bridge, which the New Architecture lacks.
  return new SQLiteAdapter({ ...options, jsi: false });
}
