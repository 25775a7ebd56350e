import path from 'node:path';
import { runner } from 'node-pg-migrate';

/** Applies the pending migrations. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(databaseUrl, logger) {
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}
