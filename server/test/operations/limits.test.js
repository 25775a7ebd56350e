import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { connectSocket, createHttpClient, waitForEvent, waitUntil } from '../support/clients.js';
import { createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { UNREACHABLE_RATE_LIMITS } from '../support/unreachableRateLimits.js';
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

  it('counts a socket connection and its events without a statement', async () => {
    const member = await createWoman(server);

    await (await connectSocket(server, member)).emitWithAck('typing:start', {});

    const counters = await server.database.queryRows('SELECT key FROM rate_limits WHERE key ~ $1', [
      member.userId,
    ]);
    assert.deepEqual(counters, [{ key: `authentication:${member.userId}` }]);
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

    assert.equal((await member.http.get('/matches')).status, 200);
  });

  it('does not refuse another member at the same address', async () => {
    await (await createMemberAtRequestLimit()).http.get('/me');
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
});

describe('parallel requests of one member', { timeout: 30_000 }, () => {
  /** Sends `requestCount` Discover requests that wait for `tableName`, until one is refused. */
  async function sendBurst(test, { tableName = 'search_profiles', requestCount = 6 } = {}) {
    const accessToken = await (await createWoman(server)).getAccessToken();
    const http = createHttpClient(unlimitedServerUrl, () => accessToken);
    const lock = await lockTable(server, tableName, 'ACCESS EXCLUSIVE');
    const responses = Array.from({ length: requestCount }, () => http.get('/discovery'));
    test.after(() => Promise.all([lock.releaseLock(), ...responses]));
    return { http, lock, refusal: await Promise.race(responses) };
  }

  it('scan for candidates one at a time', async test => {
    const { lock } = await sendBurst(test);
    await lock.waitForBlockedStatement('get_candidate_page');

    const scanCount = await server.database.executeStatement(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ $1`,
      ['get_candidate_page'],
    );

    assert.equal(scanCount, 1);
  });

  it('receive 429 with Retry-After past five scans', async test => {
    const { refusal } = await sendBurst(test);

    assert.deepEqual([refusal.status, refusal.headers['retry-after']], [429, '1']);
  });

  it('receive 429 past 64 that are being authenticated', async test => {
    const { refusal } = await sendBurst(test, { tableName: 'sessions', requestCount: 65 });

    assert.equal(refusal.data.error.message, 'The limit is 64 requests at once');
  });

  it('receive the same 429 again before the request logger', async test => {
    const { http, refusal } = await sendBurst(test);

    const { status, data, headers } = await waitUntil(async () => {
      const response = await http.get('/discovery');
      return !response.headers['x-request-id'] && response;
    });

    assert.deepEqual([status, data, headers['retry-after']], [429, refusal.data, '1']);
  });

  it("leave the member's other routes open", async test => {
    const { http } = await sendBurst(test);

    assert.equal((await http.get('/me')).status, 200);
  });

  it('are accepted again after the scans end', async test => {
    const { http, lock } = await sendBurst(test);

    await lock.releaseLock();

    assert.ok(await waitUntil(async () => (await http.get('/discovery')).status === 200));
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
