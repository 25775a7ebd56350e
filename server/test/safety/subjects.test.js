import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getMatches } from '../support/chat.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { fetchAllProfiles, listUserIds, postSwipe } from '../support/discoveryRequests.js';
import { createMan, createMatch, createModerator, createWoman } from '../support/factories.js';
import { getQueueItems, postDecision, postReport } from '../support/moderation.js';
import { postBlock, runScheduledJobsAfter } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const REJECTION = { decision: 'reject', reason: 'harassment' };
const DAYS_UNTIL_PURGE = 22;

const server = await startTestServer();
after(() => server.close());

function createPair() {
  return Promise.all([createWoman(server), createMan(server)]);
}

/** Deletes the account of `member`, and resolves to the subject's next one, created `days` later. */
async function replaceAccount(member, createMember, days = 0) {
  await member.http.delete('/me');
  await runScheduledJobsAfter(server, { days });
  return createMember(server, { subject: member.subject, photos: [{}, { moderation: 'pending' }] });
}

async function isInDiscover(viewer, member) {
  return listUserIds(await fetchAllProfiles(viewer, '/discovery')).includes(member.userId);
}

async function listBlockedIds(member) {
  return (await member.http.get('/blocks')).data.blocks.map(block => block.blockedId);
}

for (const [actionName, hideMember] of Object.entries({ block: postBlock, report: postReport })) {
  for (const [period, days] of [
    ['before', 0],
    ['after', DAYS_UNTIL_PURGE],
  ]) {
    describe(`a ${actionName}, ${period} the purge of a deleted account`, () => {
      it("hides the actor from the target's new account", async () => {
        const [woman, man] = await createPair();
        await hideMember(woman, man);

        const newMan = await replaceAccount(man, createMan, days);

        assert.equal(await isInDiscover(newMan, woman), false);
        assert.equal(await isInDiscover(await createMan(server), woman), true);
      });

      it("hides the actor's new account from the target", async () => {
        const [woman, man] = await createPair();
        await hideMember(woman, man);

        const newWoman = await replaceAccount(woman, createWoman, days);

        assert.equal(await isInDiscover(man, newWoman), false);
      });

      it('refuses a like between two new accounts', async () => {
        const [woman, man] = await createPair();
        await hideMember(woman, man);
        const newMan = await replaceAccount(man, createMan);
        const newWoman = await replaceAccount(woman, createWoman, days);

        assert.equal((await postSwipe(newWoman, newMan)).status, 404);
      });
    });
  }

  describe(`a ${actionName} of an account that was already replaced`, () => {
    it('ends the match with the new account', async () => {
      const [woman, man] = await createPair();
      await createMatch(server, woman, await replaceAccount(man, createMan));

      await hideMember(woman, man);

      assert.deepEqual(await getMatches(woman), []);
    });

    it('hides the new account', async () => {
      const [woman, man] = await createPair();
      const newMan = await replaceAccount(man, createMan);

      await hideMember(woman, man);

      assert.equal(await isInDiscover(woman, newMan), false);
    });

    it("does not emit the new account's id", async () => {
      const [woman, man] = await createPair();
      await replaceAccount(woman, createWoman);
      const memberHidden = waitForEvent(await connectSocket(server, man), 'member:hidden');

      await hideMember(man, woman);

      assert.deepEqual(await memberHidden, { userId: woman.userId, cause: actionName });
    });
  });
}

describe('a deleted account', () => {
  it("is absent from a blocker's list", async () => {
    const [woman, man] = await createPair();
    await postBlock(woman, man);

    await man.http.delete('/me');

    assert.deepEqual(await listBlockedIds(woman), []);
  });
});

describe('a new account', () => {
  it('is shown to a member who did not block the earlier one', async () => {
    const [woman, man] = await createPair();
    await postBlock(await createWoman(server), man);

    assert.equal(await isInDiscover(woman, await replaceAccount(man, createMan)), true);
  });

  it('lists the blocks that the purged one made', async () => {
    const [woman, man] = await createPair();
    await postBlock(woman, man);

    const newWoman = await replaceAccount(woman, createWoman, DAYS_UNTIL_PURGE);

    assert.deepEqual(await listBlockedIds(newWoman), [man.userId]);
  });

  it('can remove a block that the purged one made', async () => {
    const [woman, man] = await createPair();
    await postBlock(woman, man);
    const newWoman = await replaceAccount(woman, createWoman, DAYS_UNTIL_PURGE);

    await newWoman.http.delete(`/blocks/${man.userId}`);

    assert.equal(await isInDiscover(newWoman, man), true);
  });

  it("is absent from a blocker's list", async () => {
    const [woman, man] = await createPair();
    await postBlock(man, woman);

    await replaceAccount(woman, createWoman);

    assert.deepEqual(await listBlockedIds(man), []);
  });

  it("is indistinguishable from a deleted one in a blocker's export", async () => {
    const [returningWoman, man] = await createPair();
    const deletedWoman = await createWoman(server);
    await Promise.all([postBlock(man, returningWoman), postBlock(man, deletedWoman)]);
    await deletedWoman.http.delete('/me');
    await replaceAccount(returningWoman, createWoman);

    await createReadyExport(server, man);

    const blocks = (await downloadExportEntries(man))['blocks.json'];
    assert.deepEqual(
      blocks.map(block => block.blockedId),
      [null, null],
    );
  });

  it("stays hidden from a blocker who unblocks the earlier account's id", async () => {
    const [woman, man] = await createPair();
    await postBlock(man, woman);
    const newWoman = await replaceAccount(woman, createWoman);

    await man.http.delete(`/blocks/${woman.userId}`);

    assert.equal(await isInDiscover(man, newWoman), false);
  });
});

describe("a new account's history", () => {
  /** Resolves to the history shown `days` after a man with two reports, one upheld, left. */
  async function getHistoryAfter(days) {
    const [woman, man] = await createPair();
    const report = await postReport(woman, man);
    await postReport(await createWoman(server), man);
    await postDecision(await createModerator(server), 'reports', report.data.id, REJECTION);
    const newMan = await replaceAccount(man, createMan, days);
    const [{ member }] = await getQueueItems(await createModerator(server), 'photos', newMan);
    const { reportCount, upheldReportCount, rejectionCount, hasEarlierAccount } = member;
    return { reportCount, upheldReportCount, rejectionCount, hasEarlierAccount };
  }

  it('is whole before the purge', async () => {
    assert.deepEqual(await getHistoryAfter(0), {
      reportCount: 2,
      upheldReportCount: 1,
      rejectionCount: 1,
      hasEarlierAccount: true,
    });
  });

  it('has only the upheld report 729 days later', async () => {
    assert.deepEqual(await getHistoryAfter(729), {
      reportCount: 1,
      upheldReportCount: 1,
      rejectionCount: 0,
      hasEarlierAccount: true,
    });
  });

  it('is empty 731 days later', async () => {
    assert.deepEqual(await getHistoryAfter(731), {
      reportCount: 0,
      upheldReportCount: 0,
      rejectionCount: 0,
      hasEarlierAccount: false,
    });
  });
});
