import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startUpgradedServer } from '../support/startUpgradedServer.js';

// In the fixture, Salma's edit of her profession is pending.
const server = await startUpgradedServer({
  statements: [
    `UPDATE public.profile_revisions
     SET status = 'rejected', reject_reason = 'other'
     WHERE status = 'pending'`,
  ],
});
after(() => server.close());

describe('an edit that was rejected in 1.0.0', () => {
  it('stays rejected when another field is edited', async () => {
    const salma = await server.resumeSession('salma');

    const { profile } = (await salma.http.patch('/me/profile', { bio: 'New bio' })).data;

    assert.deepEqual(
      [profile.revisionStatus, profile.rejectedFields],
      ['rejected', ['profession']],
    );
  });
});
