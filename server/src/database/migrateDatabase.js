import fs from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(databaseUrl, logger) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}

/** Throws if a migration is pending. It applies none, since older servers may still be running. */
export async function assertMigrated(database) {
  const { tableName } = await database.queryRow("SELECT to_regclass('migrations') AS table_name");
  const rows = tableName ? await database.queryRows('SELECT name FROM migrations') : [];
  const appliedFileNames = rows.map(row => `${row.name}.sql`);
  const fileNames = await fs.readdir(MIGRATIONS_DIRECTORY);
  const pendingFileName = fileNames.sort().find(fileName => !appliedFileNames.includes(fileName));
  if (pendingFileName) {
    throw new Error(`Migration ${pendingFileName} is pending until this version's server starts`);
  }
}
