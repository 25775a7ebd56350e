import { createPool } from '../database/createPool.js';

// One connection listens. The other publishes, which keeps this process's notifications in order.
const CONNECTION_COUNT = 2;

/** Creates the pool of Socket.IO's PostgreSQL adapter. */
export function createAdapterPool({ databaseUrl, logger }) {
  const pool = createPool({ databaseUrl, maxConnectionCount: CONNECTION_COUNT, logger });

  // The adapter replaces a terminated LISTEN client without releasing it, which would exhaust the
  // pool.
  const acquiredClients = new Set();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.on('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}
