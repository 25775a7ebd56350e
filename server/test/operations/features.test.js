import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { FEATURES } from '../../src/features.js';
import { likeMutually } from '../notifications/support.js';
import {
  createMan,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../support/factories.js';
import { postDecision, postReport } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

/** Adds a feature that declares `hookName`, and returns the array that collects its arguments. */
function recordHookArguments(hookName) {
  const hookArguments = [];
  const feature = {
    [hookName]: (_context, _transaction, argument) => hookArguments.push(argument),
  };
  server.context.features = [...FEATURES, feature];
  return hookArguments;
}

async function createMatchBySwipe() {
  const woman = await createWoman(server);
  const man = await createMan(server);
  return { woman, man, matchId: await likeMutually(woman, man) };
}

describe('FEATURES', () => {
  it('has one entry for each feature.js', async () => {
    const directory = path.join(import.meta.dirname, '../../src/features');
    const filePaths = await fs.readdir(directory, { recursive: true });

    const declarationPaths = filePaths.filter(filePath => path.basename(filePath) === 'feature.js');

    assert.equal(new Set(FEATURES).size, declarationPaths.length);
  });
});

describe('onMatchCreated', () => {
  it('receives the match and both members', async () => {
    const hookArguments = recordHookArguments('onMatchCreated');

    const { woman, man, matchId } = await createMatchBySwipe();

    assert.deepEqual(hookArguments, [{ matchId, userIds: [man.userId, woman.userId] }]);
  });
});

describe('onMatchEnded', () => {
  for (const [cause, endMatch] of [
    ['an unmatch', ({ woman, matchId }) => woman.http.delete(`/matches/${matchId}`)],
    ['a block', ({ woman, man }) => woman.http.post('/blocks', { blockedId: man.userId })],
    ['a report', ({ woman, man }) => postReport(woman, man)],
    ['a deletion', ({ woman }) => woman.http.delete('/me')],
  ]) {
    it(`runs once after ${cause}`, async () => {
      const { woman, man, matchId } = await createMatchedPair(server);
      const hookArguments = recordHookArguments('onMatchEnded');

      await endMatch({ woman, man, matchId });

      assert.deepEqual(hookArguments, [{ matchId, userIds: [woman.userId, man.userId] }]);
    });
  }

  it("deletes the match's unseen notifications", async () => {
    const { woman, matchId } = await createMatchBySwipe();

    await woman.http.delete(`/matches/${matchId}`);

    const statement = 'SELECT id FROM notifications WHERE match_id = $1';
    assert.deepEqual(await server.database.queryRows(statement, [matchId]), []);
  });
});

describe('onUserSuspended', () => {
  it("receives the member's id", async () => {
    const man = await createMan(server, { photos: [{ moderation: 'pending' }] });
    const moderator = await createModerator(server);
    const hookArguments = recordHookArguments('onUserSuspended');

    await postDecision(moderator, 'photos', man.photoIds[0], {
      decision: 'suspend',
      reason: 'other',
    });

    assert.deepEqual(hookArguments, [man.userId]);
  });
});

describe('onUserDeleted', () => {
  it("receives the member's id", async () => {
    const woman = await createWoman(server);
    const hookArguments = recordHookArguments('onUserDeleted');

    await woman.http.delete('/me');

    assert.deepEqual(hookArguments, [woman.userId]);
  });
});
