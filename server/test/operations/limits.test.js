import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { connectSocket, createHttpClient, waitForEvent } from '../support/clients.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { lockTable } from './support/lockTable.js';

const rateLimits = { authentication: 2, request: 2, upload: 1, socketEvent: 2 };
const server = await startTestServer({ config: { rateLimits } });
const secondServer = await createDevelopmentServer(server.context.config);
const secondServerUrl = await secondServer.listen();
after(async () => {
  await secondServer.close();
  await server.close();
});

async function createMemberAtRequestLimit() {
  const member = await createWoman(server);
  await member.http.get('/me');
  await member.http.get('/me');
  return member;
}

describe('rate limits', () => {
  it('returns 429 rate_limit_exceeded past the request limit', async () => {
    const member = await createMemberAtRequestLimit();

    const response = await member.http.get('/me');

    assert.equal(response.status, 429);
    assert.equal(response.data.error.code, 'rate_limit_exceeded');
  });

  it('counts the requests of one member across servers', async () => {
    const member = await createWoman(server);
    const secondClient = createHttpClient(secondServerUrl, member.getAccessToken);
    await member.http.get('/me');
    await secondClient.get('/me');

    const response = await secondClient.get('/me');

    assert.equal(response.status, 429);
  });

  it('counts the uploads of one member across servers', async () => {
    const member = await createWoman(server);
    await member.http.post('/media');

    const response = await createHttpClient(secondServerUrl, member.getAccessToken).post('/media');

    assert.equal(response.data.error.message, 'The upload limit is 1 a minute');
  });

  it('accepts requests again after a minute', async test => {
    const member = await createMemberAtRequestLimit();
    await member.http.get('/me');

    test.mock.timers.enable({ apis: ['Date'], now: Date.now() + 61_000 });

    assert.equal((await member.http.get('/me')).status, 200);
  });

  it('does not count another member at the same address', async () => {
    await createMemberAtRequestLimit();
    const otherMember = await createWoman(server);

    assert.equal((await otherMember.http.get('/me')).status, 200);
  });

  it('returns 429 past the authentication limit of one address', async () => {
    const postSession = () => server.http.post('/auth/session', { identityToken: 'invalid' });
    await postSession();
    await postSession();

    assert.equal((await postSession()).status, 429);
  });

  it('acks rate_limit_exceeded past the socket event limit', async () => {
    const socket = await connectSocket(server, await createWoman(server));
    await socket.emitWithAck('typing:start', {});
    await socket.emitWithAck('typing:start', {});

    const ack = await socket.emitWithAck('typing:start', {});

    assert.equal(ack.error.code, 'rate_limit_exceeded');
  });

  it('refuses a socket event at once when the limit is already pending', async test => {
    const socket = await connectSocket(server, await createWoman(server));
    const lock = await lockTable(server, 'rate_limits');
    test.after(() => lock.releaseLock());
    socket.emit('typing:start', {});
    await lock.waitForBlockedStatement();
    socket.emit('typing:start', {});
    socket.emit('typing:start', {});

    const ack = await socket.emitWithAck('typing:start', {});

    assert.equal(ack.error.code, 'rate_limit_exceeded');
  });
});

describe('size limits', () => {
  it('returns 413 payload_too_large for a JSON body over 16 KB', async () => {
    const member = await createWoman(server);

    const response = await member.http.patch('/me', { locale: 'x'.repeat(17_000) });

    assert.equal(response.status, 413);
    assert.equal(response.data.error.code, 'payload_too_large');
  });

  it('closes a socket that sends over 128 KB', async () => {
    const socket = await connectSocket(server, await createWoman(server));
    const disconnection = waitForEvent(socket, 'disconnect');

    socket.emit('message:send', { body: 'x'.repeat(132_000) });

    assert.equal(await disconnection, 'transport close');
  });
});
