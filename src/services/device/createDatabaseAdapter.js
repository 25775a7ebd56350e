import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

export function createDatabaseAdapter(options) {
  // JSI mode needs RCTCxxBridge on iOS, which is now a stub, and a separate module on Android.
  return new SQLiteAdapter({ ...options, jsi: false });
}
