import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../../http/ApiError.js';

const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;
// The codes with which jose reports a failure to load the issuer's keys.
const ISSUER_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_INVALID', 'ERR_JWKS_TIMEOUT'];

async function discoverKeySet(issuer) {
  const discoveryUrl = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(discoveryUrl, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`${discoveryUrl} returned status ${response.status}`);
  }
  const metadata = await response.json();
  return createRemoteJWKSet(new URL(metadata.jwks_uri));
}

/** Creates the verifier of the OpenID Connect identity tokens that `issuer` signs for `clientId`. */
export function createIdentityVerifier({ issuer, clientId }) {
  let keySet;

  async function verifyClaims(identityToken) {
    try {
      keySet ??= await discoverKeySet(issuer);
      const { payload } = await jwtVerify(identityToken, keySet, {
        issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !ISSUER_ERROR_CODES.includes(error.code)) {
        throw new ApiError('identity_token_invalid', `identityToken is invalid: ${error.message}`);
      }
      throw new ApiError(
        'service_unavailable',
        `The keys of issuer ${issuer} failed to load: ${error.message}`,
      );
    }
  }

  return {
    /** Resolves to the token's subject, or throws `identity_token_invalid`. */
    async verifyIdentityToken({ identityToken, nonce }) {
      const claims = await verifyClaims(identityToken);
      if (claims.nonce !== nonce) {
        throw new ApiError('identity_token_invalid', 'nonce differs from the nonce claim');
      }
      return claims.sub;
    },
  };
}
