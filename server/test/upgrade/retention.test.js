import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { hideIdleMembers } from '../../src/features/discovery/activity.js';
import { deleteOrphanFiles } from '../../src/features/settings/cleanupService.js';
import { purgeDeletedAccounts } from '../../src/features/settings/deletionService.js';
import { listStoredFiles } from '../support/media.js';
import { RELEASE_MANIFEST, startUpgradedServer } from '../support/startUpgradedServer.js';

const { members, recordedAt } = RELEASE_MANIFEST;
const server = await startUpgradedServer();
after(() => server.close());

function listAllFiles() {
  return Promise.all(Object.values(members).map(member => listStoredFiles(server, member)));
}

describe('retention after an upgrade from 1.0.0', () => {
  it('treats no released file as an orphan', async () => {
    const releasedFiles = await listAllFiles();
    // The files were copied just now, and only a file older than a day can be an orphan.
    server.clock.setTime(Date.now());
    server.clock.advanceTime({ days: 2 });

    await deleteOrphanFiles(server.context);

    assert.deepEqual(await listAllFiles(), releasedFiles);
  });

  it('counts every member as active on the day of the upgrade', async () => {
    server.clock.setTime(Date.now());
    server.clock.advanceTime({ days: 59 });

    await hideIdleMembers(server.context);

    assert.deepEqual(await server.database.queryRows('SELECT id FROM users WHERE is_idle'), []);
  });

  it('purges the account that was deleted before the upgrade', async () => {
    server.clock.setTime(recordedAt);
    server.clock.advanceTime({ days: 22 });

    await purgeDeletedAccounts(server.context);

    const { userId } = members.hamza;
    assert.deepEqual(
      await server.database.queryRows('SELECT id FROM users WHERE id = $1', [userId]),
      [],
    );
    assert.deepEqual(await listStoredFiles(server, members.hamza), []);
  });
});
