import { once } from 'node:events';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting requests, and resolves once those in progress have been answered. */
export async function closeHttpServer(httpServer) {
  // A proxy would otherwise go on sending requests on its open connections.
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  // close() ends only the connections that are idle when it is called.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
}
