import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitForBlockedStatement } from '../support/waitForBlockedStatement.js';

const server = await startTestServer();
const { database } = server;
after(() => server.close());

function findSearchProfile({ userId }) {
  return database.queryRow('SELECT ctid, * FROM search_profiles WHERE user_id = $1', [userId]);
}

function rejectPhoto(client, photoId) {
  return client.executeStatement("UPDATE photos SET moderation = 'rejected' WHERE id = $1", [
    photoId,
  ]);
}

describe('search_profiles', () => {
  for (const statement of [
    'UPDATE users SET is_paused = true WHERE id = $1',
    "UPDATE profiles SET moderation = 'rejected' WHERE user_id = $1",
    "UPDATE photos SET moderation = 'rejected' WHERE user_id = $1",
    'DELETE FROM photos WHERE user_id = $1',
  ]) {
    it(`has no row after ${statement}`, async () => {
      const woman = await createWoman(server);

      await database.executeStatement(statement, [woman.userId]);

      assert.equal(await findSearchProfile(woman), null);
    });
  }

  it('has the new value after an update of preferences', async () => {
    const woman = await createWoman(server);

    await database.executeStatement('UPDATE preferences SET age_max = 41 WHERE user_id = $1', [
      woman.userId,
    ]);

    assert.equal((await findSearchProfile(woman)).ageMax, 41);
  });

  for (const statement of [
    "UPDATE users SET locale = 'fr' WHERE id = $1",
    'UPDATE users SET last_active_on = last_active_on + 1, is_idle = false WHERE id = $1',
    "UPDATE users SET photo_access_mode = 'manual', is_guardian = true WHERE id = $1",
    "UPDATE profiles SET height_cm = 170, smoking = 'never' WHERE user_id = $1",
    "UPDATE preferences SET exclusion_filters = '{smoking}' WHERE user_id = $1",
  ]) {
    it(`is not rewritten after ${statement}`, async () => {
      const woman = await createWoman(server);
      const { ctid: expectedTupleId } = await findSearchProfile(woman);

      await database.executeStatement(statement, [woman.userId]);

      assert.equal((await findSearchProfile(woman)).ctid, expectedTupleId);
    });
  }

  it('has no row after concurrent transactions each reject one of two photos', async () => {
    const woman = await createWoman(server, { photos: [{}, {}] });
    let secondRejection;

    await database.runTransaction(async transaction => {
      await rejectPhoto(transaction, woman.photoIds[0]);
      secondRejection = rejectPhoto(database, woman.photoIds[1]);
      await waitForBlockedStatement(database);
    });
    await secondRejection;

    assert.equal(await findSearchProfile(woman), null);
  });

  it('is refreshed by a trigger on each table that discoverable_profiles reads', async () => {
    const tablesWithoutTrigger = await database.queryRows(
      `SELECT table_name FROM information_schema.view_table_usage
       WHERE view_name IN ('discoverable_profiles', 'approved_members')
         AND table_name NOT IN ('search_profiles', 'approved_members')
       EXCEPT
       SELECT event_object_table FROM information_schema.triggers
       WHERE trigger_name = 'refresh_search_profile'`,
    );

    assert.deepEqual(tablesWithoutTrigger, []);
  });
});
