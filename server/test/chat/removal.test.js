import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { removeMessages } from '../../src/features/chat/removeMessages.js';
import {
  addMessage,
  addReply,
  createConnectedPair,
  getMatches,
  getMessagePage,
} from '../support/chat.js';
import { waitForEvent } from '../support/clients.js';
import { createMatchedPair } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitForBlockedStatement } from '../support/waitForBlockedStatement.js';

const server = await startTestServer();
after(() => server.close());

describe('removeMessages', () => {
  function runRemoval(...messageIds) {
    return server.database.runTransaction(transaction =>
      removeMessages(server.context, transaction, messageIds),
    );
  }

  it('sends the message again without its text', async () => {
    const { man, womanSocket, matchId } = await createConnectedPair(server);
    const { id } = await addMessage(server, man, matchId);
    const update = waitForEvent(womanSocket, 'message:updated');

    await runRemoval(id);

    const { body, isRemoved } = await update;
    assert.deepEqual({ body, isRemoved }, { body: '', isRemoved: true });
  });

  it('is recovered through afterVersion', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const { id, version } = await addMessage(server, man, matchId);

    await runRemoval(id);

    const { messages } = await getMessagePage(woman, matchId, { afterVersion: version });
    assert.equal(messages[0].isRemoved, true);
  });

  it('gives each of several messages its own version, and leaves the others', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const firstMessage = await addMessage(server, man, matchId);
    await addMessage(server, man, matchId);
    const lastMessage = await addMessage(server, man, matchId);

    await runRemoval(firstMessage.id, lastMessage.id);

    const { messages } = await getMessagePage(woman, matchId, { afterVersion: 0 });
    assert.deepEqual(
      messages.map(({ sequence, version, isRemoved }) => [sequence, version, isRemoved]),
      [
        [2, 2, false],
        [1, 4, true],
        [3, 5, true],
      ],
    );
  });

  it('takes the message out of the unread count', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const { id } = await addMessage(server, man, matchId);

    await runRemoval(id);

    assert.equal((await getMatches(woman))[0].unreadCount, 0);
  });

  it('gives each reply a new version without the quoted text', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const message = await addMessage(server, man, matchId);
    await addReply(server, woman, message);
    const { version } = await addReply(server, man, message);

    await runRemoval(message.id);

    const { messages } = await getMessagePage(woman, matchId, { afterVersion: version });
    assert.deepEqual(
      messages.slice(1).map(reply => reply.replyTo.body),
      ['', ''],
    );
  });

  it('leaves the quoted text out of a reply that is sent during the removal', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const message = await addMessage(server, man, matchId);
    let reply;

    await server.database.runTransaction(async transaction => {
      await removeMessages(server.context, transaction, [message.id]);
      reply = addReply(server, woman, message);
      await waitForBlockedStatement(server.database);
    });

    assert.equal((await reply).replyTo.body, '');
  });
});
