async function getBackendId(connection) {
  return (await connection.query('SELECT pg_backend_pid() AS pid')).rows[0].pid;
}

/**
 * Throws if a pooler moves the connections of `database` between backends, as in transaction mode.
 * LISTEN, prepared statements and the migration lock would then fail at random.
 */
export async function assertSessionPooling(database) {
  const connection = await database.pool.connect();
  try {
    const backendId = await getBackendId(connection);
    // Such a pooler gives the idle backend of `connection` to this transaction.
    const hasOwnBackend = await database.runTransaction(
      async transaction =>
        (await getBackendId(transaction.connection)) !== backendId &&
        (await getBackendId(connection)) === backendId,
    );
    if (!hasOwnBackend) {
      throw new Error('The pooler of DATABASE_URL must be in session mode, not transaction mode');
    }
  } finally {
    connection.release();
  }
}
