import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, createConnectedPair, fillChat, getMessagePage } from '../support/chat.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createMatch, createMatchedPair, createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function emitMessage(socket, matchId, overrides) {
  return socket.emitWithAck('message:send', {
    matchId,
    body: 'Salam',
    clientId: 'a',
    ...overrides,
  });
}

function listSequences({ messages }) {
  return messages.map(message => message.sequence);
}

describe('message:send', () => {
  it('delivers the acknowledged message to the other member', async () => {
    const { manSocket, womanSocket, matchId } = await createConnectedPair(server);
    const delivery = waitForEvent(womanSocket, 'message:new');

    const ack = await emitMessage(manSocket, matchId);

    assert.equal(ack.body, 'Salam');
    assert.deepEqual(await delivery, ack);
  });

  it("delivers the message to the sender's other phone", async () => {
    const { man, manSocket, matchId } = await createConnectedPair(server);
    const secondSocket = await connectSocket(server, await signInMember(server, man.subject));
    const delivery = waitForEvent(secondSocket, 'message:new');

    await emitMessage(manSocket, matchId);

    assert.equal((await delivery).body, 'Salam');
  });

  for (const [description, body] of [
    ['markup and braces', "J'espère & <b>j'attends</b> {{name}}"],
    ['mixed Arabic and Latin', 'أسكن في Lille منذ 2021'],
    ['1,000 emoji', '🤲'.repeat(1000)],
  ]) {
    it(`stores a body of ${description} unchanged`, async () => {
      const { woman, manSocket, matchId } = await createConnectedPair(server);

      await emitMessage(manSocket, matchId, { body });

      assert.equal((await getMessagePage(woman, matchId)).messages[0].body, body);
    });
  }

  it('refuses a type that only the server writes', async () => {
    const { manSocket, matchId } = await createConnectedPair(server);

    const { error } = await emitMessage(manSocket, matchId, { type: 'guardian_added' });

    assert.deepEqual(error.fields, { type: 'invalid' });
  });

  it("ignores the sender's clock", async () => {
    const { manSocket, matchId } = await createConnectedPair(server);
    const fiveMinutesAhead = new Date(server.clock.now().getTime() + 300_000);

    const ack = await emitMessage(manSocket, matchId, { createdAt: fiveMinutesAhead });

    assert.ok(new Date(ack.createdAt) <= server.clock.now());
  });

  it('acknowledges a repeated clientId with the first message', async () => {
    const { manSocket, matchId } = await createConnectedPair(server);
    const firstAck = await emitMessage(manSocket, matchId);

    const secondAck = await emitMessage(manSocket, matchId, { body: 'Changed' });

    assert.deepEqual(secondAck, firstAck);
  });

  it('broadcasts a repeated clientId again', async () => {
    const { woman, manSocket, matchId } = await createConnectedPair(server);
    const firstAck = await emitMessage(manSocket, matchId);
    const delivery = waitForEvent(await connectSocket(server, woman), 'message:new');

    await emitMessage(manSocket, matchId);

    assert.equal((await delivery).id, firstAck.id);
  });

  it('uses one sequence and one version for concurrent sends of one clientId', async () => {
    const { man, manSocket, matchId } = await createConnectedPair(server);

    const acks = await Promise.all([1, 2, 3, 4].map(() => emitMessage(manSocket, matchId)));

    assert.deepEqual(listSequences({ messages: acks }), [1, 1, 1, 1]);
    assert.equal((await getMessagePage(man, matchId)).version, 1);
  });

  it('numbers concurrent messages of both members consecutively', async () => {
    const { man, manSocket, womanSocket, matchId } = await createConnectedPair(server);

    await Promise.all(
      ['a', 'b', 'c'].flatMap(clientId => [
        emitMessage(manSocket, matchId, { clientId }),
        emitMessage(womanSocket, matchId, { clientId }),
      ]),
    );

    assert.deepEqual(listSequences(await getMessagePage(man, matchId)), [1, 2, 3, 4, 5, 6]);
  });

  it('delivers a phone number as flagged', async () => {
    const { manSocket, womanSocket, matchId } = await createConnectedPair(server);
    const delivery = waitForEvent(womanSocket, 'message:new');

    await emitMessage(manSocket, matchId, { body: '06.39.98.12.34' });

    const { flagged, labels } = await delivery;
    assert.deepEqual({ flagged, labels }, { flagged: true, labels: ['phone_number'] });
  });

  it('lists the numbers and links of a flagged message', async () => {
    const { woman, manSocket, matchId } = await createConnectedPair(server);

    await emitMessage(manSocket, matchId, { body: '06 39 98 12 34 ou https://example.org/Aa' });

    const [{ contactDetails }] = (await getMessagePage(woman, matchId)).messages;
    assert.deepEqual(
      contactDetails.map(({ url }) => url),
      ['tel:0639981234', 'https://example.org/Aa'],
    );
  });

  it('reports a flagged message once when it is resent', async () => {
    const { manSocket, matchId } = await createConnectedPair(server);
    await emitMessage(manSocket, matchId, { body: 'wa.me/33639981234' });

    const { id } = await emitMessage(manSocket, matchId, { body: 'wa.me/33639981234' });

    const reports = await server.database.queryRows(
      'SELECT status FROM reports WHERE ref_id = $1',
      [id],
    );
    assert.deepEqual(reports, [{ status: 'open' }]);
  });
});

describe('message:send with replyToId', () => {
  it('delivers the quotation', async () => {
    const { woman, manSocket, womanSocket, matchId } = await createConnectedPair(server);
    const { id } = await emitMessage(womanSocket, matchId, { body: 'Where do you live?' });
    const delivery = waitForEvent(womanSocket, 'message:new');

    await emitMessage(manSocket, matchId, { replyToId: id });

    assert.deepEqual((await delivery).replyTo, {
      id,
      senderId: woman.userId,
      sequence: 1,
      isRemoved: false,
      body: 'Where do you live?',
    });
  });

  it("refuses a message of the sender's other chat", async () => {
    const { man, manSocket, matchId } = await createConnectedPair(server);
    const otherMatchId = await createMatch(server, man, await createWoman(server));
    const { id } = await addMessage(server, man, otherMatchId);

    const { error } = await emitMessage(manSocket, matchId, { replyToId: id });

    assert.equal(error.code, 'not_found');
  });
});

describe('GET /matches/:id/messages', () => {
  async function getPageSummary(messageCount, params) {
    const { woman, man, matchId } = await createMatchedPair(server);
    await fillChat(server, man, matchId, messageCount);
    const { hasMore, version, ...page } = await getMessagePage(woman, matchId, params);
    const sequences = listSequences(page);
    return { range: [sequences[0], sequences.at(-1)], hasMore, version };
  }

  it('returns the last 50 of 10,000 messages, oldest first', async () => {
    const summary = await getPageSummary(10_000);

    assert.deepEqual(summary, { range: [9951, 10_000], hasMore: true, version: 10_000 });
  });

  it('returns the messages before beforeSequence', async () => {
    const summary = await getPageSummary(100, { beforeSequence: 51 });

    assert.deepEqual(summary, { range: [1, 50], hasMore: false, version: 100 });
  });

  it('returns the version to continue from while more changes follow afterVersion', async () => {
    const summary = await getPageSummary(61, { afterVersion: 0 });

    assert.deepEqual(summary, { range: [1, 50], hasMore: true, version: 50 });
  });

  it("returns the match's version with the last changes", async () => {
    const summary = await getPageSummary(61, { afterVersion: 50 });

    assert.deepEqual(summary, { range: [51, 61], hasMore: false, version: 61 });
  });

  for (const params of [
    { beforeSequence: 0 },
    { afterVersion: 'latest' },
    { afterVersion: 2 ** 31 },
    { beforeSequence: 5, afterVersion: 1 },
  ]) {
    it(`refuses ${JSON.stringify(params)}`, async () => {
      const { woman, matchId } = await createMatchedPair(server);

      const { error } = await getMessagePage(woman, matchId, params);

      assert.equal(error.code, 'validation_failed');
    });
  }
});
