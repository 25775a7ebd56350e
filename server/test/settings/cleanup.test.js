import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import {
  deleteExpiredRows,
  deleteOrphanFiles,
} from '../../src/features/settings/cleanupService.js';
import { createMemberWithHistory } from '../support/createMemberWithHistory.js';
import { createReadyExport } from '../support/dataExports.js';
import { createWoman } from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const { clock, context, database } = server;
after(() => server.close());
// The modification times of files follow the system's clock.
beforeEach(() => clock.setTime(new Date()));

describe('deleteExpiredRows', () => {
  async function countRowsAfter(days, statement, id) {
    clock.setTime(new Date());
    clock.advanceTime({ days });
    await deleteExpiredRows(context);
    return (await database.queryRows(statement, [id])).length;
  }

  for (const { tableName, keptDays, deletedDays } of [
    { tableName: 'sessions', keptDays: 89, deletedDays: 91 },
    { tableName: 'selfie_challenges', keptDays: 1, deletedDays: 3 },
    { tableName: 'daily_quotas', keptDays: 1, deletedDays: 4 },
    { tableName: 'notifications', keptDays: 89, deletedDays: 91 },
  ]) {
    it(`deletes a row of ${tableName} between day ${keptDays} and day ${deletedDays}`, async () => {
      const { member } = await createMemberWithHistory(server);
      const statement = `SELECT FROM ${tableName} WHERE user_id = $1`;
      const initialCount = await countRowsAfter(0, statement, member.userId);

      assert.notEqual(initialCount, 0);
      assert.equal(await countRowsAfter(keptDays, statement, member.userId), initialCount);
      assert.equal(await countRowsAfter(deletedDays, statement, member.userId), 0);
    });
  }

  const SELECT_MESSAGES = 'SELECT FROM messages WHERE match_id = $1';

  it('deletes an ended chat between day 29 and day 31', async () => {
    const { member, matchId } = await createMemberWithHistory(server);
    await member.http.delete(`/matches/${matchId}`);

    assert.equal(await countRowsAfter(29, SELECT_MESSAGES, matchId), 2);
    assert.equal(await countRowsAfter(31, SELECT_MESSAGES, matchId), 0);
  });

  it('keeps an active chat after a year', async () => {
    const { matchId } = await createMemberWithHistory(server);

    assert.equal(await countRowsAfter(365, SELECT_MESSAGES, matchId), 2);
  });

  it('deletes more rows than one batch holds', async () => {
    const { userId } = await createWoman(server);
    await database.executeStatement(
      `INSERT INTO daily_quotas (user_id, date_local)
       SELECT $1, date '2010-01-01' + generate_series(1, 2500)`,
      [userId],
    );

    assert.equal(await countRowsAfter(0, 'SELECT FROM daily_quotas WHERE user_id = $1', userId), 0);
  });
});

describe('deleteOrphanFiles', () => {
  const ORPHAN_KEY = 'photos/interrupted/clear.jpg';

  async function listFilesAfter(elapsedTime, member, key = ORPHAN_KEY) {
    await context.storage.writeFile(`${member.userId}/${key}`, Buffer.from('bytes'));
    clock.advanceTime(elapsedTime);
    await deleteOrphanFiles(context);
    return listStoredFiles(server, member);
  }

  it('deletes only the file that no row refers to', async () => {
    const { member } = await createMemberWithHistory(server);
    await createReadyExport(server, member);
    const expectedKeys = await listStoredFiles(server, member);

    assert.deepEqual(await listFilesAfter({ days: 2 }, member), expectedKeys);
  });

  it('keeps an unreferenced file that is one hour old', async () => {
    const keys = await listFilesAfter({ hours: 1 }, await createWoman(server));

    assert.ok(keys.includes(ORPHAN_KEY));
  });

  it('keeps a file in an unknown directory', async () => {
    const keys = await listFilesAfter({ days: 2 }, await createWoman(server), 'voice/note.m4a');

    assert.ok(keys.includes('voice/note.m4a'));
  });

  it('keeps the file of a user id that has no row', async () => {
    assert.deepEqual(await listFilesAfter({ days: 2 }, { userId: randomUUID() }), [ORPHAN_KEY]);
  });

  it('keeps a file whose key does not start with a user id', async () => {
    assert.deepEqual(await listFilesAfter({ days: 2 }, { userId: 'lost+found' }), [ORPHAN_KEY]);
  });
});

describe('job workers', () => {
  it('schedule the purge and every clean-up', async () => {
    await context.jobQueue.startWorkers(context);

    const schedules = await database.queryRows('SELECT name FROM pgboss.schedule');

    const unscheduledNames = [
      'delete-expired-exports',
      'delete-expired-rows',
      'delete-orphan-files',
      'purge-deleted-accounts',
      'requeue-stalled-exports',
    ].filter(name => !schedules.some(schedule => schedule.name === name));
    assert.deepEqual(unscheduledNames, []);
  });
});

describe('a long run of profile edits', () => {
  it('leaves the pending revision and the 20 before it', async () => {
    const member = await createWoman(server);
    const bios = Array.from({ length: 23 }, (_value, index) => `Bio ${index}`);

    for (const bio of bios) {
      await member.http.patch('/me/profile', { bio });
    }

    const revisions = await server.database.queryRows(
      'SELECT bio FROM profile_revisions WHERE user_id = $1 ORDER BY created_at',
      [member.userId],
    );
    assert.deepEqual(
      revisions.map(revision => revision.bio),
      bios.slice(2),
    );
  });
});
