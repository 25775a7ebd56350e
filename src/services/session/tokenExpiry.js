import { ACCESS_TOKEN_LIFETIME_MS } from '@wiama/common/schemas/auth.js';

// Covers the time that the token took to arrive, and that a request takes to reach the server.
const EXPIRY_MARGIN_MS = 30_000;

/** Adds `expiresAt` to new `tokens`. It follows the phone's clock, which can differ from the server's. */
export function addExpiryTime(tokens) {
  return { ...tokens, expiresAt: Date.now() + ACCESS_TOKEN_LIFETIME_MS - EXPIRY_MARGIN_MS };
}

/** False without `credentials.expiresAt`, which 1.0.0 did not store. A 401 then causes the refresh. */
export function isAccessTokenExpired(credentials) {
  return Date.now() >= (credentials?.expiresAt ?? Infinity);
}
