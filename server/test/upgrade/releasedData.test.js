import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { createSocket, waitUntil } from '../support/clients.js';
import { downloadExportEntries } from '../support/dataExports.js';
import { fetchAllProfiles, putSwipe } from '../support/discoveryRequests.js';
import {
  readAllTables,
  RELEASE_DIRECTORY,
  RELEASE_MANIFEST,
  RELEASE_RESPONSES,
  startUpgradedServer,
} from '../support/startUpgradedServer.js';

// The server derives, imports or expires these rows, so a migration may replace them.
const DISPOSABLE_TABLES = [
  'cities',
  'city_names',
  'rate_limits',
  'search_profiles',
  'socket_io_attachments',
];

const { members, endedMatchId } = RELEASE_MANIFEST;
const server = await startUpgradedServer();
const { releasedRowsByTable } = server;
const migratedRowsByTable = await readAllTables(server.database.pool);
const salma = await server.resumeSession('salma');
const moderator = await server.resumeSession('khadija');
after(() => server.close());

/** Returns `value` without the fields that `releasedValue` lacks, at any depth. */
function omitAddedFields(value, releasedValue) {
  if (!value || !releasedValue || typeof value !== 'object') {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((item, index) => omitAddedFields(item, releasedValue[index]));
  }
  return Object.fromEntries(
    Object.keys(releasedValue).map(key => [key, omitAddedFields(value[key], releasedValue[key])]),
  );
}

async function assertServesFile(viewer, url, storageKey) {
  const { data } = await viewer.http.get(url, { responseType: 'arraybuffer' });
  assert.deepEqual(data, await fs.readFile(path.join(RELEASE_DIRECTORY, 'media', storageKey)));
}

function findPhoto({ userId }) {
  return releasedRowsByTable.photos.find(photo => photo.user_id === userId);
}

async function listFirstNames(viewer, url) {
  return (await fetchAllProfiles(viewer, url)).map(profile => profile.firstName).sort();
}

describe('migrating a 1.0.0 database', () => {
  const tableNames = Object.keys(releasedRowsByTable).filter(
    tableName => !DISPOSABLE_TABLES.includes(tableName),
  );
  for (const tableName of tableNames) {
    it(`keeps every value in ${tableName}`, () => {
      const isKept = releasedRow =>
        migratedRowsByTable[tableName].some(row =>
          isDeepStrictEqual(omitAddedFields(row, releasedRow), releasedRow),
        );

      const lostRows = releasedRowsByTable[tableName].filter(row => !isKept(row));

      assert.notEqual(releasedRowsByTable[tableName].length, 0);
      assert.deepEqual(lostRows, []);
    });
  }
});

describe('a session from 1.0.0', () => {
  for (const [name, bodiesByPath] of Object.entries(RELEASE_RESPONSES)) {
    for (const [url, releasedBody] of Object.entries(bodiesByPath)) {
      it(`gives ${name} every field that GET ${url} returned`, async () => {
        const member = await server.resumeSession(name);

        const { data } = await member.http.get(url);

        assert.deepEqual(omitAddedFields(data, releasedBody), releasedBody);
      });
    }
  }

  it('discovers only the members who were still candidates', async () => {
    assert.deepEqual(await listFirstNames(salma, '/discovery'), ['Idris', 'Nabil']);
  });

  it('lists the unanswered like', async () => {
    assert.deepEqual(await listFirstNames(salma, '/likes'), ['Idris']);
  });

  it('cannot change a like that made a match', async () => {
    assert.equal((await putSwipe(salma, members.yusuf, 'pass')).status, 409);
  });

  it('receives an unseen notification on its socket', async () => {
    const notifications = [];
    createSocket(server, salma).on('notification:new', payload => notifications.push(payload));

    const rejection = await waitUntil(() =>
      notifications.find(({ type }) => type === 'photo_rejected'),
    );

    assert.equal(rejection.reason, 'no_face');
  });

  it('is not notified of the messages that were unread before the upgrade', async () => {
    const { notifications } = (await salma.http.get('/notifications')).data;

    assert.equal(notifications.filter(({ type }) => type === 'message').length, 0);
  });

  it("reads a moderator's earlier decision and its note", async () => {
    const { decisions } = (await salma.http.get('/me/moderation-decisions')).data;

    assert.deepEqual([decisions[0].contentType, decisions[0].note], ['photo', 'Visage masqué']);
  });

  it('cannot read an ended match', async () => {
    assert.equal((await salma.http.get(`/matches/${endedMatchId}/messages`)).status, 404);
  });

  it('stays suspended', async () => {
    const tariq = await server.resumeSession('tariq');

    assert.equal((await tariq.http.get('/matches')).data.error.code, 'account_suspended');
  });

  it('stays ended for a deleted account', async () => {
    const hamza = await server.resumeSession('hamza');

    assert.equal((await hamza.http.get('/me')).status, 401);
  });
});

describe('a 1.0.0 media directory', () => {
  it("serves a match's clear photo", async () => {
    const photo = findPhoto(members.yusuf);

    await assertServesFile(salma, `/photos/${photo.id}`, `${photo.storage_key}clear.jpg`);
  });

  it("serves a thumbnail of a match's photo", async () => {
    const response = await salma.http.get(`/photos/${findPhoto(members.yusuf).id}?size=thumbnail`);

    assert.deepEqual([response.status, response.headers['content-type']], [200, 'image/webp']);
  });

  it("serves a candidate's blurred photo", async () => {
    const photo = findPhoto(members.nabil);

    await assertServesFile(salma, `/photos/${photo.id}`, `${photo.storage_key}blurred.webp`);
  });

  it("serves the photo of an open report's snapshot", async () => {
    const report = releasedRowsByTable.reports.find(({ reason }) => reason === 'inappropriate');
    const photo = releasedRowsByTable.report_photos.find(row => row.report_id === report.id);

    await assertServesFile(
      moderator,
      `/moderation/media/${photo.id}`,
      `${photo.storage_key}clear.jpg`,
    );
  });

  it("serves a pending selfie's frame", async () => {
    const [selfie] = releasedRowsByTable.selfies;

    await assertServesFile(
      moderator,
      `/moderation/media/${selfie.id}/pose`,
      `${selfie.pose_storage_key}clear.jpg`,
    );
  });

  it('serves the ready export', async () => {
    const entries = await downloadExportEntries(salma);

    assert.equal(entries['profile.json'].firstName, 'Salma');
  });
});
