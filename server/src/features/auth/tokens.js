import { createHash, createHmac, randomBytes, subtle } from 'node:crypto';
import { ACCESS_TOKEN_LIFETIME_MS } from '@wiama/common/schemas/auth.js';
import { compactVerify, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/ApiError.js';

function computeHmac(secret, text) {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

const tokenKeysBySecret = new Map();

// Given the secret's bytes, jose would import a key for every token.
function getTokenKey({ tokenSecret }) {
  if (!tokenKeysBySecret.has(tokenSecret)) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const key = subtle.importKey('raw', Buffer.from(tokenSecret), algorithm, false, [
      'sign',
      'verify',
    ]);
    tokenKeysBySecret.set(tokenSecret, key);
  }
  return tokenKeysBySecret.get(tokenSecret);
}

export async function signAccessToken({ config, clock }, { userId, sessionId }) {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getTokenKey(config));
}

/** Resolves to `{userId, sessionId, expiresAt}`, or throws `unauthorized`. */
export async function verifyAccessToken({ config, clock }, accessToken) {
  try {
    const { payload } = await jwtVerify(accessToken, await getTokenKey(config), {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    });
    return { userId: payload.sub, sessionId: payload.sid, expiresAt: new Date(payload.exp * 1000) };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError('unauthorized', 'accessToken is missing, invalid or expired');
    }
    throw error;
  }
}

/** Resolves to the user id in `accessToken`, even if it has expired, or to null if it is invalid. */
export async function findTokenUserId({ config }, accessToken) {
  try {
    await compactVerify(accessToken, await getTokenKey(config), { algorithms: ['HS256'] });
    return decodeJwt(accessToken).sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}

/**
 * A refresh token is `<family>.<secret>`. The family stays the same through rotations, which lets
 * the server recognise the reuse of an old token.
 */
export function createRefreshToken() {
  return `${randomBytes(16).toString('base64url')}.${randomBytes(32).toString('base64url')}`;
}

/** The successor is deterministic, so a repeated refresh request gets the same token again. */
export function deriveNextRefreshToken(config, refreshToken) {
  const [family] = refreshToken.split('.');
  return `${family}.${computeHmac(config.tokenSecret, `refresh:${refreshToken}`)}`;
}

/** Returns the two hashes that the database stores instead of `refreshToken`. */
export function hashRefreshToken(refreshToken) {
  const computeHash = text => createHash('sha256').update(text).digest('base64url');
  const [family] = refreshToken.split('.');
  return { familyHash: computeHash(family), tokenHash: computeHash(refreshToken) };
}

export function hashSubject(config, authSubject) {
  return computeHmac(config.subjectHashSecret, authSubject);
}
