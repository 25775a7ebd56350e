import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { Q } from '@nozbe/watermelondb';
import { REACTION_EMOJIS } from '@wiama/common/enums.js';
import { createRandom } from '../../../dev/seed/createRandom.js';
import { findMessagesBefore } from '../../src/features/chat/queries.js';
import { removeMessages } from '../../src/features/chat/removeMessages.js';
import { getMatches } from '../support/chat.js';
import { waitUntil } from '../support/clients.js';
import { createMatchedPair, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { startUnreliableChatClient } from '../support/startUnreliableChatClient.js';

// The seed fixes the actions and the random numbers. Their interleaving depends on real timing.
const SEED = Number(process.env.DELIVERY_SEED ?? 1);
const MESSAGE_COUNT = 1000;
const MESSAGES_PER_FLUSH = 50;
const CONVERGENCE_TIMEOUT_MS = 120_000;
const FAULT_PERCENTAGES = {
  lostRequest: 3,
  lostAck: 5,
  lostEvent: 5,
  reorderedEvent: 3,
  lostResponse: 10,
  disconnection: 3,
  restart: 2,
};

const { getNextFloat, pickItem } = createRandom(SEED);
const faultCounts = {};

function injectFault(faultName) {
  const isInjected = getNextFloat() * 100 < FAULT_PERCENTAGES[faultName];
  if (isInjected) {
    faultCounts[faultName] = (faultCounts[faultName] ?? 0) + 1;
  }
  return isInjected;
}

async function pickSentMessage(phone) {
  return pickItem(await phone.fetchRecords('messages', Q.where('status', 'sent')));
}

/** Queues `body`, sometimes as a reply, and resolves to what the server must store. */
async function writeMessage(phone, matchId, body) {
  const quotedMessage = getNextFloat() < 0.15 ? await pickSentMessage(phone) : undefined;
  if (quotedMessage) {
    await phone.getClient().saveDraftReply(matchId, quotedMessage.id);
  }
  await phone.getClient().sendMessage(matchId, body);
  return { body, replyToId: quotedMessage?.serverId ?? null };
}

async function runRandomActions(phone, matchId) {
  const [chat] = await phone.fetchRecords('chats');
  if (chat.unreadCount > 0 && getNextFloat() < 0.1) {
    const seenSequence = chat.lastMessage.sequence - pickItem([0, 0, 3]);
    await phone.getClient().markChatRead(matchId, seenSequence);
  }
  if (chat.lastMessage && getNextFloat() < 0.05) {
    const message = await pickSentMessage(phone);
    await phone.getClient().setReaction(message.id, pickItem([...REACTION_EMOJIS, null]));
  }
  if (injectFault('disconnection')) {
    phone.reconnectSocket();
  }
  if (injectFault('restart')) {
    phone.restartApp();
  }
}

async function hasEmptyQueue(phone) {
  const isPending = Q.or(Q.where('status', 'pending'), Q.where('pending_reaction', Q.notEq(null)));
  const [pendingMessage] = await phone.fetchRecords('messages', isPending, Q.take(1));
  const [chat] = await phone.fetchRecords('chats');
  return !pendingMessage && chat.pendingReadId === null;
}

async function hasServerVersion(phone) {
  const [match] = await getMatches(phone.member);
  const [chat] = await phone.fetchRecords('chats');
  return chat?.version === match.version;
}

function waitForPhones(phones, isReady) {
  return Promise.all(phones.map(phone => waitUntil(() => isReady(phone), CONVERGENCE_TIMEOUT_MS)));
}

describe('1,000 messages from three phones through lost packets, disconnections and restarts', () => {
  const phones = [];
  let server;
  let serverMessages;

  before(async () => {
    server = await startTestServer();
    const { woman, man, matchId } = await createMatchedPair(server);
    for (const member of [woman, man, await signInMember(server, man.subject)]) {
      const phone = await startUnreliableChatClient(server, member, injectFault);
      phones.push({ ...phone, member, writtenMessages: [] });
    }
    await waitForPhones(phones, hasServerVersion);

    for (let messageIndex = 0; messageIndex < MESSAGE_COUNT; messageIndex += 1) {
      const phone = pickItem(phones);
      const message = await writeMessage(phone, matchId, `Message ${messageIndex}`);
      phone.writtenMessages.push(message);
      // The reply may be queued, in flight or stored at this moment.
      if (message.replyToId && getNextFloat() < 0.2) {
        await server.database.runTransaction(transaction =>
          removeMessages(server.context, transaction, [message.replyToId]),
        );
      }
      await runRandomActions(pickItem(phones), matchId);
      // Writing is faster than sending. Without this wait, no message would be there to reply to.
      if (messageIndex % MESSAGES_PER_FLUSH === 0) {
        await waitForPhones([phone], hasEmptyQueue);
      }
    }

    await waitForPhones(phones, hasEmptyQueue);
    await waitForPhones(phones, hasServerVersion);
    serverMessages = (await findMessagesBefore(server.database, { matchId })).reverse();
  });

  after(async () => {
    phones.forEach(phone => phone.stopApp());
    await server.close();
  });

  it('injects every kind of fault', testContext => {
    testContext.diagnostic(JSON.stringify(faultCounts));
    assert.deepEqual(Object.keys(faultCounts).sort(), Object.keys(FAULT_PERCENTAGES).sort());
  });

  it("stores each phone's messages and replies once, in the order written", async () => {
    const storedMessages = await server.database.queryRows(
      'SELECT body, reply_to_id FROM messages ORDER BY sequence',
    );

    assert.equal(storedMessages.length, 1000);
    for (const { writtenMessages } of phones) {
      const writtenBodies = new Set(writtenMessages.map(message => message.body));
      assert.deepEqual(
        storedMessages.filter(message => writtenBodies.has(message.body)),
        writtenMessages,
      );
    }
  });

  it('includes a quotation of a removed message', () => {
    assert.ok(serverMessages.some(message => message.replyTo?.isRemoved));
  });

  it("converges on the server's messages, quotations and reactions on every phone", async () => {
    const getContent = ({ sequence, body, replyTo, reactions }) => ({
      sequence,
      body,
      quotedBody: replyTo?.body,
      reactions,
    });

    for (const phone of phones) {
      const records = await phone.fetchRecords('messages', Q.sortBy('sequence'));
      assert.deepEqual(records.map(getContent), serverMessages.map(getContent));
    }
  });

  it("converges on the server's unread count and read position on every phone", async () => {
    for (const phone of phones) {
      const [chat] = await phone.fetchRecords('chats');
      const [match] = await getMatches(phone.member);
      const ownMessages = serverMessages.filter(({ senderId }) => senderId === phone.member.userId);

      assert.equal(chat.unreadCount, match.unreadCount);
      assert.deepEqual(
        ownMessages.map(message => message.sequence <= chat.memberReadSequence),
        ownMessages.map(message => message.readAt !== null),
      );
    }
  });

  it('reports no unexpected error', () => {
    assert.deepEqual(
      phones.flatMap(phone => phone.errors),
      [],
    );
  });
});
