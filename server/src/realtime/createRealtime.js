import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createAdapterPool } from './createAdapterPool.js';

const MAX_SOCKET_PAYLOAD_BYTES = 128 * 1024;
// A larger batch passes through a table, so a later one can arrive before it.
// PostgreSQL refuses exactly 8,000 bytes, which the adapter's default threshold would send.
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;
// Closes a connection whose handshake was refused, or never sent.
const HANDSHAKE_TIMEOUT_MS = 15_000;
const BATCH_EVENT = 'batch';

/** Creates the socket server. Its rooms span every process that uses the same database. */
export function createRealtime({ databaseUrl, timeoutMs, logger }) {
  const pool = createAdapterPool({ databaseUrl, timeoutMs, logger });
  const socketServer = new Server({
    serveClient: false,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler: error => logger.error({ err: error }, 'Socket adapter error'),
    }),
  });

  const unpublishedEvents = [];

  function countLocalSockets(userId) {
    return socketServer.sockets.adapter.rooms.get(`user:${userId}`)?.size ?? 0;
  }

  function emitLocally({ userIds, eventName, payload }) {
    // Socket.IO encodes the payload even for empty rooms.
    if (userIds.some(userId => countLocalSockets(userId) > 0)) {
      socketServer.local.to(userIds.map(userId => `user:${userId}`)).emit(eventName, payload);
    }
  }

  // The events of one iteration of the event loop share one NOTIFY. A plain broadcast sends one
  // for each event, which lowers the saturation throughput in benchmark:chat.
  function publishEvents() {
    if (unpublishedEvents.length > 0) {
      socketServer.serverSideEmit(BATCH_EVENT, unpublishedEvents.splice(0));
    }
  }

  function disconnectRoom(room) {
    publishEvents();
    socketServer.in(room).disconnectSockets(true);
  }

  socketServer.on(BATCH_EVENT, events => events.forEach(emitLocally));

  return {
    socketServer,
    listLocalSockets: () => [...socketServer.of('/').sockets.values()],
    countLocalSockets,
    joinRooms(socket, { userId, sessionId }) {
      socket.join([`user:${userId}`, `session:${sessionId}`]);
    },
    /** Emits to every phone of each of `userIds`. */
    emitToUsers(userIds, eventName, payload = {}) {
      // Socket.IO treats an empty room list as every socket.
      if (userIds.length > 0) {
        const event = { userIds, eventName, payload };
        emitLocally(event);
        unpublishedEvents.push(event);
        setImmediate(publishEvents);
      }
    },
    disconnectUser: userId => disconnectRoom(`user:${userId}`),
    disconnectSession: sessionId => disconnectRoom(`session:${sessionId}`),
    /** Closes this process's sockets, which makes their phones reconnect. Emitting still works. */
    closeSockets: () => socketServer.engine.close(),
    async close() {
      publishEvents();
      await socketServer.close();
      await pool.end();
    },
  };
}
