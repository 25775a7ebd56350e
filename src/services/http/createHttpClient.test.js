import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createMemoryKeychain } from '../../../test/createMemoryKeychain.js';
import { CREDENTIALS, ROTATED_TOKENS } from '../../../test/fixtures/account.js';
import { startFakeServer } from '../../../test/startFakeServer.js';
import { createSession } from '../session/createSession.js';
import { createHttpClient } from './createHttpClient.js';

function acceptRotatedToken({ headers }) {
  const isRotated = headers.authorization === `Bearer ${ROTATED_TOKENS.accessToken}`;
  return isRotated ? { isAccepted: true } : createErrorBody('unauthorized');
}

async function createClientWithExpiredToken(responses, credentials = CREDENTIALS) {
  const server = await startFakeServer({
    'GET /me': acceptRotatedToken,
    'POST /auth/refresh': ROTATED_TOKENS,
    'DELETE /auth/session': {},
    ...responses,
  });
  const keychain = createMemoryKeychain(credentials);
  const crashReporter = { recordError: jest.fn() };
  const session = createSession({
    application: { version: '1.1.0' },
    config: { apiUrl: server.url },
    keychain,
    crashReporter,
  });
  await session.restoreSession();
  return { ...server, keychain, session, httpClient: createHttpClient(server.url, session) };
}

describe('HTTP client', () => {
  it('shares one refresh between five parallel requests', async () => {
    const { api, httpClient } = await createClientWithExpiredToken();

    const responses = await Promise.all([1, 2, 3, 4, 5].map(() => httpClient.get('/me')));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200]);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated tokens in the keychain', async () => {
    const { httpClient, keychain } = await createClientWithExpiredToken();

    await httpClient.get('/me');

    expect(await keychain.readCredentials()).toMatchObject({ ...CREDENTIALS, ...ROTATED_TOKENS });
  });

  it('sends no request with a token whose expiresAt has passed', async () => {
    const credentials = { ...CREDENTIALS, expiresAt: Date.now() };
    const { api, httpClient } = await createClientWithExpiredToken({}, credentials);

    await httpClient.get('/me');

    expect(api.getRequests('GET /me')).toHaveLength(1);
  });

  it('does not refresh a token that it has just received', async () => {
    const credentials = { ...CREDENTIALS, expiresAt: Date.now() };
    const { api, httpClient } = await createClientWithExpiredToken({}, credentials);

    await httpClient.get('/me');
    await httpClient.get('/me');

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('keeps the stored refresh token in use when the keychain refuses its successor', async () => {
    const { httpClient, keychain, session } = await createClientWithExpiredToken();
    jest.spyOn(keychain, 'writeCredentials').mockRejectedValue(new Error('The keychain is locked'));

    await httpClient.get('/me');

    expect(session.getCredentials()).toMatchObject({
      accessToken: 'access-token-2',
      refreshToken: 'refresh-token-1',
    });
  });

  it('repeats the request body after the refresh', async () => {
    const { api, httpClient } = await createClientWithExpiredToken({
      'PATCH /me': acceptRotatedToken,
    });

    await httpClient.patch('/me', { locale: 'fr' });

    expect(api.getRequests('PATCH /me')[1].body).toEqual({ locale: 'fr' });
  });

  it('repeats a request only once', async () => {
    const { api, httpClient } = await createClientWithExpiredToken({
      'GET /me': createErrorBody('unauthorized'),
    });

    await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });

    expect(api.getRequests('GET /me')).toHaveLength(2);
  });

  it('never repeats a request as the next member who signs in', async () => {
    const { api, httpClient, session } = await createClientWithExpiredToken({
      'POST /auth/session': { ...ROTATED_TOKENS, user: { id: 'second-member' } },
    });
    api.setResponse('GET /me', async () => {
      await session.signOut();
      await session.signIn({ identityToken: 'second-identity' });
      return createErrorBody('unauthorized');
    });

    await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });

    expect(api.getRequests('GET /me')).toHaveLength(1);
  });

  it('sends no request after another member has signed in', async () => {
    const { api, httpClient, session } = await createClientWithExpiredToken({
      'POST /auth/session': { ...ROTATED_TOKENS, user: { id: 'second-member' } },
      'DELETE /me': {},
    });
    await session.signOut();
    await session.signIn({ identityToken: 'second-identity' });

    await expect(httpClient.delete('/me')).rejects.toMatchObject({ name: 'SignedOutError' });

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  it('aborts a pending request at sign-out', async () => {
    const { api, httpClient, session } = await createClientWithExpiredToken();
    api.setResponse('GET /me', async () => {
      await session.signOut();
      return { isAccepted: true };
    });

    await expect(httpClient.get('/me')).rejects.toMatchObject({ name: 'SignedOutError' });
  });

  it('rejects with the code timeout when no response arrives in time', async () => {
    const { httpClient } = await createClientWithExpiredToken({
      'GET /me': withholdResponse,
    });

    const request = httpClient.get('/me', { timeout: 50 });

    await expect(request).rejects.toMatchObject({ code: 'timeout', isTransient: true });
  });

  it('times out after 15 seconds by default', async () => {
    const { httpClient } = await createClientWithExpiredToken();

    expect(httpClient.defaults.timeout).toBe(15_000);
  });
});

describe('session', () => {
  it('stays signed in when the refresh fails for lack of network', async () => {
    const { session, stopServer } = await createClientWithExpiredToken();
    await stopServer();

    const refresh = session.refreshCredentials(CREDENTIALS);

    await expect(refresh).rejects.toMatchObject({ code: 'network_error' });
    expect(session.getCredentials()).toEqual(CREDENTIALS);
  });

  it('discards a refresh response that arrives after sign-out', async () => {
    const { api, keychain, session } = await createClientWithExpiredToken();
    api.setResponse('POST /auth/refresh', async () => {
      await session.signOut();
      return ROTATED_TOKENS;
    });

    await expect(session.refreshCredentials(CREDENTIALS)).rejects.toMatchObject({
      code: 'unauthorized',
    });

    expect(await keychain.readCredentials()).toBeNull();
  });

  it('clears the keychain when signing out offline', async () => {
    const { keychain, session, stopServer } = await createClientWithExpiredToken();
    await stopServer();

    await session.signOut();

    expect(await keychain.readCredentials()).toBeNull();
  });
});
