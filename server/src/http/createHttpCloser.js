import { once } from 'node:events';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Returns a function that stops accepting requests, and resolves once the rest are answered. */
export function createHttpCloser(httpServer) {
  const connections = new Set();
  httpServer.on('connection', connection => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  function closeIdleConnections() {
    httpServer.closeIdleConnections();
    // Node counts a connection as idle only after its first request.
    for (const connection of connections) {
      if (connection.bytesRead === 0) {
        connection.destroy();
      }
    }
  }

  return async function closeHttpServer() {
    // A proxy would otherwise go on sending requests on its open connections.
    httpServer.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    // close() ends only the connections that are idle when it is called.
    const idleTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
  };
}
