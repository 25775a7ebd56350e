import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { after, beforeEach, describe, it } from 'node:test';
import { OAuth2Server } from 'oauth2-mock-server';
import { getDatabaseUrl } from '../../../dev/databases.js';
import { checkConfiguration } from '../../src/admin/checkConfiguration.js';
import {
  deleteMemberAccount,
  describeMember,
  grantMemberPremium,
} from '../../src/admin/memberCommands.js';
import { createLocalStorage } from '../../src/storage/createLocalStorage.js';
import { connectSocket, getAccount, waitUntil } from '../support/clients.js';
import {
  createMan,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../support/factories.js';
import { spawnEntryPoint } from '../support/spawnEntryPoint.js';
import { startTestServer } from '../support/startTestServer.js';

const DAY_MS = 24 * 3600 * 1000;

const provider = new OAuth2Server();
await provider.issuer.keys.generate('ES256');
await provider.start(0, '127.0.0.1');
provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
const server = await startTestServer();
const { context } = server;
after(() => Promise.all([server.close(), provider.stop()]));

async function runCommand(fileName, ...commandArguments) {
  const childProcess = spawnEntryPoint(server, fileName, {}, commandArguments);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    readText(childProcess.stdout),
    readText(childProcess.stderr),
    once(childProcess, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

async function getSupportId(member) {
  return (await getAccount(member)).user.supportId;
}

describe('the support ID', () => {
  it('has three groups of four characters', async () => {
    assert.match(await getSupportId(await createWoman(server)), /^[0-9A-F]{4}(-[0-9A-F]{4}){2}$/);
  });

  it('is not shown to a match', async () => {
    const { woman, man } = await createMatchedPair(server);

    const responses = [
      await man.http.get(`/profiles/${woman.userId}`),
      await man.http.get('/matches'),
    ];

    const responseText = JSON.stringify(responses.map(response => response.data));
    assert.ok(responseText.includes(woman.userId));
    assert.ok(!responseText.includes(await getSupportId(woman)));
  });

  it('names the member in the moderator command', async () => {
    const member = await createWoman(server);

    await runCommand('moderatorCommand.js', 'grant', await getSupportId(member));

    assert.equal((await getAccount(member)).user.role, 'moderator');
  });

  it('is refused with a second one, which the moderator command would ignore', async () => {
    const supportId = await getSupportId(await createWoman(server));

    const { stderr } = await runCommand('moderatorCommand.js', 'grant', supportId, supportId);

    assert.match(stderr, /^Usage/);
  });
});

describe('find-member', async () => {
  const { userId } = await createWoman(server, { user: { supportId: '4F2A-9C1B-77D0' } });

  for (const typedId of ['4F2A-9C1B-77D0', '4f2a9c1b77d0', ' 4F2A 9CIB 77DO ', '4F2A–9Cl B–77D0']) {
    it(`finds the account of "${typedId}"`, async () => {
      assert.equal(JSON.parse(await describeMember(context, typedId)).userId, userId);
    });
  }

  it('finds a deleted account before its purge', async () => {
    const supportId = await getSupportId(await createWoman(server));
    await deleteMemberAccount(context, supportId);

    assert.equal(JSON.parse(await describeMember(context, supportId)).status, 'deleted');
  });

  it('names an unknown support ID', async () => {
    await assert.rejects(describeMember(context, '0000-0000-0000'), /No account .* 0000-0000-0000/);
  });
});

describe('grant-premium', () => {
  it('gives Premium for that number of days', async () => {
    const member = await createWoman(server);

    await grantMemberPremium(context, await getSupportId(member), '30');

    const { isPremium, premiumUntil } = (await getAccount(member)).user;
    const dayCount = Math.round((new Date(premiumUntil) - server.clock.now()) / DAY_MS);
    assert.deepEqual([isPremium, dayCount], [true, 30]);
  });

  for (const days of ['0', '1.5', '1e3', '30 days']) {
    it(`refuses ${days} as the number of days`, async () => {
      const supportId = await getSupportId(await createWoman(server));

      await assert.rejects(grantMemberPremium(context, supportId, days), {
        message: new RegExp(`must be an integer.* received ${days}$`),
      });
    });
  }

  it('refuses a deleted account', async () => {
    const supportId = await getSupportId(await createWoman(server));
    await deleteMemberAccount(context, supportId);

    await assert.rejects(grantMemberPremium(context, supportId, '30'), /is deleted/);
  });
});

describe('delete-account', () => {
  // The timeout of waitForEvent would include the start-up of the command's process.
  function recordPayloads(socket, eventName) {
    const payloads = [];
    socket.on(eventName, payload => payloads.push(payload));
    return payloads;
  }

  it("ends the member's session and match on the running servers, and exits", async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const disconnections = recordPayloads(await connectSocket(server, woman), 'disconnect');
    const matchEnds = recordPayloads(await connectSocket(server, man), 'match:ended');

    const result = await runCommand('adminCommand.js', 'delete-account', await getSupportId(woman));

    assert.deepEqual([result.exitCode, result.stderr], [0, '']);
    assert.equal(await waitUntil(() => disconnections[0]), 'io server disconnect');
    assert.equal((await waitUntil(() => matchEnds[0])).matchId, matchId);
  });
});

describe('check-configuration', () => {
  const validConfig = {
    ...context.config,
    oidc: { issuer: provider.issuer.url },
    operator: { name: 'Example SAS', email: 'contact@example.com' },
  };

  async function listFailures(configChanges, serviceChanges) {
    const config = { ...validConfig, ...configChanges };
    const { report } = await checkConfiguration(config, { ...context, ...serviceChanges });
    return report.match(/^FAIL .*/gm) ?? [];
  }

  function revokeModerators() {
    return server.database.executeStatement("UPDATE users SET role = 'member'");
  }

  beforeEach(async () => {
    await createModerator(server);
    await createModerator(server);
  });

  it('finds no failure in a complete deployment', async () => {
    assert.deepEqual(await listFailures(), []);
  });

  it('exits with status 1, and prints the failed check', async () => {
    const { stdout, exitCode } = await runCommand('adminCommand.js', 'check-configuration');

    assert.match(stdout, /^FAIL operator: OPERATOR_NAME is not set\n +Set OPERATOR_NAME/m);
    assert.equal(exitCode, 1);
  });

  it('reports a missing database once', async () => {
    const failures = await listFailures({ databaseUrl: getDatabaseUrl('wiama_missing') });

    assert.match(failures.join('\n'), /^FAIL database: .*wiama_missing.*$/);
  });

  it('reports a database that was never migrated', async () => {
    const [failure] = await listFailures({ databaseUrl: getDatabaseUrl('postgres') });

    assert.match(failure, /^FAIL database: Migration 001_accounts.sql is pending/);
  });

  it('reports storage that cannot be written', async () => {
    const [failure] = await listFailures({}, { storage: createLocalStorage(import.meta.filename) });

    assert.match(failure, /^FAIL storage: ENOTDIR/);
  });

  it('reports an issuer without a discovery document', async () => {
    const [failure] = await listFailures({ oidc: { issuer: server.url } });

    assert.match(failure, /^FAIL issuer: .*openid-configuration returned status 401/);
  });

  it('reports a single moderator', async () => {
    await revokeModerators();
    await createModerator(server);

    assert.deepEqual(await listFailures(), [
      'FAIL moderators: 1, of whom 1 with an approved female profile',
    ]);
  });

  it('reports two male moderators, and the item that needs a woman', async () => {
    await revokeModerators();
    await createMan(server, { user: { role: 'moderator' } });
    await createMan(server, { user: { role: 'moderator' } });
    const photos = [{ moderation: 'pending' }];
    await createWoman(server, { user: { requiresFemaleModerator: true }, photos });

    assert.deepEqual(await listFailures(), [
      'FAIL moderators: 2, of whom 0 with an approved female profile',
      'FAIL queues: No moderator may take 1 in photos',
    ]);
  });
});
