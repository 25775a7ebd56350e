import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { createMembers, fetchAllProfiles, listUserIds } from '../support/discoveryRequests.js';
import { createMan, createMatchedPair, createSwipe, createWoman } from '../support/factories.js';
import { postReport } from '../support/moderation.js';
import { postBlock } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function deleteBlock(blocker, blocked) {
  return blocker.http.delete(`/blocks/${blocked.userId}`);
}

async function getProfileStatus(viewer, member) {
  return (await viewer.http.get(`/profiles/${member.userId}`)).status;
}

/** The man has liked the woman, and she has blocked him. */
async function createBlockedPair() {
  const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
  await createSwipe(server, man, woman);
  await postBlock(woman, man);
  return { woman, man };
}

describe('DELETE /blocks/:userId', () => {
  it('returns the member to Discover', async () => {
    const { woman, man } = await createBlockedPair();

    await deleteBlock(woman, man);

    assert.ok(listUserIds(await fetchAllProfiles(woman, '/discovery')).includes(man.userId));
  });

  it('returns the like to Liked you', async () => {
    const { woman, man } = await createBlockedPair();

    await deleteBlock(woman, man);

    assert.equal((await woman.http.get('/likes')).data.likeCount, 1);
  });

  it("leaves no swipe in the blocker's export", async () => {
    const { woman, man } = await createBlockedPair();

    await deleteBlock(woman, man);

    await createReadyExport(server, woman);
    assert.deepEqual((await downloadExportEntries(woman))['swipes.json'], []);
  });

  it('does not restore the match, even after another like', async () => {
    const { woman, man } = await createMatchedPair(server);
    await postBlock(woman, man);

    await deleteBlock(woman, man);
    await man.http.post('/swipes', { toUser: woman.userId, action: 'like' });

    assert.deepEqual((await woman.http.get('/matches')).data.matches, []);
  });

  it("does not remove the other member's block", async () => {
    const { woman, man } = await createBlockedPair();

    await deleteBlock(man, woman);

    assert.equal(await getProfileStatus(man, woman), 404);
  });

  it('keeps a reported member hidden', async () => {
    const { woman, man } = await createBlockedPair();
    await postReport(woman, man);

    await deleteBlock(woman, man);

    assert.equal(await getProfileStatus(woman, man), 404);
  });
});

describe('the limit of five unblocks a day', async () => {
  const men = await createMembers(server, createMan, 6);

  /** Blocks the six men, and unblocks the first `unblockCount` at once. */
  async function unblockMen(unblockCount) {
    const woman = await createWoman(server);
    await Promise.all(men.map(man => postBlock(woman, man)));
    const requests = men.slice(0, unblockCount).map(man => deleteBlock(woman, man));
    return { woman, responses: await Promise.all(requests) };
  }

  it('refuses one of six simultaneous unblocks', async () => {
    const { responses } = await unblockMen(6);

    assert.deepEqual(
      responses.filter(({ status }) => status !== 204).map(({ data }) => data.error.code),
      ['unblock_limit_exceeded'],
    );
  });

  it('keeps the sixth block', async () => {
    const { woman } = await unblockMen(5);

    await deleteBlock(woman, men[5]);

    assert.equal(await getProfileStatus(woman, men[5]), 404);
  });

  it('accepts a repeat of the fifth unblock', async () => {
    const { woman } = await unblockMen(5);

    assert.equal((await deleteBlock(woman, men[4])).status, 204);
  });

  it('ends after 24 hours', async () => {
    const { woman } = await unblockMen(5);

    server.clock.advanceTime({ hours: 24 });

    assert.equal((await deleteBlock(woman, men[5])).status, 204);
  });
});
