import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { settingsFeature } from '../../src/features/settings/feature.js';
import { createMatchedPair, createModerator } from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';
import {
  getQueueItems,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

async function runScheduledJobsAfter(duration) {
  server.clock.advanceTime(duration);
  for (const job of settingsFeature.jobs.filter(({ cron }) => cron)) {
    await job.handleJob(server.context, {});
  }
}

async function countReportFiles(member) {
  return (await listStoredFiles(server, member)).filter(key => key.startsWith('reports/')).length;
}

async function readReportRow(reportId) {
  const { content } = await server.database.queryRow(
    'SELECT reports::text AS content FROM reports WHERE id = $1',
    [reportId],
  );
  return content;
}

async function createReportedChat() {
  const { woman, man, matchId } = await createMatchedPair(server);
  await sendConversation(server, matchId, [
    [woman, 'Her message'],
    [man, 'His message'],
  ]);
  const { data } = await postReport(woman, man, { note: 'Her note' });
  return { woman, man, reportId: data.id };
}

async function getReportItems(target) {
  return getQueueItems(await createModerator(server), 'reports', target);
}

async function getPastMatches(member) {
  return (await member.http.get('/me/past-matches')).data.pastMatches;
}

describe("the lifetime of a report's evidence", () => {
  it("keeps only the target's messages once the ended chat is deleted", async () => {
    const { man } = await createReportedChat();

    await runScheduledJobsAfter({ days: 31 });

    const [{ snapshot }] = await getReportItems(man);
    assert.deepEqual(
      snapshot.messages.map(message => message.body),
      ['His message'],
    );
  });

  it('keeps the photo copies through the clean-up of unused files', async () => {
    const { man } = await createReportedChat();

    await runScheduledJobsAfter({ days: 2 });

    assert.equal(await countReportFiles(man), 2);
  });

  it('deletes the photo copies with the decision', async () => {
    const { man, reportId } = await createReportedChat();

    await postDecision(await createModerator(server), 'reports', reportId);

    assert.equal(await countReportFiles(man), 0);
  });

  it('deletes the copied text when the report is dismissed', async () => {
    const { reportId } = await createReportedChat();

    await postDecision(await createModerator(server), 'reports', reportId);

    assert.doesNotMatch(await readReportRow(reportId), /His message|Yusuf/);
  });

  it('contains no data of a purged reporter', async () => {
    const { woman, reportId } = await createReportedChat();
    await woman.http.delete('/me');

    await runScheduledJobsAfter({ days: 22 });

    const content = await readReportRow(reportId);
    assert.match(content, /His message/);
    assert.doesNotMatch(content, new RegExp(`Her |Salma|${woman.userId}`));
  });

  it("stays queued between the target's deletion and purge", async () => {
    const { man } = await createReportedChat();
    await man.http.delete('/me');

    await runScheduledJobsAfter({ days: 20 });

    const [{ member }] = await getReportItems(man);
    assert.equal(member.status, 'deleted');
  });

  it('is deleted with its files when the target is purged', async () => {
    const { man, reportId } = await createReportedChat();
    await man.http.delete('/me');

    await runScheduledJobsAfter({ days: 22 });

    assert.equal(
      await server.database.queryRow('SELECT FROM reports WHERE id = $1', [reportId]),
      null,
    );
    assert.equal(await countReportFiles(man), 0);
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
