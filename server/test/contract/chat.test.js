import { after, describe, it } from 'node:test';
import {
  createMatch,
  createMatchPage,
  createMessage,
  createMessagePage,
  createQuotation,
  createReaction,
  createReadReceipt,
  PHONE_NUMBER,
  UNMATCH_MESSAGE,
} from '../../../test/fixtures/chat.js';
import {
  CHAT_GUARDIAN,
  createGuardian,
  createSharedPage,
  GUARDIANSHIP,
  INVITATION,
} from '../../../test/fixtures/guardian.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { addMessage, addReply, createConnectedPair, getMessagePage } from '../support/chat.js';
import { getAccount } from '../support/clients.js';
import { createMatchedPair } from '../support/factories.js';
import { createSharedChat, FATHER, requestSharedMessages, shareChat } from '../support/guardian.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const { woman, man, manSocket, matchId } = await createConnectedPair(server);
await addMessage(server, woman, matchId);
after(() => server.close());

describe('chat fixtures', () => {
  it('match GET /matches', async () => {
    const response = await man.http.get('/matches');

    assertSameShape(
      createMatchPage([createMatch({ lastMessage: createMessage() })]),
      response.data,
    );
  });

  it('match GET /matches/:id/messages', async () => {
    assertSameShape(createMessagePage([createMessage()]), await getMessagePage(man, matchId));
  });

  it('match the ack of message:send', async () => {
    const ack = await manSocket.emitWithAck('message:send', { matchId, body: 'a', clientId: 'a' });

    assertSameShape(createMessage(), ack);
  });

  it('match a flagged message', async () => {
    const payload = { matchId, body: '06 12 34 56 78', clientId: 'flagged' };

    const ack = await manSocket.emitWithAck('message:send', payload);

    assertSameShape(
      createMessage({ flagged: true, labels: ['phone_number'], contactDetails: [PHONE_NUMBER] }),
      ack,
    );
  });

  it('match a quotation', async () => {
    const reply = await addReply(server, man, await addMessage(server, woman, matchId));

    assertSameShape(createQuotation(createMessage()), reply.replyTo);
  });

  it('match GET /me/unmatch-messages', async () => {
    const pair = await createMatchedPair(server);
    const data = { unmatchMessageId: 'not_ready' };
    await pair.woman.http.delete(`/matches/${pair.matchId}`, { data });

    const response = await pair.man.http.get('/me/unmatch-messages');

    assertSameShape({ unmatchMessages: [UNMATCH_MESSAGE] }, response.data);
  });

  it('match a read message', async () => {
    const { id: messageId } = await addMessage(server, woman, matchId);
    await manSocket.emitWithAck('message:read', { matchId, upToId: messageId });

    const { messages } = await getMessagePage(woman, matchId);

    assertSameShape(createMessage({ readAt: createReadReceipt().readAt }), messages.at(-1));
  });

  it('match the ack of message:read', async () => {
    const { id: messageId } = await addMessage(server, woman, matchId);

    const ack = await manSocket.emitWithAck('message:read', { matchId, upToId: messageId });

    assertSameShape(createReadReceipt(), ack);
  });

  it('match the ack of reaction:set', async () => {
    const { id: messageId } = await addMessage(server, woman, matchId);

    const ack = await manSocket.emitWithAck('reaction:set', { messageId, emoji: '👍' });

    assertSameShape(createReaction(createMessage(), { userId: man.userId, emoji: '👍' }), ack);
  });
});

describe('guardian fixtures', async () => {
  const family = await createSharedChat(server);

  it('match GET /me of the member and of the guardian', async () => {
    assertSameShape(createGuardian(), (await getAccount(family.woman)).guardian);
    assertSameShape([GUARDIANSHIP], (await getAccount(family.guardian)).guardianships);
  });

  it('match POST /me/guardian/invitation', async () => {
    await man.http.put('/me/guardian', FATHER);

    assertSameShape(INVITATION, (await man.http.post('/me/guardian/invitation')).data);
  });

  it("match a match's guardians", async () => {
    const response = await shareChat(family.woman, family.matchId);

    assertSameShape([CHAT_GUARDIAN], response.data.guardians);
  });

  it('match GET /guardian/chats/:matchId/messages', async () => {
    await addMessage(server, family.man, family.matchId);

    const { data } = await requestSharedMessages(family.guardian, family.matchId);

    assertSameShape(createSharedPage([2]), { ...data, messages: data.messages.slice(1) });
  });
});
