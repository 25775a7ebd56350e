import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { UnsecuredJWT } from 'jose';
import { OAuth2Issuer, OAuth2Server } from 'oauth2-mock-server';
import { createLogger } from '../../src/createLogger.js';
import { createIdentityVerifier } from '../../src/features/auth/createIdentityVerifier.js';
import { startTestServer } from '../support/startTestServer.js';

const CLIENT_ID = 'wiama-app';
const NONCE = 'expected-nonce';
const VALID_CLAIMS = { sub: 'subject-1', aud: CLIENT_ID, nonce: NONCE };

const provider = new OAuth2Server();
await provider.issuer.keys.generate('RS256');
await provider.start(0, '127.0.0.1');
provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;

function createVerifier(settings) {
  const logEntries = [];
  const logger = createLogger('warn', { write: line => logEntries.push(JSON.parse(line)) });
  const defaultSettings = { issuer: provider.issuer.url, clientId: CLIENT_ID };
  return { ...createIdentityVerifier({ ...defaultSettings, ...settings }, logger), logEntries };
}

const server = await startTestServer({ services: { identityVerifier: createVerifier() } });
after(() => Promise.all([server.close(), provider.stop()]));

function signToken(claimOverrides, issuer = provider.issuer) {
  return issuer.buildToken({
    scopesOrTransform: (_header, claims) => Object.assign(claims, VALID_CLAIMS, claimOverrides),
  });
}

async function signTokenWithUnknownKey() {
  const otherIssuer = new OAuth2Issuer();
  otherIssuer.url = provider.issuer.url;
  await otherIssuer.keys.generate('RS256');
  return signToken({}, otherIssuer);
}

function createUnsignedToken() {
  return new UnsecuredJWT(VALID_CLAIMS)
    .setIssuer(provider.issuer.url)
    .setExpirationTime('1h')
    .encode();
}

function postSession(identityToken) {
  return server.http.post('/auth/session', { identityToken, nonce: NONCE });
}

describe('OpenID Connect identity verifier', () => {
  it('accepts a token that the issuer signed for this client', async () => {
    const response = await postSession(await signToken());

    assert.equal(response.status, 200);
  });

  it('throws service_unavailable when the issuer serves no keys', async () => {
    const verifier = createVerifier({ issuer: server.url });

    const verification = verifier.verifyIdentityToken({ identityToken: await signToken() });

    await assert.rejects(verification, { code: 'service_unavailable' });
  });

  for (const [description, settingSuffix, providerSuffix] of [
    ['the setting', '/', ''],
    ["the provider's own name", '', '/'],
  ]) {
    it(`accepts a token when only ${description} ends with a slash`, async test => {
      const { url } = provider.issuer;
      test.after(() => (provider.issuer.url = url));
      provider.issuer.url = `${url}${providerSuffix}`;
      const verifier = createVerifier({ issuer: `${url}${settingSuffix}` });
      const identityToken = await signToken();

      const subject = await verifier.verifyIdentityToken({ identityToken, nonce: NONCE });

      assert.equal(subject, 'subject-1');
    });
  }

  it('logs an error with its cause when the issuer is down', async () => {
    const stoppedProvider = new OAuth2Server();
    await stoppedProvider.start(0, '127.0.0.1');
    const verifier = createVerifier({
      issuer: `http://127.0.0.1:${stoppedProvider.address().port}`,
    });
    await stoppedProvider.stop();

    await assert.rejects(verifier.verifyIdentityToken({ identityToken: await signToken() }));

    const [{ level, err }] = verifier.logEntries;
    assert.deepEqual([level, err.cause.code], [50, 'ECONNREFUSED']);
  });

  it('logs the refused claim, and not the subject, when clientId is wrong', async () => {
    const verifier = createVerifier({ clientId: 'mistyped-id' });

    await assert.rejects(verifier.verifyIdentityToken({ identityToken: await signToken() }));

    assert.match(verifier.logEntries[0].reason, /unexpected "aud" claim/);
    assert.doesNotMatch(JSON.stringify(verifier.logEntries), /subject-1/);
  });

  const invalidTokenFactories = {
    'a wrong audience': () => signToken({ aud: 'other-app' }),
    'a wrong issuer': () => signToken({ iss: 'https://issuer.example' }),
    'a wrong nonce': () => signToken({ nonce: 'other-nonce' }),
    'an expired token': () => signToken({ exp: Math.floor(Date.now() / 1000) - 120 }),
    'a token without a subject': () => signToken({ sub: undefined }),
    'a token signed with an unknown key': signTokenWithUnknownKey,
    'an unsigned token': createUnsignedToken,
    'a test login': () => 'dev:moderator',
  };
  for (const [description, createToken] of Object.entries(invalidTokenFactories)) {
    it(`returns 401 for ${description}`, async () => {
      const response = await postSession(await createToken());

      assert.equal(response.status, 401);
      assert.equal(response.data.error.code, 'identity_token_invalid');
    });
  }
});
