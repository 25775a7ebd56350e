import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// By default pg parses a date as local midnight, which shifts it by the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
// Only counts use bigint, and they fit in a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Creates a pool of at most `maxConnectionCount` connections that survives their termination. */
export function createPool({ databaseUrl, maxConnectionCount, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, a LISTEN connection never notices that the database's host has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation takes longer than the queries that it would speed up.
    options: '-c jit=off',
  });
  const logConnectionError = error => logger.warn({ err: error }, 'Database connection lost');
  // An 'error' event without a listener ends the process. The pool reports idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
