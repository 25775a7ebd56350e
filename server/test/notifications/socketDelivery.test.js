import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { sendMessage } from '../../src/features/chat/service.js';
import { createNotification } from '../../src/features/notifications/service.js';
import { addMessage } from '../support/chat.js';
import { connectSocket, createSocket, waitForEvent, waitUntil } from '../support/clients.js';
import { postSwipe } from '../support/discoveryRequests.js';
import { createMan, createMatchedPair, createSwipe, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { likeMutually, storeNotification } from './support.js';

const PHOTO_REJECTION = { type: 'photo_rejected', reason: 'no_face' };
// Events arrive in order, so every earlier notification has arrived once this one has.
const SENTINEL = { type: 'profile_approved' };

const server = await startTestServer();
after(() => server.close());

/** Resolves to the notifications that `socket` receives before the sentinel. */
async function collectNotifications(socket) {
  const notifications = [];
  socket.on('notification:new', notification => notifications.push(notification));
  await waitUntil(() => notifications.at(-1)?.type === SENTINEL.type);
  return notifications.filter(({ type }) => type !== SENTINEL.type);
}

async function getNotificationsOnConnect(member) {
  server.clock.advanceTime({ minutes: 1 });
  await storeNotification(server, member, SENTINEL);
  return collectNotifications(createSocket(server, member));
}

async function createNotifiedPair(womanAttributes) {
  const [woman, man] = [await createWoman(server, womanAttributes), await createMan(server)];
  return { woman, man, matchId: await likeMutually(woman, man) };
}

describe('notification:new while connected', () => {
  it('notifies both members of a new match', async () => {
    const [woman, man] = [await createWoman(server), await createMan(server)];
    await createSwipe(server, woman, man);
    const womanEvent = waitForEvent(await connectSocket(server, woman), 'notification:new');
    const manEvent = waitForEvent(await connectSocket(server, man), 'notification:new');

    await postSwipe(man, woman);

    assert.equal((await womanEvent).userId, man.userId);
    assert.equal((await manEvent).userId, woman.userId);
  });

  it('notifies of a message without its text or sender', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const event = waitForEvent(await connectSocket(server, woman), 'notification:new');

    await sendMessage(server.context, man.userId, { matchId, body: 'Salam', clientId: 'first' });

    const { id, ...content } = await event;
    assert.deepEqual(content, {
      type: 'message',
      matchId,
      userId: null,
      reason: null,
      isSilent: false,
    });
  });

  it('omits a message when the message switch is off', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await woman.http.patch('/me', { notifications: { messages: false } });
    const notifications = collectNotifications(await connectSocket(server, woman));

    await addMessage(server, man, matchId);

    await storeNotification(server, woman, SENTINEL);
    assert.deepEqual(await notifications, []);
  });

  it('omits a notification whose transaction rolls back', async () => {
    const member = await createWoman(server);
    const notifications = collectNotifications(await connectSocket(server, member));

    const failingTransaction = server.database.runTransaction(async transaction => {
      await createNotification(server.context, transaction, member.userId, PHOTO_REJECTION);
      throw new Error('Scripted rollback');
    });

    await assert.rejects(failingTransaction, /Scripted rollback/);
    await storeNotification(server, member, SENTINEL);
    assert.deepEqual(await notifications, []);
  });
});

describe('notification:new on connect', () => {
  it('delivers a match that was made while the app was closed', async () => {
    const { woman, man, matchId } = await createNotifiedPair();

    const [{ id, ...content }] = await getNotificationsOnConnect(woman);

    assert.deepEqual(content, {
      type: 'match',
      matchId,
      userId: man.userId,
      reason: null,
      isSilent: false,
    });
  });

  it('delivers a silent match when the match switch is off', async () => {
    const { woman } = await createNotifiedPair({ user: { notifiesMatches: false } });

    const [notification] = await getNotificationsOnConnect(woman);

    assert.equal(notification.isSilent, true);
  });

  it('delivers an unseen rejection again, with its reason', async () => {
    const member = await createWoman(server);
    await storeNotification(server, member, PHOTO_REJECTION);
    await getNotificationsOnConnect(member);

    const [{ type, reason }] = await getNotificationsOnConnect(member);

    assert.deepEqual([type, reason], ['photo_rejected', 'no_face']);
  });

  it('omits a notification that was marked seen', async () => {
    const member = await createWoman(server);
    await storeNotification(server, member, PHOTO_REJECTION);
    const [{ id }] = await getNotificationsOnConnect(member);

    await member.http.put(`/notifications/${id}/seen`);

    assert.deepEqual(await getNotificationsOnConnect(member), []);
  });

  it('keeps a notification that another member marks seen', async () => {
    const { woman, man } = await createNotifiedPair();
    const [notification] = await getNotificationsOnConnect(woman);

    await man.http.put(`/notifications/${notification.id}/seen`);

    assert.deepEqual(await getNotificationsOnConnect(woman), [notification]);
  });

  it('omits a match that was unmatched since', async () => {
    const { woman, man, matchId } = await createNotifiedPair();

    await man.http.delete(`/matches/${matchId}`);

    assert.deepEqual(await getNotificationsOnConnect(woman), []);
  });

  it('omits a match that a block has ended', async () => {
    const { woman, man } = await createNotifiedPair();

    await man.http.post('/blocks', { blockedId: woman.userId });

    assert.deepEqual(await getNotificationsOnConnect(woman), []);
  });

  it('omits a match whose other member is suspended', async () => {
    const { woman, man } = await createNotifiedPair();

    await server.database.executeStatement("UPDATE users SET status = 'suspended' WHERE id = $1", [
      man.userId,
    ]);

    assert.deepEqual(await getNotificationsOnConnect(woman), []);
  });

  it('delivers a message that was sent while the app was closed', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);

    const message = await addMessage(server, man, matchId);

    const [{ id, type }] = await getNotificationsOnConnect(woman);
    assert.deepEqual([id, type], [message.id, 'message']);
  });
});
