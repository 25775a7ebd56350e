import { waitUntil } from './clients.js';

/**
 * Terminates every other connection to the database of the pg `client`. Resolves to their count
 * once they have closed.
 */
export async function terminateConnections(client) {
  const { rows } = await client.query(
    `SELECT pid, pg_terminate_backend(pid)
     FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND pid <> pg_backend_pid()`,
  );
  const pids = rows.map(row => row.pid);
  await waitUntil(async () => {
    // pg_stat_activity is otherwise constant within a transaction.
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await client.query('SELECT FROM pg_stat_activity WHERE pid = ANY ($1)', [
      pids,
    ]);
    return rowCount === 0;
  });
  return pids.length;
}
