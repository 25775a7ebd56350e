import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import {
  buildExport,
  deleteExpiredExports,
  requeueStalledExports,
} from '../../src/features/settings/exportService.js';
import { createMemberWithHistory, PARTNER_MESSAGE } from '../support/createMemberWithHistory.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import {
  createMan,
  createMatchedPair,
  createWoman,
  FIXTURE_RENDITIONS,
  signInMember,
} from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

async function exportMember(member) {
  await createReadyExport(server, member);
  return downloadExportEntries(member);
}

async function listExportFiles(member) {
  return (await listStoredFiles(server, member)).filter(key => key.startsWith('exports/'));
}

const history = await createMemberWithHistory(server);
const entries = await exportMember(history.member);

describe('export contents', () => {
  it('has a file for each kind of data', () => {
    const fileNames = Object.keys(entries).map(name => name.replace(/[0-9a-f-]{36}/, '<id>'));

    assert.deepEqual(fileNames.sort(), [
      'account.json',
      'blocks.json',
      'cancelled-uploads.json',
      'daily-quotas.json',
      'guardian.json',
      'guardianships.json',
      'listing-ends.json',
      'matches.json',
      'messages/<id>.json',
      'messages/<id>.json',
      'messages/<id>.json',
      'moderation-decisions.json',
      'photos.json',
      'photos/<id>.jpg',
      'preferences.json',
      'profile-revisions.json',
      'profile.json',
      'reactions.json',
      'reports.json',
      'selfie-challenges.json',
      'selfies.json',
      'selfies/<id>-front.jpg',
      'selfies/<id>-pose.jpg',
      'sessions.json',
      'subscriptions.json',
      'swipes.json',
      'unblocks.json',
      'upheld-reports.json',
    ]);
  });

  it('has the clear rendition of a photo', () => {
    assert.deepEqual(entries[`photos/${history.member.photoIds[0]}.jpg`], FIXTURE_RENDITIONS.clear);
  });

  it('has the sent messages exactly as typed', () => {
    const bodies = entries[`messages/${history.matchId}.json`].map(message => message.body);

    assert.deepEqual(bodies, [history.texts.message]);
  });

  it("has no other member's message", () => {
    assert.equal(JSON.stringify(entries).includes(PARTNER_MESSAGE), false);
  });

  it('has no incoming like', () => {
    assert.equal(JSON.stringify(entries).includes(history.liker.userId), false);
  });

  it('has no data of a report about the member', async () => {
    const member = await createWoman(server);
    const entriesBeforeReport = await exportMember(member);
    const report = { targetUserId: member.userId, context: 'profile', reason: 'fake' };
    assert.equal((await (await createMan(server)).http.post('/reports', report)).status, 201);

    assert.deepEqual(await exportMember(member), entriesBeforeReport);
  });

  it('does not reveal that a match ended with a block', async () => {
    const { woman, man } = await createMatchedPair(server);
    await woman.http.post('/blocks', { blockedId: man.userId });

    const [{ id, createdAt, ...match }] = (await exportMember(man))['matches.json'];

    assert.deepEqual(match, {
      otherUserId: woman.userId,
      isActive: false,
      isOpened: false,
      isPhotoAccessGranted: true,
      unmatchMessageId: null,
    });
  });

  for (const timeZone of ['Europe/Paris', 'America/Toronto']) {
    it(`has the birth date 1998-03-01 when the server is in ${timeZone}`, async t => {
      process.env.TZ = timeZone;
      t.after(() => delete process.env.TZ);

      const { 'profile.json': profile } = await exportMember(history.member);

      assert.equal(profile.birthDate, '1998-03-01');
    });
  }

  it('is available before onboarding', async () => {
    const { 'account.json': account } = await exportMember(await signInMember(server));

    assert.equal(account.status, 'onboarding');
  });

  it('is available to a suspended member', async () => {
    const member = await createMan(server, { user: { status: 'suspended' } });

    assert.equal((await exportMember(member))['account.json'].status, 'suspended');
  });
});

describe('export requests', () => {
  it('returns 404 before the first request', async () => {
    const member = await createWoman(server);

    assert.equal((await member.http.get('/me/export')).status, 404);
  });

  it('starts as requested, without a file', async () => {
    const member = await createWoman(server);

    const { status, fileKey, expiresAt } = (await member.http.post('/me/export')).data;

    assert.deepEqual([status, fileKey, expiresAt], ['requested', null, null]);
  });

  it('creates one export for three parallel requests', async () => {
    const member = await createWoman(server);

    const responses = await Promise.all([1, 2, 3].map(() => member.http.post('/me/export')));

    const { id } = (await member.http.get('/me/export')).data;
    assert.deepEqual(
      responses.map(response => response.data.id),
      [id, id, id],
    );
  });

  it('deletes the previous file at a new request', async () => {
    const member = await createWoman(server);
    await createReadyExport(server, member);

    const { id } = await createReadyExport(server, member);

    assert.deepEqual(await listExportFiles(member), [`exports/${id}.zip`]);
  });

  it('stores and serves no partial file when the job fails midway', async t => {
    const member = await createWoman(server);
    const { id: exportId } = (await member.http.post('/me/export')).data;
    const failRead = () => Promise.reject(new Error('Simulated read failure'));
    t.mock.method(server.context.storage, 'openFile', failRead, { times: 1 });

    await assert.rejects(buildExport(server.context, { exportId }), /Simulated read failure/);

    assert.equal((await member.http.get('/me/export/file')).status, 404);
    assert.deepEqual(await listExportFiles(member), []);
  });

  it('enqueues a second job for an export that is still requested after two hours', async () => {
    const member = await createWoman(server);
    const { id } = (await member.http.post('/me/export')).data;
    server.clock.advanceTime({ hours: 2 });

    await requeueStalledExports(server.context);

    const jobs = await server.database.queryRows(
      "SELECT FROM pgboss.job WHERE data ->> 'exportId' = $1",
      [id],
    );
    assert.equal(jobs.length, 2);
  });
});

describe('GET /me/export/file', () => {
  it("returns 404 to another member who names the owner's fileKey", async () => {
    const { fileKey } = await createReadyExport(server, await createWoman(server));
    const otherMember = await createMan(server);

    const response = await otherMember.http.get('/me/export/file', { params: { fileKey } });

    assert.equal(response.status, 404);
  });

  it('returns the zip one hour before seven days have passed', async () => {
    const member = await createWoman(server);
    await createReadyExport(server, member);
    server.clock.advanceTime({ days: 6, hours: 23 });
    await deleteExpiredExports(server.context);

    const response = await member.http.get('/me/export/file');

    assert.deepEqual([response.status, response.headers['content-type']], [200, 'application/zip']);
  });

  it('returns 410 after seven days, before the clean-up has run', async () => {
    const member = await createWoman(server);
    await createReadyExport(server, member);
    server.clock.advanceTime({ days: 7 });

    const response = await member.http.get('/me/export/file');

    assert.deepEqual([response.status, response.data.error.code], [410, 'export_expired']);
  });
});

describe('deleteExpiredExports', () => {
  it('deletes the file after seven days and keeps the status expired', async () => {
    const member = await createWoman(server);
    await createReadyExport(server, member);
    server.clock.advanceTime({ days: 7 });

    await deleteExpiredExports(server.context);

    assert.deepEqual(await listExportFiles(member), []);
    assert.equal((await member.http.get('/me/export')).data.status, 'expired');
  });
});
