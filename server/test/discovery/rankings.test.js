import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import { insertPopulation } from '../../../benchmarks/support/insertPopulation.js';
import { encryptCursor } from '../../src/features/discovery/cursor.js';
import { deleteExpiredRows } from '../../src/features/settings/cleanupService.js';
import { listUserIds } from '../support/discoveryRequests.js';
import { createMan, createSwipe, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const TODAY = '2027-03-10';

const server = await startTestServer();
const { clock, context, database } = server;
before(() => insertPopulation(server, 3000));
after(() => server.close());

/** Resolves to a new viewer and all of his candidates, in the order of one unlimited scan. */
async function createViewer() {
  clock.setTime(`${TODAY}T00:00:00Z`);
  const viewer = await createMan(server, { preferences: { maxDistanceKm: 500 } });
  const candidates = await database.queryRows(
    'SELECT * FROM get_candidate_page($1, $2, NULL, NULL, NULL, NULL)',
    [viewer.userId, TODAY],
  );
  assert.ok(candidates.length > 250, `${candidates.length} candidates must exceed one ranking`);
  return { viewer, candidates, userIds: listUserIds(candidates) };
}

async function fetchPage(viewer, cursor) {
  const { data } = await viewer.http.get('/discovery', { params: { cursor } });
  return { userIds: listUserIds(data.profiles), cursor: data.nextCursor };
}

/** Changes the order that a new scan would give. */
function changeScores(viewer) {
  return viewer.http.patch('/me/profile', { practiceLevel: 1 });
}

async function countRankings(viewer) {
  const row = await database.queryRow(
    'SELECT count(*) FROM candidate_rankings JOIN sessions ON id = session_id WHERE user_id = $1',
    [viewer.userId],
  );
  return row.count;
}

describe('a later page of GET /discovery', () => {
  it("keeps the first page's order after another phone ranks again", async () => {
    const { viewer, userIds } = await createViewer();
    const { cursor } = await fetchPage(viewer);
    await changeScores(viewer);
    const otherPage = await fetchPage(await signInMember(server, viewer.subject));

    const page = await fetchPage(viewer, cursor);

    assert.notDeepEqual(otherPage.userIds, userIds.slice(0, 20));
    assert.deepEqual(page.userIds, userIds.slice(20, 40));
  });

  it('is ranked again after an hour', async () => {
    const { viewer, userIds } = await createViewer();
    await createSwipe(server, viewer, { userId: userIds[25] });
    const { cursor } = await fetchPage(viewer);
    await database.executeStatement('DELETE FROM swipes WHERE from_user = $1', [viewer.userId]);
    clock.advanceTime({ minutes: 61 });

    const page = await fetchPage(viewer, cursor);

    assert.deepEqual(page.userIds, userIds.slice(20, 40));
  });

  it('follows a cursor of 1.0.0, which holds only a sort key', async () => {
    const { viewer, candidates, userIds } = await createViewer();
    const cursor = await encryptCursor(context.config, viewer.userId, candidates[19]);

    const page = await fetchPage(viewer, cursor);

    assert.deepEqual(page.userIds, userIds.slice(20, 40));
  });

  it('has a cursor of 295 characters, whatever its sort key and rank', async () => {
    const { viewer } = await createViewer();
    const lengths = new Set();

    let page = await fetchPage(viewer);
    while (page.cursor) {
      lengths.add(page.cursor.length);
      page = await fetchPage(viewer, page.cursor);
    }

    assert.deepEqual([...lengths], [295]);
  });

  const INTERRUPTIONS = {
    none: () => {},
    repeatedRequest: ({ viewer, cursor }) => fetchPage(viewer, cursor),
    reload: ({ viewer }) => fetchPage(viewer),
    otherPhone: ({ otherPhone }) => fetchPage(otherPhone),
    expiry: () => clock.advanceTime({ minutes: 61 }),
    databaseCrash: () => database.executeStatement('DELETE FROM candidate_rankings'),
  };
  const stepArbitrary = fc.record({
    interruption: fc.oneof(
      { arbitrary: fc.constantFrom('none', 'repeatedRequest', 'otherPhone'), weight: 5 },
      fc.constantFrom(...Object.keys(INTERRUPTIONS)),
    ),
    swipedIndexes: fc.uniqueArray(fc.nat(60), { maxLength: 4 }),
  });

  async function assertPagesFollowOrder(steps) {
    const { viewer, userIds } = await createViewer();
    const otherPhone = await signInMember(server, viewer.subject);
    let remainingIds = userIds;
    let cursor;
    while (cursor !== null) {
      const { interruption, swipedIndexes } = steps.next().value;
      await INTERRUPTIONS[interruption]({ viewer, otherPhone, cursor });
      const page = await fetchPage(viewer, cursor);
      assert.deepEqual(page.userIds, remainingIds.slice(0, 20));

      const swipedIds = remainingIds.filter((_userId, index) => swipedIndexes.includes(index));
      await Promise.all(swipedIds.map(userId => createSwipe(server, viewer, { userId })));
      remainingIds = remainingIds.slice(20).filter(userId => !swipedIds.includes(userId));
      cursor = page.cursor;
    }
    assert.deepEqual(remainingIds, []);
  }

  it('neither repeats nor skips a profile, across swipes, phones and rankings', async () => {
    const property = fc.asyncProperty(fc.infiniteStream(stepArbitrary), assertPagesFollowOrder);

    await fc.assert(property, { seed: 23, numRuns: 4, unbiased: true });
  });
});

describe('candidate_rankings', () => {
  it('holds one row for a session that reloads', async () => {
    const { viewer } = await createViewer();
    await fetchPage(viewer);

    await fetchPage(viewer);

    assert.equal(await countRankings(viewer), 1);
  });

  for (const [minutes, expectedCount] of [
    [59, 1],
    [61, 0],
  ]) {
    it(`holds ${expectedCount} row after a cleanup at ${minutes} minutes`, async () => {
      const { viewer } = await createViewer();
      await fetchPage(viewer);
      clock.advanceTime({ minutes });

      await deleteExpiredRows(context);

      assert.equal(await countRankings(viewer), expectedCount);
    });
  }
});
