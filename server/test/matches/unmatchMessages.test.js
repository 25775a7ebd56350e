import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { runWithUserLocks } from '../../src/database/runWithUserLocks.js';
import { runFeatureHooks } from '../../src/runFeatureHooks.js';
import { getMatches } from '../support/chat.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { createMan, createMatchedPair } from '../support/factories.js';
import { postReport } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function deleteMatch(member, matchId, unmatchMessageId) {
  return member.http.delete(`/matches/${matchId}`, { data: { unmatchMessageId } });
}

async function getUnmatchMessages(member) {
  return (await member.http.get('/me/unmatch-messages')).data.unmatchMessages;
}

/** Creates a pair whose woman has unmatched with a message. */
async function createUnmatchedPair() {
  const pair = await createMatchedPair(server);
  await deleteMatch(pair.woman, pair.matchId, 'not_ready');
  return pair;
}

async function blockAndUnblock(member, { userId }) {
  await member.http.post('/blocks', { blockedId: userId });
  await member.http.delete(`/blocks/${userId}`);
}

function runSuspensionHooks({ userId }) {
  return runWithUserLocks(server.database, [userId], transaction =>
    runFeatureHooks(server.context, transaction, 'onUserSuspended', userId),
  );
}

describe('an unmatch message', () => {
  it('is listed for the other member only, with the first name', async () => {
    const { woman, man, matchId } = await createUnmatchedPair();

    assert.deepEqual(await getUnmatchMessages(man), [
      { matchId, unmatchMessageId: 'not_ready', firstName: 'Salma' },
    ]);
    assert.deepEqual(await getUnmatchMessages(woman), []);
  });

  it('creates no notification', async () => {
    const { man } = await createUnmatchedPair();

    const statement = 'SELECT type FROM notifications WHERE user_id = $1';
    assert.deepEqual(await server.database.queryRows(statement, [man.userId]), []);
  });

  it('with an unknown id leaves the match active', async () => {
    const { woman, matchId } = await createMatchedPair(server);

    const response = await deleteMatch(woman, matchId, 'Free text');

    assert.deepEqual(response.data.error.fields, { unmatchMessageId: 'invalid' });
    assert.equal((await getMatches(woman)).length, 1);
  });

  it('cannot be added to a match that has ended', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await deleteMatch(woman, matchId, null);

    await deleteMatch(man, matchId, 'met_someone');

    assert.deepEqual(await getUnmatchMessages(woman), []);
  });

  it('is stored once when both members unmatch at the same time', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);

    await Promise.all([woman, man].map(member => deleteMatch(member, matchId, 'not_ready')));

    assert.equal((await Promise.all([woman, man].map(getUnmatchMessages))).flat().length, 1);
  });

  it('stays seen when the unmatch is repeated', async () => {
    const { woman, man, matchId } = await createUnmatchedPair();
    await man.http.put(`/me/unmatch-messages/${matchId}/seen`);

    await deleteMatch(woman, matchId, 'not_ready');

    assert.deepEqual(await getUnmatchMessages(man), []);
  });

  it('cannot be marked seen by its sender', async () => {
    const { woman, man, matchId } = await createUnmatchedPair();

    await woman.http.put(`/me/unmatch-messages/${matchId}/seen`);

    assert.equal((await getUnmatchMessages(man)).length, 1);
  });

  it('stays when the recipient blocks someone else', async () => {
    const { man } = await createUnmatchedPair();

    await blockAndUnblock(man, await createMan(server));

    assert.equal((await getUnmatchMessages(man)).length, 1);
  });

  for (const [cause, runAction] of [
    ["the sender's block", ({ woman, man }) => blockAndUnblock(woman, man)],
    ["the recipient's block", ({ woman, man }) => blockAndUnblock(man, woman)],
    ['a report', ({ woman, man }) => postReport(man, woman)],
    ["the sender's suspension", ({ woman }) => runSuspensionHooks(woman)],
    ["the sender's deletion", ({ woman }) => woman.http.delete('/me')],
  ]) {
    it(`is dropped after ${cause}`, async () => {
      const pair = await createUnmatchedPair();

      await runAction(pair);

      assert.deepEqual(await getUnmatchMessages(pair.man), []);
    });
  }

  it("is in the sender's export, also after the recipient's block", async () => {
    const { woman, man } = await createUnmatchedPair();
    await man.http.post('/blocks', { blockedId: woman.userId });

    await createReadyExport(server, woman);

    const [match] = (await downloadExportEntries(woman))['matches.json'];
    assert.equal(match.unmatchMessageId, 'not_ready');
  });
});
