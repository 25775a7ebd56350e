import pg from 'pg';
import { waitUntil } from '../../support/clients.js';

/**
 * Locks `tableName` on a new connection, which holds the server's next write to it in flight. The
 * `mode` 'ACCESS EXCLUSIVE' holds reads too.
 */
export async function lockTable(server, tableName, mode = 'EXCLUSIVE') {
  const client = new pg.Client(server.context.config.databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN ${mode} MODE`);

  async function hasBlockedStatement(statementPattern) {
    // pg_stat_activity is otherwise constant within a transaction.
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ $1`,
      [statementPattern],
    );
    return rowCount > 0;
  }

  return {
    client,
    waitForBlockedStatement: (pattern = '') => waitUntil(() => hasBlockedStatement(pattern)),
    releaseLock: () => client.end(),
  };
}
