/** Terminates every other connection to the database of the pg `client`, and returns their count. */
export async function terminateConnections(client) {
  const { rowCount } = await client.query(
    `SELECT pg_terminate_backend(pid)
     FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND pid <> pg_backend_pid()`,
  );
  return rowCount;
}
