import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { insertRow } from '../../../dev/seed/insertRow.js';
import { hashSubject } from '../../src/features/auth/tokens.js';
import { purgeDeletedAccounts } from '../../src/features/settings/deletionService.js';
import { createMemberWithHistory } from '../support/createMemberWithHistory.js';
import {
  findColumnsContaining,
  listAllColumns,
  listUserColumns,
} from '../support/databaseCatalogue.js';
import { createReadyExport } from '../support/dataExports.js';
import { createWoman, FIXTURE_RENDITIONS } from '../support/factories.js';
import { listStoredFiles, uploadPhoto } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const { clock, context, database } = server;
after(() => server.close());

async function createMemberWithExport() {
  const history = await createMemberWithHistory(server);
  await createReadyExport(server, history.member);
  return history;
}

async function deleteAndPurge(member, elapsedTime = { days: 21, hours: 1 }) {
  await member.http.delete('/me');
  clock.advanceTime(elapsedTime);
  await purgeDeletedAccounts(context);
}

async function findRemainingColumns({ userId, subject }, texts = {}) {
  const values = [userId, subject, hashSubject(context.config, subject), ...Object.values(texts)];
  const columns = await findColumnsContaining(database, await listAllColumns(database), values);
  return columns.map(({ tableName, columnName }) => `${tableName}.${columnName}`).sort();
}

async function hasUserRow({ userId }) {
  return Boolean(await database.queryRow('SELECT FROM users WHERE id = $1', [userId]));
}

function failNextFileDeletion(t) {
  const failDeletion = () => Promise.reject(new Error('Simulated storage failure'));
  t.mock.method(context.storage, 'deletePrefix', failDeletion, { times: 1 });
}

describe('purgeDeletedAccounts', () => {
  // A new table fails this test until createMemberWithHistory fills it.
  it('is tested with a fixture that fills every column that references users', async () => {
    const { member, partner } = await createMemberWithExport();
    const userColumns = await listUserColumns(database);
    // The order of the two random ids decides which is matches.user_a and which is user_b.
    const userIds = [member.userId, partner.userId];

    const filledColumns = await findColumnsContaining(database, userColumns, userIds);

    assert.notEqual(userColumns.length, 0);
    assert.deepEqual(filledColumns, userColumns);
  });

  it("leaves of the member's id, subject and text only the subject hash in blocks", async () => {
    const { member, texts } = await createMemberWithExport();
    const columnsBeforePurge = await findRemainingColumns(member, texts);

    await deleteAndPurge(member);

    assert.ok(columnsBeforePurge.includes('reports.snapshot'));
    assert.deepEqual(await findRemainingColumns(member, texts), [
      'blocks.blocked_subject_hash',
      'blocks.blocker_subject_hash',
    ]);
  });

  it("deletes the jobs of the member's photos and exports", async () => {
    const member = await createWoman(server);
    const photo = await uploadPhoto(member, FIXTURE_RENDITIONS.clear);
    const dataExport = await member.http.post('/me/export');

    await deleteAndPurge(member);

    const ids = { photoId: photo.data.id, exportId: dataExport.data.id };
    assert.deepEqual(await findRemainingColumns(member, ids), []);
  });

  it('deletes photos, selfies and exports from storage', async () => {
    const { member } = await createMemberWithExport();
    const directories = (await listStoredFiles(server, member)).map(key => key.split('/')[0]);

    await deleteAndPurge(member);

    assert.deepEqual([...new Set(directories)], ['exports', 'photos', 'selfies']);
    assert.deepEqual(await listStoredFiles(server, member), []);
  });

  it('leaves only the subject hash of a suspended member', async () => {
    const member = await createWoman(server, { user: { status: 'suspended' } });
    await insertRow(database, 'suspended_subjects', {
      subjectHash: hashSubject(context.config, member.subject),
    });

    await deleteAndPurge(member);

    assert.deepEqual(await findRemainingColumns(member), ['suspended_subjects.subject_hash']);
  });

  it("keeps the member's report about another member open", async () => {
    const { member, reporter } = await createMemberWithHistory(server);

    await deleteAndPurge(member);

    const reports = await database.queryRows(
      'SELECT status FROM reports WHERE target_user_id = $1',
      [reporter.userId],
    );
    assert.deepEqual(reports, [{ status: 'open' }]);
  });

  it("keeps the partner's photo", async () => {
    const { member, partner } = await createMemberWithHistory(server);

    await deleteAndPurge(member);

    assert.equal((await partner.http.get(`/photos/${partner.photoIds[0]}`)).status, 200);
  });

  it('keeps an account that was deleted 20 days ago', async t => {
    const member = await createWoman(server);
    t.after(() => deleteAndPurge(member));

    await deleteAndPurge(member, { days: 20 });

    assert.equal(await hasUserRow(member), true);
  });

  it('completes an interrupted purge at the next run', async t => {
    const member = await createWoman(server);
    failNextFileDeletion(t);
    await assert.rejects(deleteAndPurge(member), /Simulated storage failure/);

    await purgeDeletedAccounts(context);

    assert.deepEqual(
      [await hasUserRow(member), await listStoredFiles(server, member)],
      [false, []],
    );
  });

  it('purges the second account when the first one fails', async t => {
    const firstMember = await createWoman(server);
    const secondMember = await createWoman(server);
    await firstMember.http.delete('/me');
    failNextFileDeletion(t);

    await assert.rejects(deleteAndPurge(secondMember));

    assert.deepEqual(
      [await hasUserRow(firstMember), await hasUserRow(secondMember)],
      [true, false],
    );
  });
});
