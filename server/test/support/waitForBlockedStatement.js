import { waitUntil } from './clients.js';

/** Resolves once a statement in `database` is waiting for a lock. */
export function waitForBlockedStatement(database) {
  return waitUntil(() =>
    database.queryRow(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    ),
  );
}
