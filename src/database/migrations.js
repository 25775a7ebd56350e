import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';

// Each schema version after the first needs a `{toVersion, steps}` entry. Without one, WatermelonDB
// resets the database on update, which discards unsent messages and drafts.
export const migrations = schemaMigrations({ migrations: [] });
