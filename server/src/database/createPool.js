import pg from 'pg';
import { assertWritable } from './assertWritable.js';

const MAX_CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// PostgreSQL cancels a slow statement first. The client's timeout is for a server that hangs.
const CLIENT_TIMEOUT_MARGIN_MS = 1000;

// By default pg parses a date as local midnight, which shifts it by the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
// Only counts use bigint, and they fit in a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// PgBouncer refuses these settings as startup parameters.
async function configureSession(client, timeoutMs) {
  // JIT compilation takes longer than the queries that it would speed up.
  await client.query(`SET jit = off; SET statement_timeout = ${timeoutMs}`);
  await assertWritable(client);
}

/**
 * Creates a pool of at most `maxConnectionCount` connections that survives their termination.
 * `timeoutMs` limits each statement, and each wait for a connection.
 */
export function createPool({ databaseUrl, maxConnectionCount, timeoutMs, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: Math.min(timeoutMs, MAX_CONNECTION_TIMEOUT_MS),
    query_timeout: timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    // Without probes, a LISTEN connection never notices that the database's host has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    onConnect: client => configureSession(client, timeoutMs),
  });
  const logConnectionError = error => logger.warn({ err: error }, 'Database connection lost');
  // An 'error' event without a listener ends the process. The pool reports idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
