import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { connectSocket, createHttpClient, waitForEvent } from '../support/clients.js';
import { createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { UNREACHABLE_RATE_LIMITS } from '../support/unreachableRateLimits.js';
import { waitForRateLimitCount } from '../support/waitForRateLimitCount.js';
import { lockTable } from './support/lockTable.js';

const rateLimits = {
  invalidAuthentication: 2,
  authentication: 2,
  request: 2,
  discovery: 1,
  upload: 1,
  socketEvent: 2,
};
const server = await startTestServer({ config: { rateLimits } });
const secondServer = await createDevelopmentServer(server.context.config);
const secondServerUrl = await secondServer.listen();
const unlimitedServer = await createDevelopmentServer({
  ...server.context.config,
  rateLimits: UNREACHABLE_RATE_LIMITS,
});
const unlimitedServerUrl = await unlimitedServer.listen();
after(async () => {
  await Promise.all([secondServer.close(), unlimitedServer.close()]);
  await server.close();
});

async function createMemberAtRequestLimit() {
  const member = await createWoman(server);
  await member.http.get('/me');
  await member.http.get('/me');
  return member;
}

function postRefresh(refreshToken) {
  return server.http.post('/auth/refresh', { refreshToken });
}

async function exceedAddressLimit() {
  await Promise.all([postRefresh(), postRefresh(), postRefresh()]);
}

describe('rate limits', () => {
  it('returns 429 rate_limit_exceeded past the request limit', async () => {
    const member = await createMemberAtRequestLimit();

    const response = await member.http.get('/me');

    assert.equal(response.status, 429);
    assert.equal(response.data.error.code, 'rate_limit_exceeded');
  });

  it('gives the seconds until the limit resets in Retry-After', async () => {
    const member = await createMemberAtRequestLimit();

    const response = await member.http.get('/me');

    assert.match(response.headers['retry-after'], /^([1-5]\d|60)$/);
  });

  it('counts the Discover requests of one member across servers', async () => {
    const member = await createWoman(server);
    const secondClient = createHttpClient(secondServerUrl, member.getAccessToken);
    await member.http.get('/discovery');

    const response = await secondClient.post('/discovery/count', {});

    assert.equal(response.data.error.message, 'The discovery limit is 1 a minute');
  });

  it('refuses a member past the Discover limit without a statement', async test => {
    const member = await createWoman(server);
    await member.http.get('/discovery');
    await member.http.get('/discovery');
    const query = test.mock.method(server.database.pool, 'query');

    const response = await member.http.get('/discovery');

    assert.deepEqual([response.status, query.mock.callCount()], [429, 0]);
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

  it("returns 429 past the limit on one address's invalid attempts", async () => {
    const postSession = () => server.http.post('/auth/session', { identityToken: 'invalid' });
    await postSession();
    await postSession();

    assert.equal((await postSession()).status, 429);
  });

  for (const [action, sendRequest, expectedStatus] of [
    ['refresh', ({ refreshToken }) => postRefresh(refreshToken), 200],
    [
      'sign-in',
      ({ subject }) => server.http.post('/auth/session', { identityToken: `dev:${subject}` }),
      200,
    ],
    ['sign-out', ({ http }) => http.delete('/auth/session'), 204],
  ]) {
    it(`accepts a valid ${action} from an address that is past its limit`, async () => {
      const member = await signInMember(server);
      await exceedAddressLimit();

      assert.equal((await sendRequest(member)).status, expectedStatus);
    });
  }

  it('returns 429 past the authentication limit of one member', async () => {
    const { refreshToken } = await signInMember(server);
    await postRefresh(refreshToken);

    assert.equal((await postRefresh(refreshToken)).status, 429);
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

describe('parallel requests of one member', () => {
  async function createClient() {
    const { getAccessToken, userId } = await createWoman(server);
    return { userId, http: createHttpClient(unlimitedServerUrl, getAccessToken) };
  }

  /** Starts five Discover requests in turn, whose scans wait for a lock until `test` ends. */
  async function startBlockedScans(test, { http, userId }) {
    const lock = await lockTable(server, 'search_profiles', 'ACCESS EXCLUSIVE');
    const responses = [];
    test.after(() => Promise.all([lock.releaseLock(), ...responses]));
    while (responses.length < 5) {
      responses.push(http.get('/discovery'));
      await waitForRateLimitCount(server, `request:${userId}`, responses.length);
    }
    await lock.waitForBlockedStatement('get_candidate_page');
  }

  it('scan for candidates one at a time', async test => {
    await startBlockedScans(test, await createClient());

    const scanCount = await server.database.executeStatement(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ $1`,
      ['get_candidate_page'],
    );

    assert.equal(scanCount, 1);
  });

  it('get 429 with Retry-After past five scans', async test => {
    const client = await createClient();
    await startBlockedScans(test, client);

    const response = await client.http.post('/discovery/count', {});

    assert.deepEqual([response.status, response.headers['retry-after']], [429, '1']);
  });

  it('get 429 past 64 on any route', async () => {
    const { http } = await createClient();
    const lock = await lockTable(server, 'rate_limits');
    const responses = Array.from({ length: 65 }, () => http.get('/me/export'));

    const firstResponse = await Promise.race(responses);

    await Promise.all([lock.releaseLock(), ...responses]);
    assert.equal(firstResponse.status, 429);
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
