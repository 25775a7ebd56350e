import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { markMessagesRead } from '../../src/features/chat/service.js';
import { addMessage } from '../support/chat.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createPair, postSwipe, putSwipe } from '../support/discoveryRequests.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  createWoman,
  signInMember,
} from '../support/factories.js';
import { postBlock, suspendMember } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';
import { likeMutually, storeNotification } from './support.js';

const server = await startTestServer();
after(() => server.close());

async function fetchNotifications(member) {
  return (await member.http.get('/notifications')).data.notifications;
}

async function fetchValues(member, fieldName) {
  return (await fetchNotifications(member)).map(notification => notification[fieldName]);
}

function markSeen(member, { id }) {
  return member.http.put(`/notifications/${id}/seen`);
}

describe('GET /notifications', () => {
  it('returns the payload of notification:new', async () => {
    const { woman, man } = await createPair(server);
    const event = waitForEvent(await connectSocket(server, woman), 'notification:new');

    await likeMutually(woman, man);

    assert.deepEqual(await fetchNotifications(woman), [await event]);
  });

  it('marks nothing seen', async () => {
    const woman = await createWoman(server);
    await storeNotification(server, woman, { type: 'selfie_verified' });

    await fetchNotifications(woman);

    assert.deepEqual(await fetchValues(woman, 'type'), ['selfie_verified']);
  });

  it('returns the newest 100, oldest first', async () => {
    const woman = await createWoman(server);
    await server.database.executeStatement(
      `INSERT INTO notifications (id, user_id, type, created_at)
       SELECT gen_random_uuid(), $1, 'profile_approved', $2 FROM generate_series(1, 100)`,
      [woman.userId, server.clock.now()],
    );
    server.clock.advanceTime({ minutes: 1 });

    await storeNotification(server, woman, { type: 'selfie_verified' });

    const types = await fetchValues(woman, 'type');
    assert.deepEqual([types.length, types.at(-1)], [100, 'selfie_verified']);
  });
});

describe('a message notification', () => {
  async function createUnreadChat() {
    const pair = await createMatchedPair(server);
    return { ...pair, message: await addMessage(server, pair.man, pair.matchId) };
  }

  it('holds neither the text nor the sender', async () => {
    const { woman, matchId, message } = await createUnreadChat();

    assert.deepEqual(await fetchNotifications(woman), [
      { id: message.id, type: 'message', matchId, userId: null, reason: null, isSilent: false },
    ]);
  });

  it('has the same id on the socket', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const event = waitForEvent(await connectSocket(server, woman), 'notification:new');

    await addMessage(server, man, matchId);

    assert.deepEqual(await fetchValues(woman, 'id'), [(await event).id]);
  });

  it('is not listed for the sender', async () => {
    const { man } = await createUnreadChat();

    assert.deepEqual(await fetchNotifications(man), []);
  });

  it('is listed once for each unread chat, with the id of its last message', async () => {
    const { woman, man, matchId } = await createUnreadChat();
    const otherMan = await createMan(server);
    const otherMatchId = await createMatch(server, woman, otherMan);
    const otherMessage = await addMessage(server, otherMan, otherMatchId);
    server.clock.advanceTime({ minutes: 1 });

    const lastMessage = await addMessage(server, man, matchId);

    assert.deepEqual(await fetchValues(woman, 'id'), [otherMessage.id, lastMessage.id]);
  });

  it('is removed when another phone reads the chat', async () => {
    const { woman, matchId, message } = await createUnreadChat();
    const otherPhone = await connectSocket(server, await signInMember(server, woman.subject));

    await otherPhone.emitWithAck('message:read', { matchId, upToId: message.id });

    assert.deepEqual(await fetchNotifications(woman), []);
  });

  it('stays while a later message is unread', async () => {
    const { woman, man, matchId, message } = await createUnreadChat();
    const laterMessage = await addMessage(server, man, matchId);

    await markMessagesRead(server.context, woman.userId, { matchId, upToId: message.id });

    assert.deepEqual(await fetchValues(woman, 'id'), [laterMessage.id]);
  });

  it('leaves the message unread when it is marked seen', async () => {
    const { woman, message } = await createUnreadChat();

    await markSeen(woman, message);

    assert.equal((await woman.http.get('/matches')).data.matches[0].unreadCount, 1);
  });

  it('cannot be marked seen by the sender or a third member', async () => {
    const { woman, man, message } = await createUnreadChat();

    await markSeen(man, message);
    await markSeen(await createWoman(server), message);

    assert.deepEqual(await fetchValues(woman, 'id'), [message.id]);
  });

  for (const [cause, applyCause] of Object.entries({
    'it is marked seen': ({ woman, message }) => markSeen(woman, message),
    'the switch is off': ({ woman }) =>
      woman.http.patch('/me', { notifications: { messages: false } }),
    'the match has ended': ({ man, matchId }) => man.http.delete(`/matches/${matchId}`),
    'the sender is blocked': ({ woman, man }) => postBlock(woman, man),
    'the sender is suspended': async ({ man }) =>
      suspendMember(server, await createModerator(server), man),
  })) {
    it(`is omitted when ${cause}`, async () => {
      const chat = await createUnreadChat();

      await applyCause(chat);

      assert.deepEqual(await fetchNotifications(chat.woman), []);
    });
  }
});

describe('a like notification', () => {
  async function createLikedWoman() {
    const { woman, man } = await createPair(server);
    await postSwipe(man, woman);
    const [notification] = await fetchNotifications(woman);
    return { woman, man, notification };
  }

  it('names neither the sender nor the action', async () => {
    const { woman, man } = await createPair(server);
    const event = waitForEvent(await connectSocket(server, woman), 'notification:new');

    await postSwipe(man, woman, 'superlike');

    const { id, ...content } = await event;
    assert.deepEqual(content, {
      type: 'like',
      matchId: null,
      userId: null,
      reason: null,
      isSilent: false,
    });
  });

  it('is stored once for simultaneous likes', async () => {
    const woman = await createWoman(server);
    const men = await Promise.all([1, 2, 3].map(() => createMan(server)));

    await Promise.all(men.map(man => postSwipe(man, woman)));

    assert.deepEqual(await fetchValues(woman, 'type'), ['like']);
  });

  it('keeps its id when another like arrives', async () => {
    const { woman, notification } = await createLikedWoman();

    await postSwipe(await createMan(server), woman);

    assert.deepEqual(await fetchValues(woman, 'id'), [notification.id]);
  });

  it('is stored again after it was seen', async () => {
    const { woman, notification } = await createLikedWoman();
    await markSeen(woman, notification);

    await postSwipe(await createMan(server), woman);

    assert.deepEqual(await fetchValues(woman, 'type'), ['like']);
  });

  it('is omitted when the only like is withdrawn', async () => {
    const { woman, man } = await createLikedWoman();

    await putSwipe(man, woman, 'pass');

    assert.deepEqual(await fetchNotifications(woman), []);
  });

  it('gets a new id for a like that follows a withdrawn one', async () => {
    const { woman, man, notification } = await createLikedWoman();
    await putSwipe(man, woman, 'pass');

    await postSwipe(await createMan(server), woman);

    const [{ id }] = await fetchNotifications(woman);
    assert.notEqual(id, notification.id);
  });

  it('is not stored while the switch is off', async () => {
    const { woman, man } = await createPair(server);
    await woman.http.patch('/me', { notifications: { likes: false } });

    await postSwipe(man, woman);

    await woman.http.patch('/me', { notifications: { likes: true } });
    assert.deepEqual(await fetchNotifications(woman), []);
  });
});
