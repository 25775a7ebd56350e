import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, describe, it } from 'node:test';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { connectSocket, createHttpClient, waitForEvent, waitUntil } from '../support/clients.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { lockTable } from './support/lockTable.js';

const server = await startTestServer();
after(() => server.close());

/** Closes a second server while it processes a request, and resolves to that request's response. */
async function closeDuringRequest(member) {
  const closingServer = await createDevelopmentServer(server.context.config);
  const http = createHttpClient(await closingServer.listen(), member.getAccessToken);
  const lock = await lockTable(server, 'users');
  const response = http.patch('/me', { locale: 'fr' });
  await lock.waitForBlockedStatement();

  const shutdown = closingServer.close();
  await waitUntil(() => !closingServer.httpServer.listening);
  await lock.releaseLock();
  await shutdown;
  return response;
}

describe('graceful shutdown', () => {
  it('finishes a request in flight', async () => {
    const response = await closeDuringRequest(await createWoman(server));

    assert.equal(response.data.user.locale, 'fr');
  });

  it('publishes the events of that request to the other servers', async () => {
    const member = await createWoman(server);
    const event = waitForEvent(await connectSocket(server, member), 'account:changed');

    await closeDuringRequest(member);

    assert.deepEqual(await event, {});
  });

  it('closes a connection that has sent no request', async test => {
    const closingServer = await createDevelopmentServer(server.context.config);
    const { hostname, port } = new URL(await closingServer.listen());
    const connection = net.connect(port, hostname);
    test.after(() => connection.destroy());
    await once(closingServer.httpServer, 'connection');

    await Promise.all([closingServer.close(), waitUntil(() => connection.closed)]);

    assert.equal(closingServer.context.database.pool.ended, true);
  });
});
