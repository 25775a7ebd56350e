import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { createLogger } from '../../src/createLogger.js';
import { createIdentityVerifier } from '../../src/features/auth/createIdentityVerifier.js';
import { connectSocket, createHttpClient, getAccount } from '../support/clients.js';
import { createMan, createModerator } from '../support/factories.js';
import { postDecision } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';
import { createOidcClient } from './support/createOidcClient.js';
import { CLIENT_ID, startOidcProvider } from './support/startOidcProvider.js';

const provider = await startOidcProvider();
const oidcClient = await createOidcClient(provider.issuer);
const oidcSettings = { issuer: provider.issuer, clientId: CLIENT_ID };

// Factories sign in with test logins on `server`. `oidcServer` shares its database.
const server = await startTestServer();
const oidcServer = await createDevelopmentServer(server.context.config, {
  identityVerifier: createIdentityVerifier(oidcSettings, createLogger('error')),
});
const url = await oidcServer.listen();
const http = createHttpClient(url);
after(async () => {
  await oidcServer.close();
  await Promise.all([server.close(), provider.close()]);
});

async function requestIdentity(subject) {
  const authorization = await oidcClient.requestAuthorization(subject);
  const tokens = await oidcClient.exchangeCode(authorization);
  return { identityToken: tokens.id_token, nonce: authorization.nonce };
}

async function signIn(subject = randomUUID()) {
  const { data } = await http.post('/auth/session', await requestIdentity(subject));
  const getAccessToken = () => data.accessToken;
  return { ...data, getAccessToken, http: createHttpClient(url, getAccessToken) };
}

async function createSuspendedSubject() {
  const { subject, photoIds } = await createMan(server, { photos: [{ moderation: 'pending' }] });
  const suspension = { decision: 'suspend', reason: 'scam' };
  await postDecision(await createModerator(server), 'photos', photoIds[0], suspension);
  return subject;
}

describe('the authorization code flow', () => {
  it('creates an account in onboarding', async () => {
    const member = await signIn();

    assert.equal((await getAccount(member)).user.status, 'onboarding');
  });

  it('gives a session that refreshes and opens a socket', async () => {
    const { refreshToken } = await signIn();

    const { data } = await http.post('/auth/refresh', { refreshToken });

    const socket = await connectSocket({ url }, { getAccessToken: () => data.accessToken });
    assert.equal(socket.connected, true);
  });

  it('returns to the existing account of the subject', async () => {
    const { subject, userId } = await createMan(server);

    const { user } = await signIn(subject);

    assert.equal(user.id, userId);
  });

  it('gives no token for a code without its PKCE verifier', async () => {
    const { code } = await oidcClient.requestAuthorization(randomUUID());

    const tokens = await oidcClient.exchangeCode({ code, codeVerifier: 'x'.repeat(43) });

    assert.equal(tokens.error, 'invalid_grant');
  });

  it('refuses an identity token with the nonce of another sign-in', async () => {
    const subject = randomUUID();
    const { identityToken } = await requestIdentity(subject);
    const { nonce } = await requestIdentity(subject);

    const response = await http.post('/auth/session', { identityToken, nonce });

    assert.equal(response.data.error.code, 'identity_token_invalid');
  });
});

describe('signing in again', () => {
  it('starts an empty account after a deletion', async () => {
    const { subject, userId } = await createMan(server);
    await (await signIn(subject)).http.delete('/me');

    const { user, profile, photos } = await getAccount(await signIn(subject));

    assert.notEqual(user.id, userId);
    assert.deepEqual([user.status, profile.firstName, photos], ['onboarding', null, []]);
  });

  it('shows the reason of a suspension, and opens nothing else', async () => {
    const member = await signIn(await createSuspendedSubject());

    assert.deepEqual([member.user.status, member.user.suspensionReason], ['suspended', 'scam']);
    assert.equal((await member.http.get('/matches')).data.error.code, 'account_suspended');
  });

  it('stays suspended after the suspended account is deleted', async () => {
    const subject = await createSuspendedSubject();
    const deletedMember = await signIn(subject);
    await deletedMember.http.delete('/me');

    const { user } = await signIn(subject);

    assert.notEqual(user.id, deletedMember.user.id);
    assert.deepEqual([user.status, user.suspensionReason], ['suspended', 'scam']);
  });
});
