import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { createModerator, createWoman } from '../support/factories.js';
import { listRoutes } from '../support/listRoutes.js';
import { startTestServer } from '../support/startTestServer.js';

const COMMAND_PATH = path.join(import.meta.dirname, '../../src/moderatorCommand.js');

const server = await startTestServer();
after(() => server.close());

const ROUTES = listRoutes(server.context).sort();

/** Calls each of `routes`, and resolves to those that did not return `errorCode`. */
async function findUnguardedRoutes(routes, createCaller, errorCode) {
  const unguardedRoutes = [];
  for (const route of routes) {
    const [method, pattern] = route.split(' ');
    const url = pattern.replace(':queue', 'photos').replace(/:\w+/g, randomUUID());
    const response = await (await createCaller()).http.request({ method, url });
    if (response.data.error?.code !== errorCode) {
      unguardedRoutes.push(route);
    }
  }
  return unguardedRoutes;
}

function runModeratorCommand(...commandArguments) {
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
  });
}

describe('every registered route', () => {
  it('requires an access token, except sign-in, refresh, health and the legal pages', async () => {
    const publicRoutes = await findUnguardedRoutes(ROUTES, () => server, 'unauthorized');

    assert.deepEqual(publicRoutes, [
      'GET /health',
      'GET /legal/:locale/:name',
      'GET /legal/operator',
      'POST /auth/refresh',
      'POST /auth/session',
    ]);
  });

  it('under /moderation requires the moderator role', async () => {
    const routes = ROUTES.filter(route => route.includes(' /moderation'));
    const member = await createWoman(server);

    const unguardedRoutes = await findUnguardedRoutes(routes, () => member, 'moderator_required');

    assert.ok(routes.includes('POST /moderation/:queue/:id/decision'));
    assert.deepEqual(unguardedRoutes, []);
  });

  it('refuses a suspended moderator, except the account, its export and its deletion', async () => {
    const createCaller = () =>
      createWoman(server, { user: { role: 'moderator', status: 'suspended' }, photos: [] });

    const openRoutes = await findUnguardedRoutes(ROUTES, createCaller, 'account_suspended');

    assert.deepEqual(
      openRoutes.filter(route => !/ \/(auth|health|legal)/.test(route)),
      ['DELETE /me', 'GET /me', 'GET /me/export', 'GET /me/export/file', 'POST /me/export'],
    );
  });
});

describe('the moderator command', () => {
  it('grants the role by sign-in subject', async () => {
    const member = await createWoman(server);

    await runModeratorCommand('grant', member.subject);

    assert.equal((await member.http.get('/moderation/photos')).status, 200);
  });

  it('revokes the role by user id, for sessions that are already open', async () => {
    const moderator = await createModerator(server);

    await runModeratorCommand('revoke', moderator.userId);

    assert.equal((await moderator.http.get('/moderation/photos')).status, 403);
  });

  it('exits with 1 and names an unknown account', async () => {
    await assert.rejects(runModeratorCommand('grant', 'nobody'), {
      code: 1,
      stderr: 'No account has the support ID, user id or sign-in subject nobody\n',
    });
  });

  it('prints its usage for an unknown action', async () => {
    await assert.rejects(runModeratorCommand('promote', 'salma'), { code: 1, stderr: /^Usage: / });
  });
});
