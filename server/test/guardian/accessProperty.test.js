import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import fc from 'fast-check';
import { sendMessage, setReaction } from '../../src/features/chat/service.js';
import { signInMember } from '../support/factories.js';
import {
  connectGuardian,
  createFamily,
  getSharedChats,
  readChat,
  recordEvents,
  requestSharedMessages,
  shareChat,
  unshareChat,
} from '../support/guardian.js';
import { startTestServer } from '../support/startTestServer.js';

const SEED = Number(process.env.GUARDIAN_SEED ?? 1);
const RUN_COUNT = Number(process.env.GUARDIAN_RUN_COUNT ?? 6);
const BODY_PATTERN = /Text \d+\./g;

const server = await startTestServer();
after(() => server.close());

const actionArbitrary = fc.record({
  name: fc.constantFrom('send', 'send', 'reply', 'reply', 'react', 'read', 'add', 'add', 'remove'),
  sideIndex: fc.constantFrom(0, 1),
  // How far back the quoted or reacted-to message is.
  messageOffset: fc.nat(8),
  // How many messages the sender's phone has not received. An app that omits the field has null.
  unseenCount: fc.constantFrom(0, 0, 0, 1, 3, null, null),
});

/** Creates a chat in which each member has a guardian. `expectedBodies` is null without access. */
async function createChat() {
  const { woman, man, guardian, matchId } = await createFamily(server);
  const secondGuardian = await signInMember(server);
  await connectGuardian(man, secondGuardian);
  const sides = [
    { member: woman, guardian },
    { member: man, guardian: secondGuardian },
  ];
  for (const side of sides) {
    Object.assign(side, await recordEvents(server, side.guardian), {
      expectedBodies: null,
      noticeSequence: 0,
      readSequence: 0,
    });
  }
  return { matchId, sides, messages: [], lastSequence: 0 };
}

/** Without `unseenCount`, the sender knows of the other member's notice only after reading it. */
function getLastSeenSequence(chat, senderSide, unseenCount) {
  if (unseenCount !== null) {
    return Math.max(chat.lastSequence - unseenCount, 0);
  }
  const { noticeSequence } = chat.sides.find(side => side !== senderSide);
  return senderSide.readSequence < noticeSequence ? noticeSequence - 1 : chat.lastSequence;
}

async function sendText(chat, senderSide, { unseenCount }, quotedMessage) {
  const body = `Text ${chat.messages.length}.`;
  const lastSeenSequence = getLastSeenSequence(chat, senderSide, unseenCount);
  const message = await sendMessage(server.context, senderSide.member.userId, {
    matchId: chat.matchId,
    clientId: String(chat.messages.length),
    body,
    replyToId: quotedMessage?.id,
    lastSeenSequence: unseenCount === null ? undefined : lastSeenSequence,
  });
  chat.messages.push(message);
  chat.lastSequence += 1;
  for (const side of chat.sides) {
    if (side.noticeSequence <= lastSeenSequence) {
      side.expectedBodies?.push(body);
    }
  }
}

const ACTIONS = {
  send: (chat, side, action) => sendText(chat, side, action),
  reply: sendText,
  react: (_chat, { member }, _action, message) =>
    message && setReaction(server.context, member.userId, { messageId: message.id, emoji: '👍' }),
  async read(chat, side) {
    if (chat.lastSequence > 0) {
      await readChat(server, side.member, chat.matchId);
      side.readSequence = chat.lastSequence;
    }
  },
  async add(chat, side) {
    await shareChat(side.member, chat.matchId);
    if (side.expectedBodies === null) {
      chat.lastSequence += 1;
      Object.assign(side, { expectedBodies: [], noticeSequence: chat.lastSequence });
    }
  },
  async remove(chat, side) {
    await unshareChat(side.member, chat.matchId);
    if (side.expectedBodies !== null) {
      chat.lastSequence += 1;
      side.expectedBodies = null;
    }
  },
};

/** Resolves to every body, in any field, of the guardian's responses and new events. */
async function findReceivedBodies({ guardian, takeEvents }, matchId) {
  const [chats, { data: page }, events] = await Promise.all([
    getSharedChats(guardian),
    requestSharedMessages(guardian, matchId),
    takeEvents(),
  ]);
  return new Set(JSON.stringify([chats, page, events]).match(BODY_PATTERN));
}

async function checkActions(actions) {
  const chat = await createChat();
  for (const action of actions) {
    const message = chat.messages.at(-1 - action.messageOffset) ?? chat.messages[0];
    await ACTIONS[action.name](chat, chat.sides[action.sideIndex], action, message);

    for (const side of chat.sides) {
      assert.deepEqual(await findReceivedBodies(side, chat.matchId), new Set(side.expectedBodies));
    }
  }
}

it('gives each guardian exactly the texts of his access, after any order of actions', async () => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 20, maxLength: 30 });

  await fc.assert(fc.asyncProperty(actionsArbitrary, checkActions), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
