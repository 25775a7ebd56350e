import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, getMatches } from '../support/chat.js';
import { connectSocket, getAccount } from '../support/clients.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../support/factories.js';
import { addContactCard, FATHER } from '../support/guardian.js';
import { getQueueItems, postDecision, postReport } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const FORMATTED_NUMBER = '+33 6 39 98 12 34';

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

const putGuardian = (member, fields) => member.http.put('/me/guardian', { ...FATHER, ...fields });

async function createPairWithNumber() {
  const pair = await createMatchedPair(server);
  await putGuardian(pair.woman);
  return pair;
}

/** Sends the card to two matches, and resolves to the woman and her queue items. */
async function sendCardTwice() {
  const { woman, matchId } = await createPairWithNumber();
  await addContactCard(server, woman, matchId);
  await addContactCard(server, woman, await createMatch(server, woman, await createMan(server)));
  return { woman, matchId, items: await getQueueItems(moderator, 'reports', woman) };
}

describe('PUT /me/guardian', () => {
  for (const [phoneNumber, expectedNumber] of [
    ['06.39.98.12.34', FORMATTED_NUMBER],
    ['+33 (0)6 39 98 12 34', FORMATTED_NUMBER],
    ['\u202A06\u202F39\u202F98\u202F12\u202F34\u202C', FORMATTED_NUMBER],
    ['٠٦٣٩٩٨١٢٣٤', FORMATTED_NUMBER],
    ['0044 7700 900123', '+44 7700 900123'],
    ['', null],
    [null, null],
  ]) {
    it(`stores ${JSON.stringify(phoneNumber)} as ${expectedNumber}`, async () => {
      const { woman } = await createPairWithNumber();

      const response = await putGuardian(woman, { phoneNumber });

      assert.equal(response.data.guardian.phoneNumber, expectedNumber);
    });
  }

  for (const [phoneNumber, expectedCode] of [
    ['06 39 98', 'invalid_phone_number'],
    ['call 06 39 98 12 34', 'invalid_phone_number'],
    ['06 39 98 12 34 #21', 'invalid_phone_number'],
    ['08 99 12 34 56', 'premium_rate_number'],
    ['+44 909 879 0123', 'premium_rate_number'],
    ['+881 6 123 45678', 'premium_rate_number'],
  ]) {
    it(`refuses ${phoneNumber} with ${expectedCode}`, async () => {
      const response = await putGuardian(await createWoman(server), { phoneNumber });

      assert.deepEqual(response.data.error.fields, { phoneNumber: expectedCode });
    });
  }

  it('keeps an omitted number', async () => {
    const { woman } = await createPairWithNumber();

    const response = await woman.http.put('/me/guardian', { relationship: 'uncle' });

    assert.equal(response.data.guardian.phoneNumber, FORMATTED_NUMBER);
  });
});

describe('a contact card', () => {
  it("holds the saved details instead of the sender's body, and is not flagged", async () => {
    const { woman, matchId } = await createPairWithNumber();
    const socket = await connectSocket(server, woman);
    const payload = { matchId, type: 'guardian_contact', clientId: '1', body: 'example.com' };

    const { guardian, body, flagged } = await socket.emitWithAck('message:send', payload);

    assert.deepEqual(guardian, { relationship: 'father', phoneNumber: FORMATTED_NUMBER });
    assert.equal(
      body,
      `You can call my father on ${FORMATTED_NUMBER}. Wiama has not checked this number.`,
    );
    assert.equal(flagged, false);
  });

  it('is refused without a saved number', async () => {
    const { woman, matchId } = await createMatchedPair(server);

    await assert.rejects(addContactCard(server, woman, matchId), { code: 'guardian_required' });
  });

  it('is acknowledged again after its number is cleared', async () => {
    const { woman, matchId } = await createPairWithNumber();
    const card = await addContactCard(server, woman, matchId, 'card');
    await woman.http.delete('/me/guardian');

    assert.equal((await addContactCard(server, woman, matchId, 'card')).id, card.id);
  });

  it("is omitted from the evidence of its sender's report", async () => {
    const { woman, man, matchId } = await createPairWithNumber();
    await addContactCard(server, woman, matchId);

    await postReport(woman, man);

    assert.doesNotMatch(JSON.stringify(await getQueueItems(moderator, 'reports', man)), /39 98/);
  });
});

describe("the evidence of a message that repeats the guardian's number", () => {
  async function reportMessage({ woman, man, matchId }, body) {
    await addMessage(server, man, matchId, body);
    await postReport(woman, man);
    const [{ snapshot }] = await getQueueItems(moderator, 'reports', man);
    return snapshot.messages.at(-1).body;
  }

  it('masks that number and no other', async () => {
    const pair = await createPairWithNumber();

    const body = await reportMessage(
      pair,
      '500 € au 06 39 98 56 78, ou j’appelle le 06.39.98.12.34',
    );

    assert.equal(body, '500 € au 06 39 98 56 78, ou j’appelle le ••.••.••.••.••');
  });

  it('masks the number of a card after the details are deleted', async () => {
    const pair = await createPairWithNumber();
    await addContactCard(server, pair.woman, pair.matchId);
    await pair.woman.http.delete('/me/guardian');

    assert.equal(await reportMessage(pair, FORMATTED_NUMBER), '+•• • •• •• •• ••');
  });
});

describe("the moderators' item of a number", () => {
  it('is queued once', async () => {
    const { items } = await sendCardTwice();

    assert.deepEqual(
      items.map(item => item.source),
      ['guardian_contact'],
    );
  });

  it('is queued again for another number', async () => {
    const { woman, matchId } = await sendCardTwice();
    await putGuardian(woman, { phoneNumber: '06 39 98 56 78' });

    await addContactCard(server, woman, matchId);

    assert.equal((await getQueueItems(moderator, 'reports', woman)).length, 2);
  });

  it('follows the report of a later typed number', async () => {
    const { woman, matchId } = await sendCardTwice();

    await addMessage(server, woman, matchId, '06 39 98 12 34');

    const sources = (await getQueueItems(moderator, 'reports', woman)).map(item => item.source);
    assert.deepEqual(sources, ['system', 'guardian_contact']);
  });

  it('holds no other message of the chat', async () => {
    const { woman, matchId } = await createPairWithNumber();
    await addMessage(server, woman, matchId);
    const card = await addContactCard(server, woman, matchId);

    const [{ snapshot }] = await getQueueItems(moderator, 'reports', woman);

    assert.deepEqual(
      snapshot.messages.map(message => message.body),
      [card.body],
    );
  });
});

describe('a rejected number', async () => {
  const { woman, items } = await sendCardTwice();
  await postDecision(moderator, 'reports', items[0].id, { decision: 'reject', reason: 'scam' });

  it('leaves every chat', async () => {
    const cards = (await getMatches(woman)).map(({ lastMessage }) => lastMessage.guardian);

    assert.deepEqual(cards, [null, null]);
  });

  it('leaves the saved details, and cannot be saved again', async () => {
    const response = await putGuardian(woman);

    assert.deepEqual(response.data.error.fields, { phoneNumber: 'rejected' });
    assert.equal((await getAccount(woman)).guardian.phoneNumber, null);
  });

  it("does not count in the member's history", async () => {
    const history = await server.database.queryRow(
      `SELECT report_count, upheld_report_count, rejection_count
       FROM users, get_member_history(subject_hash)
       WHERE id = $1`,
      [woman.userId],
    );

    assert.deepEqual(history, { reportCount: 0, upheldReportCount: 0, rejectionCount: 0 });
  });
});
