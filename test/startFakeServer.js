import { once } from 'node:events';
import http from 'node:http';
import { registerCleanup } from './cleanups.js';
import { createFakeApi } from './createFakeApi.js';
import { createFakeSocketServer } from './createFakeSocketServer.js';

/**
 * Serves the fake API and the fake socket server on loopback until the test ends.
 * @param {object} responses A script for each route, as `api.setResponse` takes.
 */
export async function startFakeServer(responses = {}) {
  const api = createFakeApi();
  for (const [route, script] of Object.entries(responses)) {
    api.setResponse(route, script);
  }
  const httpServer = http.createServer(api.app);
  const sockets = createFakeSocketServer(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    const closing = sockets.close();
    httpServer.closeAllConnections();
    return closing;
  }
  registerCleanup(stopServer);

  return { url: `http://127.0.0.1:${httpServer.address().port}`, api, sockets, stopServer };
}
