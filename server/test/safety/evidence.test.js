import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, fillChat } from '../support/chat.js';
import { getAllPages } from '../support/clients.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';
import {
  getQueueItems,
  insertSelfie,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

const getMessagesPath = reportId => `/moderation/reports/${reportId}/messages`;
const listSequences = messages => messages.map(message => message.sequence);

async function getReportItem(target) {
  return (await getQueueItems(moderator, 'reports', target))[0];
}

async function readAllMessages(target) {
  return getAllPages(moderator, getMessagesPath((await getReportItem(target)).id), 'messages');
}

function repeatMessage(sender, messageCount) {
  return Array.from({ length: messageCount }, () => [sender, 'Salam']);
}

describe("a report's excerpt", () => {
  it('has five messages on each side of the reported one', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const messageIds = await sendConversation(server, matchId, repeatMessage(man, 13));

    await postReport(woman, man, { context: 'message', refId: messageIds[6] });

    const { messages } = (await getReportItem(man)).snapshot;
    assert.deepEqual(listSequences(messages), [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it('has a reported message that is older than the last 50', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await fillChat(server, man, matchId, 60);
    const { data } = await woman.http.get(`/matches/${matchId}/messages?beforeSequence=2`);

    await postReport(woman, man, { context: 'message', refId: data.messages[0].id });

    const { messages } = (await getReportItem(man)).snapshot;
    assert.deepEqual(listSequences(messages), [1, 2, 3, 4, 5, 6]);
  });

  it('has the last 50 messages of a past match, and the count of all', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await fillChat(server, man, matchId, 52);
    await man.http.delete(`/matches/${matchId}`);

    await postReport(woman, man);

    const { snapshot, messageCount } = await getReportItem(man);
    const sequences = listSequences(snapshot.messages);
    assert.deepEqual([sequences[0], sequences.at(-1), messageCount], [3, 52, 52]);
  });

  for (const [firstName, sentBody, expectedBody] of [
    ['Inès', 'INES, tu cuisines ?', '[…], tu cuisines ?'],
    ['El Batoul', 'Batoul, el hamdoulillah', '[…], el hamdoulillah'],
    ['مي', 'سلام مي', 'سلام […]'],
  ]) {
    it(`replaces the reporter's first name ${firstName}, and no other word`, async () => {
      const woman = await createWoman(server, { profile: { firstName } });
      const man = await createMan(server);
      await addMessage(server, man, await createMatch(server, woman, man), sentBody);

      await postReport(woman, man);

      const [{ body }] = (await getReportItem(man)).snapshot.messages;
      assert.equal(body, expectedBody);
    });
  }

  it("masks a phone number that the reporter typed, and not the target's", async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await sendConversation(server, matchId, [
      [woman, 'Mon père : 06 39 98 12 34'],
      [man, 'Plutôt le 06 39 98 56 78'],
    ]);

    await postReport(woman, man);

    assert.deepEqual(
      (await getReportItem(man)).snapshot.messages.map(message => message.body),
      ['Mon père : •• •• •• •• ••', 'Plutôt le 06 39 98 56 78'],
    );
  });
});

describe('GET /moderation/reports/:id/messages', () => {
  for (const context of ['profile', 'photo']) {
    it(`pages through the whole chat of a ${context} report, newest first`, async () => {
      const { woman, man, matchId } = await createMatchedPair(server);
      await fillChat(server, man, matchId, 120);

      await postReport(woman, man, { context, refId: man.photoIds[0] });

      assert.deepEqual(
        listSequences(await readAllMessages(man)),
        Array.from({ length: 120 }, (_value, index) => 120 - index),
      );
    });
  }

  it('has the text of a removed message, marked as removed', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await addMessage(server, man, matchId, 'fdp');
    const rejection = { decision: 'reject', reason: 'harassment' };
    await postDecision(moderator, 'reports', (await getReportItem(man)).id, rejection);

    await postReport(woman, man);

    const [{ body, isRemoved }] = await readAllMessages(man);
    assert.deepEqual([body, isRemoved], ['fdp', true]);
  });

  it('has only the messages around the flagged ones of a system report', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);

    await sendConversation(server, matchId, [
      [man, 'fdp'],
      ...repeatMessage(woman, 12),
      [man, 'fdp'],
    ]);

    const sequences = listSequences(await readAllMessages(man));
    assert.deepEqual(sequences, [14, 13, 12, 11, 10, 9, 6, 5, 4, 3, 2, 1]);
  });

  it("has no member's id, no match id and not the reporter's name", async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await sendConversation(server, matchId, [
      [woman, 'Moi, c’est Salma'],
      [man, 'Salam Salma'],
    ]);

    await postReport(woman, man);

    assert.doesNotMatch(
      JSON.stringify(await readAllMessages(man)),
      new RegExp([woman.userId, man.userId, matchId, 'Salma'].join('|')),
    );
  });

  it("withholds the body of the reporter's guardian contact", async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const { id } = await addMessage(server, woman, matchId);
    const statement = "UPDATE messages SET type = 'guardian_contact' WHERE id = $1";
    await server.database.executeStatement(statement, [id]);

    await postReport(woman, man);

    assert.equal((await readAllMessages(man))[0].body, null);
  });

  it('returns 404 once the report is decided', async () => {
    const { woman, man } = await createMatchedPair(server);
    const { id } = (await postReport(woman, man)).data;
    assert.equal((await moderator.http.get(getMessagesPath(id))).status, 200);

    await postDecision(moderator, 'reports', id);

    assert.equal((await moderator.http.get(getMessagesPath(id))).status, 404);
  });

  it('returns 404 to the moderator who filed the report', async () => {
    const man = await createMan(server, { photos: [{}, { moderation: 'pending' }] });

    const { id } = (await postReport(moderator, man)).data;

    assert.equal((await moderator.http.get(getMessagesPath(id))).status, 404);
  });
});

describe("a report's profile", () => {
  it('keeps the bio after an approved edit', async () => {
    const woman = await createWoman(server);
    const man = await createMan(server, { profile: { bio: 'Texte signalé' } });
    await postReport(woman, man);

    await man.http.patch('/me/profile', { bio: 'Texte corrigé' });
    const [revision] = await getQueueItems(moderator, 'profiles', man);
    await postDecision(moderator, 'profiles', revision.id);

    assert.equal((await getReportItem(man)).snapshot.profile.bio, 'Texte signalé');
  });

  it('keeps a deleted photo after another report on it is decided', async () => {
    const man = await createMan(server, { photos: [{}, {}] });
    const fields = { context: 'photo', refId: man.photoIds[1] };
    const firstReport = await postReport(await createWoman(server), man, fields);
    await postReport(await createWoman(server), man, fields);

    const deletion = await man.http.delete(`/me/photos/${man.photoIds[1]}`);
    await postDecision(moderator, 'reports', firstReport.data.id);

    const [photo] = (await getReportItem(man)).snapshot.photos;
    const response = await moderator.http.get(photo.url, { responseType: 'arraybuffer' });
    assert.equal(deletion.data.photos.length, 1);
    assert.deepEqual(response.data, FIXTURE_RENDITIONS.clear);
  });

  it('adds no file to storage', async () => {
    const man = await createMan(server);
    const expectedKeys = await listStoredFiles(server, man);

    await postReport(await createWoman(server), man);

    assert.deepEqual(await listStoredFiles(server, man), expectedKeys);
  });

  for (const [reason, hasSelfie] of [
    ['fake', true],
    ['underage', true],
    ['scam', false],
  ]) {
    it(`${hasSelfie ? 'has the' : 'has no'} verified selfie for the reason ${reason}`, async () => {
      const man = await createMan(server);
      const selfieId = await insertSelfie(server, man, { status: 'verified' });

      await postReport(await createWoman(server), man, { reason });

      const { verifiedSelfie } = await getReportItem(man);
      assert.equal(verifiedSelfie && verifiedSelfie.id, hasSelfie ? selfieId : null);
    });
  }
});
