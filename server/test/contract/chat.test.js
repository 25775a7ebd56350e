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
import { assertSameShape } from '../support/assertSameShape.js';
import { addMessage, addReply, createConnectedPair, getMessagePage } from '../support/chat.js';
import { createMatchedPair } from '../support/factories.js';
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
