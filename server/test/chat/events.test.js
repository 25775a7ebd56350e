import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, createConnectedPair, getMatches, getMessagePage } from '../support/chat.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createMan, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

/** Creates a chat in which the woman has three unread messages, whose ids are `messageIds`. */
async function createUnreadChat() {
  const pair = await createConnectedPair(server);
  const messageIds = [];
  for (const body of ['One', 'Two', 'Three']) {
    messageIds.push((await addMessage(server, pair.man, pair.matchId, body)).id);
  }
  return { ...pair, messageIds };
}

describe('message:read', () => {
  it('emits the read position to the sender', async () => {
    const { woman, womanSocket, manSocket, matchId, messageIds } = await createUnreadChat();
    const receipt = waitForEvent(manSocket, 'message:read');

    await womanSocket.emitWithAck('message:read', { matchId, upToId: messageIds[1] });

    const { readerId, upToSequence } = await receipt;
    assert.deepEqual({ readerId, upToSequence }, { readerId: woman.userId, upToSequence: 2 });
  });

  it('leaves later messages unread', async () => {
    const { woman, womanSocket, matchId, messageIds } = await createUnreadChat();

    await womanSocket.emitWithAck('message:read', { matchId, upToId: messageIds[1] });

    assert.equal((await getMatches(woman))[0].unreadCount, 1);
  });

  it("clears the unread count on the reader's other phone", async () => {
    const { woman, womanSocket, matchId, messageIds } = await createUnreadChat();
    const secondSocket = await connectSocket(server, await signInMember(server, woman.subject));
    const receipt = waitForEvent(secondSocket, 'message:read');

    await womanSocket.emitWithAck('message:read', { matchId, upToId: messageIds[2] });

    assert.equal((await receipt).unreadCount, 0);
  });

  it("does not mark the reader's own messages", async () => {
    const { woman, manSocket, matchId, messageIds } = await createUnreadChat();

    await manSocket.emitWithAck('message:read', { matchId, upToId: messageIds[2] });

    assert.equal((await getMatches(woman))[0].unreadCount, 3);
  });

  it('gives each read message its own version', async () => {
    const { man, womanSocket, matchId, messageIds } = await createUnreadChat();

    await womanSocket.emitWithAck('message:read', { matchId, upToId: messageIds[1] });

    const { messages } = await getMessagePage(man, matchId, { afterVersion: 3 });
    assert.deepEqual(
      messages.map(({ body, version, readAt }) => ({ body, version, isRead: readAt !== null })),
      [
        { body: 'One', version: 4, isRead: true },
        { body: 'Two', version: 5, isRead: true },
      ],
    );
  });

  it('uses no version when it is repeated', async () => {
    const { womanSocket, matchId, messageIds } = await createUnreadChat();
    await womanSocket.emitWithAck('message:read', { matchId, upToId: messageIds[2] });

    const ack = await womanSocket.emitWithAck('message:read', { matchId, upToId: messageIds[2] });

    assert.deepEqual([ack.previousVersion, ack.version], [6, 6]);
  });

  it('refuses an upToId from another match', async () => {
    const { womanSocket, matchId } = await createUnreadChat();
    const [upToId] = (await createUnreadChat()).messageIds;

    const ack = await womanSocket.emitWithAck('message:read', { matchId, upToId });

    assert.equal(ack.error.code, 'not_found');
  });
});

describe('reaction:set', () => {
  function emitReaction(socket, { messageIds }, emoji) {
    return socket.emitWithAck('reaction:set', { messageId: messageIds[0], emoji });
  }

  async function getChangedEmojis({ man, matchId }) {
    const { messages } = await getMessagePage(man, matchId, { afterVersion: 3 });
    return messages[0].reactions.map(reaction => reaction.emoji).sort();
  }

  it('is emitted to the other member', async () => {
    const chat = await createUnreadChat();
    const reaction = waitForEvent(chat.manSocket, 'reaction:set');

    await emitReaction(chat.womanSocket, chat, '🤲');

    const { message } = await reaction;
    assert.deepEqual(message.reactions, [{ userId: chat.woman.userId, emoji: '🤲' }]);
  });

  it("replaces the member's previous reaction", async () => {
    const chat = await createUnreadChat();
    await emitReaction(chat.womanSocket, chat, '❤️');

    await emitReaction(chat.womanSocket, chat, '😂');

    assert.deepEqual(await getChangedEmojis(chat), ['😂']);
  });

  it("removes only the member's own reaction for a null emoji", async () => {
    const chat = await createUnreadChat();
    await emitReaction(chat.manSocket, chat, '👍');
    await emitReaction(chat.womanSocket, chat, '❤️');

    await emitReaction(chat.womanSocket, chat, null);

    assert.deepEqual(await getChangedEmojis(chat), ['👍']);
  });
});

for (const eventName of ['typing:start', 'typing:stop']) {
  it(`relays ${eventName} to the other member`, async () => {
    const { man, manSocket, womanSocket, matchId } = await createConnectedPair(server);
    const event = waitForEvent(womanSocket, eventName);

    manSocket.emit(eventName, { matchId });

    assert.deepEqual(await event, { matchId, userId: man.userId });
  });
}

describe('refused events', async () => {
  const chat = await createUnreadChat();
  const endedChat = await createUnreadChat();
  await endedChat.woman.http.delete(`/matches/${endedChat.matchId}`);
  const unmatchedSocket = await connectSocket(server, await createMan(server));

  // Unknown keys are ignored, so one payload is valid for every event.
  function createPayload({ matchId, messageIds: [messageId] }) {
    return { matchId, messageId, upToId: messageId, body: 'Salam', clientId: 'a', emoji: '👍' };
  }

  const eventNames = [
    'message:send',
    'message:read',
    'reaction:set',
    'typing:start',
    'typing:stop',
  ];
  for (const eventName of eventNames) {
    it(`${eventName} from an unmatched member is not_found`, async () => {
      const ack = await unmatchedSocket.emitWithAck(eventName, createPayload(chat));

      assert.equal(ack.error.code, 'not_found');
    });

    it(`${eventName} in an ended match is not_found`, async () => {
      const ack = await endedChat.manSocket.emitWithAck(eventName, createPayload(endedChat));

      assert.equal(ack.error.code, 'not_found');
    });

    it(`${eventName} with a null payload is validation_failed`, async () => {
      const ack = await chat.manSocket.emitWithAck(eventName, null);

      assert.equal(ack.error.code, 'validation_failed');
    });
  }

  for (const [eventName, overrides, expectedFields] of [
    ['message:send', { body: ' \n\u200B ' }, { body: 'required' }],
    ['message:send', { body: 'a\0b' }, { body: 'invalid_characters' }],
    ['message:send', { body: 'a'.repeat(1001) }, { body: 'too_long' }],
    ['message:send', { body: 5 }, { body: 'invalid' }],
    ['message:send', { clientId: undefined }, { clientId: 'required' }],
    ['message:send', { matchId: 'match-1' }, { matchId: 'invalid' }],
    ['message:read', { upToId: 3 }, { upToId: 'invalid' }],
    ['reaction:set', { emoji: '🍕' }, { emoji: 'invalid' }],
    ['reaction:set', { emoji: undefined }, { emoji: 'required' }],
    ['typing:start', { matchId: null }, { matchId: 'required' }],
  ]) {
    it(`${eventName} acks ${JSON.stringify(expectedFields)}`, async () => {
      const payload = { ...createPayload(chat), ...overrides };

      const ack = await chat.manSocket.emitWithAck(eventName, payload);

      assert.deepEqual(ack.error.fields, expectedFields);
    });
  }
});

describe('events that are emitted without waiting for their acks', () => {
  it('are handled in the order of emission', async () => {
    const { woman, manSocket, matchId } = await createConnectedPair(server);
    const bodies = Array.from({ length: 20 }, (_value, index) => `Message ${index}`);

    await Promise.all(
      bodies.map(body => manSocket.emitWithAck('message:send', { matchId, body, clientId: body })),
    );

    const { messages } = await getMessagePage(woman, matchId);
    assert.deepEqual(
      messages.map(message => message.body),
      bodies,
    );
  });
});
