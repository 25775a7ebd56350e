import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, addReply, fillChat, getMatches } from '../support/chat.js';
import { createWoman, FIXTURE_RENDITIONS } from '../support/factories.js';
import {
  connectGuardian,
  createFamily,
  createSharedChat,
  getSharedChats,
  getSharedTexts,
  readChat,
  recordEvents,
  requestSharedMessages,
  shareChat,
  unshareChat,
} from '../support/guardian.js';
import { postBlock } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function markChatRead(guardian, { matchId, sequence }) {
  return guardian.http.put(`/guardian/chats/${matchId}/read`, { upToSequence: sequence });
}

function findNotifications({ userId }) {
  return server.database.queryRows('SELECT type FROM notifications WHERE user_id = $1', [userId]);
}

/** Creates a chat to which the guardian was added after 40 messages. His notice is unread. */
async function createChatWithHistory() {
  const family = await createFamily(server);
  await fillChat(server, family.man, family.matchId, 40);
  await shareChat(family.woman, family.matchId);
  return family;
}

describe('GET /guardian/chats', () => {
  it('lists the chats of several members, the latest first', async () => {
    const { man, guardian, matchId } = await createSharedChat(server);
    const secondChat = await createSharedChat(server, { guardian });

    await addMessage(server, man, matchId);

    const matchIds = (await getSharedChats(guardian)).map(chat => chat.matchId);
    assert.deepEqual(matchIds, [matchId, secondChat.matchId]);
  });

  it('gives only the first name of a member who is hidden from the guardian', async () => {
    const { man, guardian } = await createSharedChat(server, {
      guardian: await createWoman(server),
    });

    await postBlock(man, guardian);

    const [{ otherMember }] = await getSharedChats(guardian);
    assert.deepEqual(otherMember, { userId: man.userId, firstName: 'Yusuf', profile: null });
  });
});

describe('GET /guardian/chats/:matchId/messages', () => {
  it('pages back to the notice and no further', async () => {
    const { woman, guardian, matchId } = await createChatWithHistory();
    await Promise.all(Array.from({ length: 50 }, () => addMessage(server, woman, matchId)));

    const lastPage = (await requestSharedMessages(guardian, matchId)).data;
    const beforeSequence = lastPage.messages[0].sequence;
    const firstPage = (await requestSharedMessages(guardian, matchId, { beforeSequence })).data;

    assert.deepEqual(
      [lastPage.hasMore, firstPage.hasMore, firstPage.messages.map(({ type }) => type)],
      [true, false, ['guardian_added']],
    );
  });

  it('empties the quotation of an earlier message', async () => {
    const { woman, man, guardian, matchId } = await createFamily(server);
    const earlierMessage = await addMessage(server, man, matchId);
    await shareChat(woman, matchId);

    await addReply(server, woman, earlierMessage);

    const { messages } = (await requestSharedMessages(guardian, matchId)).data;
    const expected = { senderId: null, isRemoved: false, body: '' };
    assert.deepEqual(messages.at(-1).replyTo, expected);
  });

  it('does not reveal the number of earlier messages', async () => {
    const { woman, guardian, matchId } = await createChatWithHistory();

    await addReply(server, woman, await addMessage(server, woman, matchId));

    const { messages } = (await requestSharedMessages(guardian, matchId)).data;
    assert.deepEqual(JSON.stringify(messages).match(/(?<="sequence":)\d+/g), ['1', '2', '3']);
  });

  it('omits a message without lastSeenSequence until its sender has read the notice', async () => {
    const { man, guardian, matchId } = await createChatWithHistory();

    await addMessage(server, man, matchId, 'Queued');
    await readChat(server, man, matchId);
    await addMessage(server, man, matchId, 'Informed');

    assert.deepEqual(await getSharedTexts(guardian, matchId), ['Informed']);
  });

  it('starts at the remaining addition of a guardian of both members', async () => {
    const { woman, man, guardian, matchId } = await createSharedChat(server);
    await connectGuardian(man, guardian);
    await addMessage(server, man, matchId, 'First');
    await shareChat(man, matchId);
    await addMessage(server, man, matchId, 'Second');

    await unshareChat(woman, matchId);

    assert.deepEqual(await getSharedTexts(guardian, matchId), ['Second']);
  });
});

describe("the other member's profile", () => {
  it('has no distance or score', async () => {
    const { man, guardian } = await createSharedChat(server);

    const { data } = await guardian.http.get(`/profiles/${man.userId}`);

    assert.deepEqual([data.profession, data.distanceKm, data.score], ['Architecte', null, null]);
  });

  it('has blurred photos', async () => {
    const { man, guardian } = await createSharedChat(server);

    const response = await guardian.http.get(`/photos/${man.photoIds[0]}`, {
      responseType: 'arraybuffer',
    });

    assert.deepEqual(response.data, FIXTURE_RENDITIONS.blurred);
  });
});

describe("a guardian's unread messages", () => {
  it('are those of both members after his position', async () => {
    const { woman, man, guardian, matchId } = await createSharedChat(server);
    await markChatRead(guardian, await addMessage(server, man, matchId));

    await addMessage(server, woman, matchId);
    await addMessage(server, man, matchId);

    assert.equal((await getSharedChats(guardian))[0].unreadCount, 2);
  });

  for (const sequence of [2, 2 ** 31 - 1]) {
    it(`are cleared by upToSequence ${sequence}, counted from his notice`, async () => {
      const { woman, guardian, matchId } = await createChatWithHistory();
      await addMessage(server, woman, matchId);

      await markChatRead(guardian, { matchId, sequence });

      const [{ readSequence, unreadCount }] = await getSharedChats(guardian);
      assert.deepEqual([readSequence, unreadCount], [2, 0]);
    });
  }

  it('keep one notification for the chat', async () => {
    const { woman, man, guardian, matchId } = await createSharedChat(server);

    await Promise.all([addMessage(server, woman, matchId), addMessage(server, man, matchId)]);

    assert.deepEqual(await findNotifications(guardian), [{ type: 'guardian_message' }]);
  });

  it('lose their notification when he reads them', async () => {
    const { man, guardian, matchId } = await createSharedChat(server);

    await markChatRead(guardian, await addMessage(server, man, matchId));

    assert.deepEqual(await findNotifications(guardian), []);
  });

  it('lose their notification when he is removed', async () => {
    const { woman, guardian, matchId } = await createSharedChat(server);

    await unshareChat(woman, matchId);

    assert.deepEqual(await findNotifications(guardian), []);
  });

  it('raise no notification with his switch off', async () => {
    const { woman, guardian, matchId } = await createFamily(server);
    await guardian.http.patch('/me', { notifications: { messages: false } });

    await shareChat(woman, matchId);

    assert.deepEqual(await findNotifications(guardian), []);
  });
});

describe('a guardian', () => {
  it('cannot write, react, type or send a read receipt', async () => {
    const { man, guardian, matchId } = await createSharedChat(server);
    const { id } = await addMessage(server, man, matchId);
    const { socket } = await recordEvents(server, guardian);

    const acks = await Promise.all([
      socket.emitWithAck('message:send', { matchId, body: 'Salam', clientId: '1' }),
      socket.emitWithAck('reaction:set', { messageId: id, emoji: '👍' }),
      socket.emitWithAck('typing:start', { matchId }),
      socket.emitWithAck('message:read', { matchId, upToId: id }),
    ]);

    assert.deepEqual(new Set(acks.map(ack => ack.error?.code)), new Set(['not_found']));
  });

  it('causes no event or read tick by reading', async () => {
    const { man, guardian, matchId } = await createSharedChat(server);
    const message = await addMessage(server, man, matchId);
    const { takeEvents } = await recordEvents(server, man);

    await markChatRead(guardian, message);

    assert.deepEqual(await takeEvents(), []);
    assert.equal((await getMatches(man))[0].lastMessage.readAt, null);
  });

  it('cannot use Discover without onboarding', async () => {
    const { guardian } = await createSharedChat(server);

    assert.equal((await guardian.http.get('/discovery')).status, 403);
  });
});
