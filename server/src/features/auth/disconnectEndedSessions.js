import { findEndedSessionIds } from './queries.js';

/**
 * Disconnects those of `sockets` whose session has ended. A socket misses the disconnection that
 * comes with the end of its session if it is still connecting, or if the adapter is reconnecting.
 */
export async function disconnectEndedSessions({ database }, sockets) {
  const sessionIds = sockets.map(socket => socket.data.sessionId);
  const endedSessionIds = new Set(await findEndedSessionIds(database, sessionIds));
  for (const socket of sockets) {
    if (endedSessionIds.has(socket.data.sessionId)) {
      socket.disconnect(true);
    }
  }
}
