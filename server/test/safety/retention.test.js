import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { findColumnsContaining, listAllColumns } from '../support/databaseCatalogue.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';
import {
  getQueueItems,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { runScheduledJobsAfter } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

async function countPhotoFiles(member, photoId) {
  return (await listStoredFiles(server, member)).filter(key => key.includes(photoId)).length;
}

async function isStored(text) {
  const columns = await listAllColumns(server.database);
  return (await findColumnsContaining(server.database, columns, [text])).length > 0;
}

/** Each text ends with `matchId`, so that a test can search the database for it. */
async function createReportedChat() {
  const woman = await createWoman(server);
  const man = await createMan(server, { photos: [{}, {}] });
  const matchId = await createMatch(server, woman, man);
  await sendConversation(server, matchId, [
    [woman, 'Her message'],
    [man, 'His message'],
  ]);
  // The suffix is added after screening, which could take its digits for a phone number.
  await server.database.executeStatement(
    "UPDATE messages SET body = body || ' ' || match_id WHERE match_id = $1",
    [matchId],
  );
  const { data } = await postReport(woman, man, { note: `Her note ${matchId}` });
  return { woman, man, matchId, reportId: data.id };
}

async function getReportItems(target) {
  return getQueueItems(await createModerator(server), 'reports', target);
}

async function getPastMatches(member) {
  return (await member.http.get('/me/past-matches')).data.pastMatches;
}

describe("the lifetime of a report's evidence", () => {
  it("keeps only the target's messages once the ended chat is deleted", async () => {
    const { man, matchId } = await createReportedChat();

    await runScheduledJobsAfter(server, { days: 31 });

    const [{ snapshot }] = await getReportItems(man);
    assert.deepEqual(
      snapshot.messages.map(message => message.body),
      [`His message ${matchId}`],
    );
  });

  it('keeps a deleted photo through the clean-up of unused files', async () => {
    const { man } = await createReportedChat();
    await man.http.delete(`/me/photos/${man.photoIds[0]}`);

    await runScheduledJobsAfter(server, { days: 2 });

    assert.notEqual(await countPhotoFiles(man, man.photoIds[0]), 0);
  });

  it('deletes the files of a deleted photo, and of no other, with the decision', async () => {
    const { man, reportId } = await createReportedChat();
    await man.http.delete(`/me/photos/${man.photoIds[0]}`);

    await postDecision(await createModerator(server), 'reports', reportId);

    assert.equal(await countPhotoFiles(man, man.photoIds[0]), 0);
    assert.notEqual(await countPhotoFiles(man, man.photoIds[1]), 0);
  });

  it('copies no message for a dismissed report', async () => {
    const { matchId, reportId } = await createReportedChat();
    await postDecision(await createModerator(server), 'reports', reportId);

    await runScheduledJobsAfter(server, { days: 31 });

    assert.equal(await isStored(`His message ${matchId}`), false);
  });

  it('deletes the copied messages when the report is dismissed', async () => {
    const { matchId, reportId } = await createReportedChat();
    await runScheduledJobsAfter(server, { days: 31 });

    await postDecision(await createModerator(server), 'reports', reportId);

    assert.equal(await isStored(`His message ${matchId}`), false);
  });

  it("keeps the target's message and no text of a purged reporter", async () => {
    const { woman, matchId } = await createReportedChat();
    await woman.http.delete('/me');

    await runScheduledJobsAfter(server, { days: 22 });

    const texts = ['His message', 'Her message', 'Her note'].map(text => `${text} ${matchId}`);
    assert.deepEqual(await Promise.all(texts.map(isStored)), [true, false, false]);
  });

  it("stays queued between the target's deletion and purge", async () => {
    const { man } = await createReportedChat();
    await man.http.delete('/me');

    await runScheduledJobsAfter(server, { days: 20 });

    const [{ member }] = await getReportItems(man);
    assert.equal(member.status, 'deleted');
  });

  it('is deleted with its files when the target is purged', async () => {
    const { man, reportId } = await createReportedChat();
    await man.http.delete('/me');

    await runScheduledJobsAfter(server, { days: 22 });

    assert.equal(
      await server.database.queryRow('SELECT FROM reports WHERE id = $1', [reportId]),
      null,
    );
    assert.deepEqual(await listStoredFiles(server, man), []);
  });
});

describe('GET /me/past-matches', () => {
  it('does not list an active match', async () => {
    const { woman } = await createMatchedPair(server);

    assert.deepEqual(await getPastMatches(woman), []);
  });

  it('marks a match as reported for the reporter only', async () => {
    const { woman, man } = await createReportedChat();

    const [[herMatch], [hisMatch]] = await Promise.all([woman, man].map(getPastMatches));

    assert.deepEqual([herMatch.isReported, hisMatch.isReported], [true, false]);
  });

  it('lists a deleted member without a name', async () => {
    const { woman, man } = await createMatchedPair(server);
    await man.http.delete('/me');

    const [{ userId, firstName }] = await getPastMatches(woman);

    assert.deepEqual([userId, firstName], [man.userId, null]);
  });

  for (const [days, expectedCount] of [
    [29, 1],
    [31, 0],
  ]) {
    it(`lists ${expectedCount} match ${days} days after an unmatch`, async () => {
      const { woman, man, matchId } = await createMatchedPair(server);
      await man.http.delete(`/matches/${matchId}`);

      server.clock.advanceTime({ days });

      assert.equal((await getPastMatches(woman)).length, expectedCount);
    });
  }
});
