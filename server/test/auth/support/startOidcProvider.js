import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import Provider from 'oidc-provider';

export const CLIENT_ID = 'wiama';
export const REDIRECT_URI = 'com.wiama.app://oauth/callback';

const LIFETIME_SECONDS = 600;
const ARTIFACT_NAMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

function createProvider(issuer) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [REDIRECT_URI],
      },
    ],
    cookies: { keys: ['test-cookie-key'] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(ARTIFACT_NAMES.map(name => [name, LIFETIME_SECONDS])),
  });
}

/** Starts oidc-provider on loopback. Its login page signs in the subject in `login_hint`. */
export async function startOidcProvider() {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${httpServer.address().port}`;
  const provider = createProvider(issuer);

  app.get('/interaction/:uid', async (request, response) => {
    const accountId = (await provider.interactionDetails(request, response)).params.login_hint;
    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  });
  app.use(provider.callback());

  return { issuer, close: () => once(httpServer.close(), 'close') };
}
