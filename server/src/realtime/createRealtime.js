import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../database/createPool.js';

const MAX_SOCKET_PAYLOAD_BYTES = 128 * 1024;
// One connection listens. The other publishes, which keeps this process's events in order.
const ADAPTER_CONNECTION_COUNT = 2;

// The adapter replaces a terminated LISTEN connection without releasing it, which would exhaust
// the pool.
function releaseTerminatedClients(pool) {
  const acquiredClients = new Set();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.connection.on('end', () => {
      setImmediate(() => acquiredClients.has(client) && client.release(true));
    });
  });
}

/** Creates the socket server. Its rooms span every process that uses the same database. */
export function createRealtime({ databaseUrl, logger }) {
  const pool = createPool({ databaseUrl, maxConnectionCount: ADAPTER_CONNECTION_COUNT, logger });
  releaseTerminatedClients(pool);
  const socketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: error => logger.error({ err: error }, 'Socket adapter error'),
    }),
  });

  return {
    socketServer,
    joinRooms(socket, { userId, sessionId }) {
      socket.join([`user:${userId}`, `session:${sessionId}`]);
    },
    /** Emits to every phone of each of `userIds`. */
    emitToUsers(userIds, eventName, payload = {}) {
      // Socket.IO treats an empty room list as every socket.
      if (userIds.length > 0) {
        socketServer.to(userIds.map(userId => `user:${userId}`)).emit(eventName, payload);
      }
    },
    disconnectUser: userId => socketServer.in(`user:${userId}`).disconnectSockets(true),
    disconnectSession: sessionId => socketServer.in(`session:${sessionId}`).disconnectSockets(true),
    /** Closes the sockets and the HTTP server that they are attached to. */
    async close() {
      await socketServer.close();
      await pool.end();
    },
  };
}
