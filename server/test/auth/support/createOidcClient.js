import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { CLIENT_ID, REDIRECT_URI } from './startOidcProvider.js';

/** Follows redirects with cookies, as the system browser does, and resolves to the app's URL. */
async function followRedirects(authorizationUrl) {
  const cookiesByName = new Map();
  let url = authorizationUrl;
  while (!url.startsWith(REDIRECT_URI)) {
    const headers = { cookie: [...cookiesByName.values()].join('; ') };
    const response = await fetch(url, { headers, redirect: 'manual' });
    if (!response.headers.has('location')) {
      throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
    }
    for (const [cookie] of response.headers.getSetCookie().map(header => header.split(';'))) {
      cookiesByName.set(cookie.split('=')[0], cookie);
    }
    url = new URL(response.headers.get('location'), url).href;
  }
  return new URL(url);
}

/** Creates a client that sends the requests of the app's createAccountProvider to `issuer`. */
export async function createOidcClient(issuer) {
  const metadata = await (await fetch(`${issuer}/.well-known/openid-configuration`)).json();
  const clientParams = { client_id: CLIENT_ID, redirect_uri: REDIRECT_URI };

  return {
    /** Signs `subject` in at the provider, and resolves to `{code, codeVerifier, nonce}`. */
    async requestAuthorization(subject) {
      const codeVerifier = randomBytes(32).toString('base64url');
      const nonce = randomUUID();
      const params = new URLSearchParams({
        ...clientParams,
        response_type: 'code',
        scope: 'openid',
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
        nonce,
        prompt: 'login',
        login_hint: subject,
      });
      const appUrl = await followRedirects(`${metadata.authorization_endpoint}?${params}`);
      return { code: appUrl.searchParams.get('code'), codeVerifier, nonce };
    },
    /** Resolves to the body of the token endpoint's response. */
    async exchangeCode({ code, codeVerifier }) {
      const body = new URLSearchParams({
        ...clientParams,
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
      });
      return (await fetch(metadata.token_endpoint, { method: 'POST', body })).json();
    },
  };
}
