import { createPool } from '../database/createPool.js';

const NOTIFY_STATEMENT = 'SELECT pg_notify($1, $2)';

/**
 * Creates the pool of Socket.IO's PostgreSQL adapter, which listens through `connect` and publishes
 * through `query`. Each has one connection, which keeps this process's notifications in order.
 */
export function createAdapterPool(poolOptions) {
  const listenerPool = createPool({ ...poolOptions, maxConnectionCount: 1 });
  const publisherPool = createPool({ ...poolOptions, maxConnectionCount: 1 });
  const pendingQueries = new Set();
  let listener = null;
  listenerPool.on('release', () => (listener = null));

  return {
    async connect() {
      const client = await listenerPool.connect();
      listener = client;
      // The adapter replaces a terminated client without releasing it.
      client.once('end', () => {
        if (client === listener) {
          client.release(true);
        }
      });
      return client;
    },
    query(text, values) {
      // With a name, the statement that publishes every event is parsed and planned only once.
      const name = text === NOTIFY_STATEMENT ? 'publishNotification' : undefined;
      const query = publisherPool.query({ name, text, values });
      pendingQueries.add(query);
      return query.finally(() => pendingQueries.delete(query));
    },
    /** Publishes the pending notifications, which pg would drop, then closes both connections. */
    async end() {
      while (pendingQueries.size > 0) {
        await Promise.allSettled(pendingQueries);
      }
      await Promise.all([listenerPool.end(), publisherPool.end()]);
    },
  };
}
