import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { sendMessage } from '../../src/features/chat/service.js';
import { connectSocket, waitForEvent, waitUntil } from '../support/clients.js';
import { createMan, createMatch, createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { likeMutually, storeNotification } from './support.js';

const server = await startTestServer();
const { pushSender } = server.context;
after(() => server.close());

function registerToken(member, token) {
  return member.http.put('/me/push-token', { token });
}

async function createRegisteredWoman(user) {
  const woman = await createWoman(server, { user });
  const token = randomUUID();
  await registerToken(woman, token);
  return { woman, token };
}

/** Returns the payloads sent to `token`, without their random ids. */
function getPayloads(token) {
  return pushSender.sentPushes
    .filter(push => push.token === token)
    .map(({ payload: { id, ...content } }) => content);
}

function getPushedTypes(token) {
  return getPayloads(token).map(payload => payload.type);
}

describe('the push sender', () => {
  it('receives a match without the name, photo or id of the other member', async () => {
    const { woman, token } = await createRegisteredWoman();

    const matchId = await likeMutually(woman, await createMan(server));

    assert.deepEqual(getPayloads(token), [
      {
        type: 'match',
        matchId,
        reason: null,
        title: 'New match',
        body: 'You like each other. Start the conversation.',
      },
    ]);
  });

  it('receives a message without its text', async () => {
    const { woman, token } = await createRegisteredWoman();
    const man = await createMan(server);
    const matchId = await createMatch(server, woman, man);

    await sendMessage(server.context, man.userId, { matchId, body: 'Salam', clientId: 'first' });

    assert.deepEqual(await waitUntil(() => getPayloads(token)[0]), {
      type: 'message',
      matchId,
      reason: null,
      title: 'New message',
      body: 'Open the chat to read it.',
    });
  });

  it("receives a rejection with its reason in the member's language", async () => {
    const { woman, token } = await createRegisteredWoman({ locale: 'fr' });

    await storeNotification(server, woman, { type: 'photo_rejected', reason: 'no_face' });

    const [{ title, body }] = getPayloads(token);
    assert.deepEqual([title, body], ['Une photo a été refusée', 'Motif\u00A0: Visage non visible']);
  });

  it('receives no match when the match switch is off', async () => {
    const { woman, token } = await createRegisteredWoman({ notifiesMatches: false });

    await likeMutually(woman, await createMan(server));

    assert.deepEqual(getPayloads(token), []);
  });

  it('receives a moderation decision when both switches are off', async () => {
    const { woman, token } = await createRegisteredWoman({
      notifiesMatches: false,
      notifiesMessages: false,
    });

    await storeNotification(server, woman, { type: 'selfie_verified' });

    assert.deepEqual(getPushedTypes(token), ['selfie_verified']);
  });

  it('can reject without failing the swipe', async testContext => {
    const { woman } = await createRegisteredWoman();
    testContext.mock.method(pushSender, 'sendPush', () =>
      Promise.reject(new Error('Simulated sendPush failure')),
    );

    const matchId = await likeMutually(woman, await createMan(server));

    assert.equal((await woman.http.get('/matches')).data.matches[0].id, matchId);
  });

  it('can be null, as in production', async () => {
    const { woman } = await createRegisteredWoman();
    const event = waitForEvent(await connectSocket(server, woman), 'notification:new');
    const context = { ...server.context, pushSender: null };

    await storeNotification({ ...server, context }, woman, { type: 'selfie_verified' });

    assert.equal((await event).type, 'selfie_verified');
  });
});

describe('PUT /me/push-token', () => {
  it('keeps one token for each phone of a member', async () => {
    const { woman, token } = await createRegisteredWoman();
    await registerToken(await signInMember(server, woman.subject), 'second-phone-token');

    await storeNotification(server, woman, { type: 'selfie_verified' });

    assert.deepEqual(getPushedTypes(token), ['selfie_verified']);
    assert.deepEqual(getPushedTypes('second-phone-token'), ['selfie_verified']);
  });

  it('moves a token to the latest session that registers it', async () => {
    const { woman, token } = await createRegisteredWoman();
    const nextMember = await createMan(server);

    await registerToken(nextMember, token);

    await storeNotification(server, woman, { type: 'selfie_verified' });
    await storeNotification(server, nextMember, { type: 'profile_approved' });
    assert.deepEqual(getPushedTypes(token), ['profile_approved']);
  });

  it('accepts one token from five sessions at once', async () => {
    const members = await Promise.all([1, 2, 3, 4, 5].map(() => signInMember(server)));

    const responses = await Promise.all(members.map(member => registerToken(member, 'shared')));

    assert.deepEqual(
      responses.map(response => response.status),
      [200, 200, 200, 200, 200],
    );
  });

  it('stops the pushes at sign-out', async () => {
    const { woman, token } = await createRegisteredWoman();

    await woman.http.delete('/auth/session', { data: { refreshToken: woman.refreshToken } });

    await storeNotification(server, woman, { type: 'selfie_verified' });
    assert.deepEqual(getPayloads(token), []);
  });

  it('stops the pushes when the session expires', async () => {
    const { woman, token } = await createRegisteredWoman();

    server.clock.advanceTime({ days: 91 });

    await storeNotification(server, woman, { type: 'selfie_verified' });
    assert.deepEqual(getPayloads(token), []);
  });

  it('returns 400 for a token of 513 characters', async () => {
    const response = await registerToken(await signInMember(server), 'x'.repeat(513));

    assert.deepEqual(response.data.error.fields, { token: 'too_long' });
  });
});
