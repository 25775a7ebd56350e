import { createHash } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DeviceEventEmitter, Linking } from 'react-native';
import { registerCleanup } from '../../../test/cleanups.js';
import { createAccountProvider } from './createAccountProvider.js';

// expo-auth-session itself runs unmocked, above its two native dependencies.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
    getRandomValues: crypto.randomFillSync,
    randomUUID: crypto.randomUUID,
  };
});

const ISSUER = 'https://accounts.example';
const METADATA_URL = `${ISSUER}/.well-known/openid-configuration`;
const TOKEN_URL = `${ISSUER}/token`;

const { requestIdentity } = createAccountProvider({ issuer: ISSUER, clientId: 'wiama' });
let responseBodies;

/** Returns the redirect that answers the latest authorization request. */
function createRedirectUrl(params) {
  const { redirect_uri: redirectUri, state } = getAuthorizationParams();
  return `${redirectUri}?${new URLSearchParams({ state, ...params })}`;
}

function redirectWithParams(params) {
  openAuthSessionAsync.mockImplementation(async () => {
    const url = createRedirectUrl(params);
    // On Android, expo-web-browser reads the redirect from this event, which every listener gets.
    DeviceEventEmitter.emit('url', { url });
    return { type: 'success', url };
  });
}

function getAuthorizationParams() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function getTokenParams() {
  return Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body));
}

beforeEach(() => {
  responseBodies = {
    [METADATA_URL]: { authorization_endpoint: `${ISSUER}/authorize`, token_endpoint: TOKEN_URL },
    [TOKEN_URL]: { access_token: 'access-token', id_token: 'identity-token' },
  };
  globalThis.fetch = jest.fn(async url => ({
    headers: new Headers(),
    json: async () => responseBodies[url],
  }));
  redirectWithParams({ code: 'authorization-code' });
});

afterEach(() => jest.useRealTimers());

describe('requestIdentity', () => {
  it('resolves to the identity token and the nonce of the authorization request', async () => {
    const identity = await requestIdentity();

    const { nonce } = getAuthorizationParams();
    expect(identity).toEqual({ identityToken: 'identity-token', nonce });
  });

  it('requests an authorization code for the openid scope only', async () => {
    await requestIdentity();

    expect(getAuthorizationParams()).toMatchObject({
      client_id: 'wiama',
      redirect_uri: 'com.wiama.app://oauth/callback',
      response_type: 'code',
      scope: 'openid',
    });
  });

  it('exchanges the code without a client secret', async () => {
    await requestIdentity();

    expect(getTokenParams()).toEqual({
      grant_type: 'authorization_code',
      client_id: 'wiama',
      redirect_uri: 'com.wiama.app://oauth/callback',
      code: 'authorization-code',
      code_verifier: expect.any(String),
    });
  });

  it('sends the verifier of the S256 code challenge', async () => {
    await requestIdentity();

    const digest = createHash('sha256').update(getTokenParams().code_verifier).digest('base64url');
    const expectedParams = { code_challenge: digest, code_challenge_method: 'S256' };
    expect(getAuthorizationParams()).toMatchObject(expectedParams);
  });

  it('uses a new nonce for each request', async () => {
    const firstIdentity = await requestIdentity();
    const secondIdentity = await requestIdentity();

    expect(secondIdentity.nonce).not.toBe(firstIdentity.nonce);
  });

  it('lets the provider reuse its session for the first sign-in', async () => {
    await requestIdentity();

    expect(getAuthorizationParams().prompt).toBeUndefined();
  });

  it('asks the provider to authenticate again for a later sign-in', async () => {
    await requestIdentity();
    await requestIdentity();

    expect(getAuthorizationParams().prompt).toBe('login');
  });

  it('accepts an issuer with a trailing slash', async () => {
    await createAccountProvider({ issuer: `${ISSUER}/`, clientId: 'wiama' }).requestIdentity();

    expect(fetch.mock.calls[0][0]).toBe(METADATA_URL);
  });

  it.each(['cancel', 'dismiss'])('resolves to null when the browser returns %s', async type => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await requestIdentity()).toBeNull();
  });

  it.each([
    ['access_denied', { error: 'access_denied' }],
    ['state_mismatch', { code: 'authorization-code', state: 'other-state' }],
  ])('rejects with %s after a redirect with %j', async (expectedCode, params) => {
    redirectWithParams(params);

    await expect(requestIdentity()).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects when the issuer refuses the code', async () => {
    responseBodies[TOKEN_URL] = { error: 'invalid_grant' };

    await expect(requestIdentity()).rejects.toMatchObject({ code: 'invalid_grant' });
  });

  it.each([
    ['id_token', TOKEN_URL, { access_token: 'access-token' }],
    ['authorization_endpoint', METADATA_URL, { message: 'Not found' }],
  ])('rejects a response without %s', async (fieldName, url, body) => {
    responseBodies[url] = body;

    await expect(requestIdentity()).rejects.toThrow(`has no ${fieldName}`);
  });

  it('rejects with network_error when the issuer is unreachable', async () => {
    fetch.mockRejectedValue(new Error('fetch failed: The network connection was lost'));

    await expect(requestIdentity()).rejects.toMatchObject({ code: 'network_error' });
  });

  it('rejects with timeout when the issuer does not respond in 15 seconds', async () => {
    jest.useFakeTimers();
    fetch.mockReturnValue(new Promise(() => {}));

    const identity = requestIdentity();
    jest.advanceTimersByTime(15_000);

    await expect(identity).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('a late redirect', () => {
  function launchProvider(initialUrl = null) {
    Linking.addEventListener.mockImplementation((eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener),
    );
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    const provider = createAccountProvider({ issuer: ISSUER, clientId: 'wiama' });
    const handleRedirect = jest.fn();
    registerCleanup(provider.subscribeToLateRedirects(handleRedirect, jest.fn()));
    return { provider, handleRedirect };
  }

  /** Android reports `dismiss` when the app becomes active, although the page is still open. */
  async function returnThroughAppIcon(provider) {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    await provider.requestIdentity();
    return createRedirectUrl({ code: 'late-code' });
  }

  it('is reported after a dismissal', async () => {
    const { provider, handleRedirect } = launchProvider();
    const url = await returnThroughAppIcon(provider);

    DeviceEventEmitter.emit('url', { url });

    await waitFor(() => expect(handleRedirect.mock.calls).toEqual([[url]]));
  });

  it('is reported when it launches an app that the system had terminated', async () => {
    const url = await returnThroughAppIcon(launchProvider().provider);

    const { handleRedirect } = launchProvider(url);

    await waitFor(() => expect(handleRedirect.mock.calls).toEqual([[url]]));
  });

  it('is not reported with another state', async () => {
    const { provider, handleRedirect } = launchProvider();
    const url = await returnThroughAppIcon(provider);

    DeviceEventEmitter.emit('url', { url: createRedirectUrl({ code: 'code', state: 'other' }) });
    DeviceEventEmitter.emit('url', { url });

    await waitFor(() => expect(handleRedirect.mock.calls).toEqual([[url]]));
  });

  it('is not reported for a redirect that requestIdentity receives', async () => {
    const { provider, handleRedirect } = launchProvider();

    await provider.requestIdentity();

    expect(handleRedirect).not.toHaveBeenCalled();
  });

  it('resolves to the identity token and the nonce of its request', async () => {
    const { provider } = launchProvider();
    const url = await returnThroughAppIcon(provider);
    const { nonce } = getAuthorizationParams();

    expect(await provider.completeRedirect(url)).toEqual({
      identityToken: 'identity-token',
      nonce,
    });
  });

  it('resolves to null when it was already completed', async () => {
    const { provider } = launchProvider();
    const url = await returnThroughAppIcon(provider);
    await provider.completeRedirect(url);

    expect(await provider.completeRedirect(url)).toBeNull();
  });
});
