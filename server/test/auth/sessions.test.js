import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { connectSocket, waitForEvent, waitUntil } from '../support/clients.js';
import { signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function postSession(subject = randomUUID()) {
  return server.http.post('/auth/session', { identityToken: `dev:${subject}` });
}

function postRefresh(refreshToken) {
  return server.http.post('/auth/refresh', { refreshToken });
}

function deleteSession({ refreshToken }) {
  return server.http.delete('/auth/session', { data: { refreshToken } });
}

function getAccount(accessToken) {
  return server.http.get('/me', { headers: { Authorization: `Bearer ${accessToken}` } });
}

describe('POST /auth/session', () => {
  it('creates an account in onboarding for an unknown subject', async () => {
    const response = await postSession();

    assert.equal(response.data.user.status, 'onboarding');
  });

  it('creates one account for parallel sign-ins of one subject', async () => {
    const subject = randomUUID();

    const responses = await Promise.all([1, 2, 3, 4].map(() => postSession(subject)));

    assert.equal(new Set(responses.map(response => response.data.user.id)).size, 1);
  });

  it('returns 401 for an identity token that the verifier refuses', async () => {
    const response = await server.http.post('/auth/session', { identityToken: 'invalid' });

    assert.equal(response.status, 401);
    assert.equal(response.data.error.code, 'identity_token_invalid');
  });

  it('does not negotiate compression of the tokens', async () => {
    const { headers } = await postSession();

    assert.doesNotMatch(headers.vary ?? '', /Accept-Encoding/);
  });

  it('stores no part of the refresh token', async () => {
    const { data } = await postSession();

    const storedText = JSON.stringify(await server.database.queryRows('TABLE sessions'));

    const storedParts = data.refreshToken.split('.').filter(part => storedText.includes(part));
    assert.deepEqual(storedParts, []);
  });
});

describe('access token', () => {
  it('is accepted after 14 minutes', async () => {
    const { data } = await postSession();
    server.clock.advanceTime({ minutes: 14 });

    assert.equal((await getAccount(data.accessToken)).status, 200);
  });

  it('is refused after 15 minutes', async () => {
    const { data } = await postSession();
    server.clock.advanceTime({ minutes: 15 });

    assert.equal((await getAccount(data.accessToken)).status, 401);
  });

  it('is required by the socket handshake', async () => {
    const connection = connectSocket(server, { getAccessToken: () => undefined });

    await assert.rejects(connection, error => error.data.error.code === 'unauthorized');
  });
});

describe('POST /auth/refresh', () => {
  it('returns a working access token and a different refresh token', async () => {
    const member = await signInMember(server);

    const { data } = await postRefresh(member.refreshToken);

    assert.notEqual(data.refreshToken, member.refreshToken);
    assert.equal((await getAccount(data.accessToken)).status, 200);
  });

  it('returns the same refresh token when a lost response is requested again', async () => {
    const member = await signInMember(server);
    const lostResponse = await postRefresh(member.refreshToken);
    server.clock.advanceTime({ days: 2 });

    const response = await postRefresh(member.refreshToken);

    assert.equal(response.data.refreshToken, lostResponse.data.refreshToken);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const member = await signInMember(server);
    const secondPair = (await postRefresh(member.refreshToken)).data;
    const thirdPair = (await postRefresh(secondPair.refreshToken)).data;

    const response = await postRefresh(member.refreshToken);

    assert.equal(response.status, 401);
    assert.equal((await postRefresh(thirdPair.refreshToken)).status, 401);
  });

  it('returns 401 after 90 idle days', async () => {
    const member = await signInMember(server);
    server.clock.advanceTime({ days: 91 });

    const response = await postRefresh(member.refreshToken);

    assert.equal(response.data.error.code, 'refresh_token_invalid');
  });
});

describe('DELETE /auth/session', () => {
  it('invalidates both tokens', async () => {
    const member = await signInMember(server);

    await deleteSession(member);

    assert.equal((await member.http.get('/me')).status, 401);
    assert.equal((await postRefresh(member.refreshToken)).status, 401);
  });

  it('ends the session when it receives only the access token', async () => {
    const member = await signInMember(server);

    await member.http.delete('/auth/session');

    assert.equal((await postRefresh(member.refreshToken)).status, 401);
  });

  it("disconnects the session's socket", async () => {
    const member = await signInMember(server);
    const disconnection = waitForEvent(await connectSocket(server, member), 'disconnect');

    await deleteSession(member);

    assert.equal(await disconnection, 'io server disconnect');
  });

  it("keeps the session of the member's other phone", async () => {
    const firstPhone = await signInMember(server);
    const secondPhone = await signInMember(server, firstPhone.subject);

    await deleteSession(firstPhone);

    assert.equal((await secondPhone.http.get('/me')).status, 200);
  });
});

describe('the sessions of one member', () => {
  async function signInPhones(subject, phoneCount) {
    const phones = [];
    for (let index = 0; index < phoneCount; index += 1) {
      phones.push(await signInMember(server, subject));
      server.clock.advanceTime({ minutes: 1 });
    }
    return phones;
  }

  it('stay at 10 after 15 parallel sign-ins', async () => {
    const { subject, userId } = await signInMember(server);

    await Promise.all(Array.from({ length: 15 }, () => postSession(subject)));

    const statement = 'SELECT FROM sessions WHERE user_id = $1';
    assert.equal(await server.database.executeStatement(statement, [userId]), 10);
  });

  it('lose the least recently refreshed one at the 11th sign-in', async () => {
    const [firstPhone, secondPhone] = await signInPhones(randomUUID(), 10);
    await postRefresh(firstPhone.refreshToken);

    await postSession(firstPhone.subject);

    assert.equal((await firstPhone.http.get('/me')).status, 200);
    assert.equal((await secondPhone.http.get('/me')).status, 401);
  });

  it('lose the socket of the session that the 11th sign-in ends', async () => {
    const [firstPhone] = await signInPhones(randomUUID(), 10);
    const disconnection = waitForEvent(await connectSocket(server, firstPhone), 'disconnect');

    await postSession(firstPhone.subject);

    assert.equal(await disconnection, 'io server disconnect');
  });
});

describe('the sockets of one member', () => {
  async function connectSockets(member, socketCount) {
    const attempts = Array.from({ length: socketCount }, () => connectSocket(server, member));
    return (await Promise.allSettled(attempts)).flatMap(({ value }) => value ?? []);
  }

  it('stay at 20 after 25 parallel connections', async () => {
    const sockets = await connectSockets(await signInMember(server), 25);

    assert.equal(sockets.length, 20);
  });

  it('include a new one after one of 20 closes', async () => {
    const member = await signInMember(server);
    const [firstSocket] = await connectSockets(member, 20);

    firstSocket.disconnect();

    const socket = await waitUntil(async () => (await connectSockets(member, 1))[0]);
    assert.equal(socket.connected, true);
  });
});
