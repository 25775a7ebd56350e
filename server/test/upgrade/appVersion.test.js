import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { io } from 'socket.io-client';
import { readDevelopmentConfig } from '../../../dev/createDevelopmentServer.js';
import { waitForEvent } from '../support/clients.js';
import { createWoman } from '../support/factories.js';
import { listRoutes } from '../support/listRoutes.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer({ config: { minAppVersion: '1.9.0' } });
const member = await createWoman(server);
after(() => server.close());

function requestAccount(appVersion) {
  return member.http.get('/me', { headers: { 'X-App-Version': appVersion } });
}

async function openSocket(appVersion) {
  const auth = { token: await member.getAccessToken(), appVersion };
  return io(server.url, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
}

describe('X-App-Version', () => {
  for (const appVersion of ['1.9.0', '1.9.1', '1.10.0', '2.0.0']) {
    it(`accepts ${appVersion} when the minimum is 1.9.0`, async () => {
      assert.equal((await requestAccount(appVersion)).status, 200);
    });
  }

  for (const appVersion of ['1.8.99', '0.10.0', undefined]) {
    it(`returns 426 for ${appVersion} when the minimum is 1.9.0`, async () => {
      const { status, data } = await requestAccount(appVersion);

      assert.deepEqual([status, data.error.code], [426, 'app_update_required']);
    });
  }

  it('returns 400 for a value that is not a version', async () => {
    assert.equal((await requestAccount('latest')).data.error.code, 'malformed_request');
  });

  it('exempts only health, legal documents, sign-in, export and deletion', async () => {
    const exemptRoutes = [];
    for (const route of listRoutes(server.context)) {
      const [method, url] = route.split(' ');
      const { status } = await server.http.request({ method, url });
      if (status !== 426) {
        exemptRoutes.push(route);
      }
    }

    assert.deepEqual(exemptRoutes.sort(), [
      'DELETE /auth/session',
      'DELETE /me',
      'GET /health',
      'GET /legal/:locale/:name',
      'GET /legal/operator',
      'GET /me/export',
      'GET /me/export/file',
      'POST /auth/refresh',
      'POST /auth/session',
      'POST /me/export',
    ]);
  });

  it('is not required of a browser that opens a legal document', async () => {
    assert.equal((await server.http.get('/legal/fr/privacy')).status, 200);
  });
});

describe('the socket handshake', () => {
  it('accepts the minimum version', async () => {
    const socket = await openSocket('1.9.0');

    await waitForEvent(socket, 'connect');

    assert.equal(socket.connected, true);
  });

  for (const [appVersion, expectedCode] of [
    ['1.8.0', 'app_update_required'],
    [undefined, 'app_update_required'],
    [['2.0.0'], 'malformed_request'],
  ]) {
    it(`refuses appVersion ${JSON.stringify(appVersion)} with ${expectedCode}`, async () => {
      const error = await waitForEvent(await openSocket(appVersion), 'connect_error');

      assert.equal(error.data.error.code, expectedCode);
    });
  }
});

describe('MIN_APP_VERSION', () => {
  it('defaults to the first release', () => {
    assert.equal(readDevelopmentConfig({}).minAppVersion, '1.0.0');
  });

  it('must have three numbers', () => {
    assert.throws(
      () => readDevelopmentConfig({ MIN_APP_VERSION: '1.1' }),
      /MIN_APP_VERSION must be major.minor.patch, received "1.1"/,
    );
  });
});
