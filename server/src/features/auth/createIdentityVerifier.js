import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../../http/ApiError.js';

const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;
// The codes with which jose reports a failure to load the issuer's keys.
const ISSUER_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_INVALID', 'ERR_JWKS_TIMEOUT'];

/**
 * Resolves to the `{issuer, keySet}` of the provider at `issuerUrl`. `issuer` is spelt as in its
 * tokens, where some providers, such as Auth0, end it with a slash.
 */
export async function discoverProvider(issuerUrl) {
  const baseUrl = issuerUrl.replace(/\/$/, '');
  const discoveryUrl = `${baseUrl}/.well-known/openid-configuration`;
  const response = await fetch(discoveryUrl, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`${discoveryUrl} returned status ${response.status}`);
  }
  const { issuer, jwks_uri: keySetUrl } = await response.json();
  if (![baseUrl, `${baseUrl}/`].includes(issuer)) {
    throw new Error(`${discoveryUrl} names the issuer ${issuer}, but OIDC_ISSUER is ${issuerUrl}`);
  }
  return { issuer, keySet: createRemoteJWKSet(new URL(keySetUrl)) };
}

/** Creates the verifier of the OpenID Connect identity tokens that `issuer` signs for `clientId`. */
export function createIdentityVerifier({ issuer, clientId }, logger) {
  let provider;

  // A wrong setting refuses every token, so the operator needs the reason.
  function refuseToken(reason) {
    logger.warn({ reason }, 'Identity token refused');
    throw new ApiError('identity_token_invalid', `identityToken is invalid: ${reason}`);
  }

  async function verifyClaims(identityToken) {
    try {
      provider ??= await discoverProvider(issuer);
      const { payload } = await jwtVerify(identityToken, provider.keySet, {
        issuer: provider.issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !ISSUER_ERROR_CODES.includes(error.code)) {
        refuseToken(error.message);
      }
      logger.error({ err: error, issuer }, 'Issuer keys failed to load');
      throw new ApiError('service_unavailable', `The keys of issuer ${issuer} failed to load`);
    }
  }

  return {
    /** Resolves to the token's subject, or throws `identity_token_invalid`. */
    async verifyIdentityToken({ identityToken, nonce }) {
      const claims = await verifyClaims(identityToken);
      if (claims.nonce !== nonce) {
        refuseToken('nonce differs from the nonce claim');
      }
      return claims.sub;
    },
  };
}
