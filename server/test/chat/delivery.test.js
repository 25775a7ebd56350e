import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { Q } from '@nozbe/watermelondb';
import { REACTION_EMOJIS } from '@wiama/common/enums.js';
import { createRandom } from '../../../dev/seed/createRandom.js';
import { findMessagesBefore } from '../../src/features/chat/queries.js';
import { getMatches } from '../support/chat.js';
import { waitUntil } from '../support/clients.js';
import { createMatchedPair, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { startUnreliableChatClient } from '../support/startUnreliableChatClient.js';

// The seed fixes the actions and the random numbers. Their interleaving depends on real timing.
const SEED = Number(process.env.DELIVERY_SEED ?? 1);
const MESSAGE_COUNT = 1000;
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

async function runRandomActions(phone, matchId) {
  const [chat] = await phone.fetchRecords('chats');
  if (chat.unreadCount > 0 && getNextFloat() < 0.1) {
    await phone.getClient().markChatRead(matchId);
  }
  if (chat.lastMessage && getNextFloat() < 0.05) {
    const message = pickItem(await phone.fetchRecords('messages', Q.where('status', 'sent')));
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
      phones.push({ ...phone, member, writtenBodies: [] });
    }
    await waitForPhones(phones, hasServerVersion);

    for (let messageIndex = 0; messageIndex < MESSAGE_COUNT; messageIndex += 1) {
      const phone = pickItem(phones);
      const body = `Message ${messageIndex}`;
      phone.writtenBodies.push(body);
      await phone.getClient().sendMessage(matchId, body);
      await runRandomActions(pickItem(phones), matchId);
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

  it("stores each phone's messages once, in the order written", () => {
    const storedBodies = serverMessages.map(message => message.body);

    assert.equal(storedBodies.length, 1000);
    for (const { writtenBodies } of phones) {
      assert.deepEqual(
        storedBodies.filter(body => writtenBodies.includes(body)),
        writtenBodies,
      );
    }
  });

  it("converges on the server's messages, order and reactions on every phone", async () => {
    const getContent = ({ sequence, body, reactions }) => ({ sequence, body, reactions });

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
