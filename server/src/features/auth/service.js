import { SESSION_IDLE_TIMEOUT_DAYS } from '@wiama/common/limits.js';
import { addDays } from 'date-fns/addDays';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { findUser } from '../users/queries.js';
import {
  deleteOldestSessions,
  deleteSession,
  deleteSessionById,
  deleteUserSessions,
  findSession,
  findUserBySession,
  findUserBySubject,
  insertSession,
  insertUserIfMissing,
  lockSubjectUsers,
  rotateSessionToken,
} from './queries.js';
import {
  createRefreshToken,
  deriveNextRefreshToken,
  findTokenUserId,
  hashRefreshToken,
  hashSubject,
  signAccessToken,
  verifyAccessToken,
} from './tokens.js';

const MAX_SESSION_COUNT = 10;

/**
 * Creates a session for `userId` and resolves to its `{accessToken, refreshToken}`. Past
 * MAX_SESSION_COUNT, it replaces the least recently refreshed one.
 */
async function createSession(context, userId) {
  const { clock, database, rateLimiter, realtime } = context;
  await rateLimiter.consumeLimit('authentication', userId);
  const refreshToken = createRefreshToken();
  return runWithUserLocks(database, [userId], async transaction => {
    const session = await insertSession(transaction, {
      userId,
      ...hashRefreshToken(refreshToken),
      expiresAt: addDays(clock.now(), SESSION_IDLE_TIMEOUT_DAYS),
    });
    for (const { id } of await deleteOldestSessions(transaction, session, MAX_SESSION_COUNT - 1)) {
      transaction.runAfterCommit(() => realtime.disconnectSession(id));
    }
    return { accessToken: await signAccessToken(context, session), refreshToken };
  });
}

export async function signIn(context, credentials) {
  const { clock, config, database, identityVerifier } = context;
  const authSubject = await identityVerifier.verifyIdentityToken(credentials);
  const subjectHash = hashSubject(config, authSubject);
  const user = await database.runTransaction(async transaction => {
    // Without the lock, a new account could miss a suspension that is about to commit.
    await lockSubjectUsers(transaction, subjectHash);
    await insertUserIfMissing(transaction, { authSubject, subjectHash, now: clock.now() });
    return findUserBySubject(transaction, authSubject);
  });
  return { ...(await createSession(context, user.id)), user };
}

/** Ends the session that issued `refreshToken`, with its push token and its sockets. */
export async function endSession({ database, realtime }, refreshToken) {
  const session = await deleteSession(database, hashRefreshToken(refreshToken).familyHash);
  if (session) {
    realtime.disconnectSession(session.id);
  }
}

/** endSession for a client that sends its `accessToken` instead. */
export async function endSessionByAccessToken(context, accessToken) {
  const { sessionId } = await verifyAccessToken(context, accessToken);
  await deleteSessionById(context.database, sessionId);
  context.realtime.disconnectSession(sessionId);
}

// A deletion leaves no session, so only a token that the server signed proves whose account it was.
async function refuseDeletedAccount(context, accessToken) {
  const userId = await findTokenUserId(context, accessToken);
  if (!userId) {
    return;
  }
  const user = await findUser(context.database, userId);
  if (!user || user.status === 'deleted') {
    throw new ApiError('account_deleted', 'The account of accessToken has been deleted');
  }
}

export async function refreshSession(context, { refreshToken, accessToken }) {
  const hashes = hashRefreshToken(refreshToken);
  const storedSession = await findSession(context.database, hashes.familyHash);
  if (!storedSession) {
    await refuseDeletedAccount(context, accessToken);
    throw new ApiError('refresh_token_invalid', 'refreshToken belongs to no session');
  }
  await context.rateLimiter.consumeLimit('authentication', storedSession.userId);

  const now = context.clock.now();
  const nextRefreshToken = deriveNextRefreshToken(context.config, refreshToken);
  const session = await rotateSessionToken(context.database, {
    ...hashes,
    nextTokenHash: hashRefreshToken(nextRefreshToken).tokenHash,
    now,
    expiresAt: addDays(now, SESSION_IDLE_TIMEOUT_DAYS),
  });
  if (!session) {
    // The reuse of an old token means that two parties hold this session.
    await endSession(context, refreshToken);
    throw new ApiError('refresh_token_invalid', 'refreshToken is superseded or expired');
  }
  return { accessToken: await signAccessToken(context, session), refreshToken: nextRefreshToken };
}

/** Ends every session and socket of `userId` when `transaction` commits. */
export async function endUserSessions({ realtime }, transaction, userId) {
  await deleteUserSessions(transaction, userId);
  transaction.runAfterCommit(() => realtime.disconnectUser(userId));
}

/**
 * Resolves to `{user, sessionId, expiresAt}` and counts one request against the member's limit.
 * The session is read on every call, so sign-out, suspension and deletion apply at once.
 */
export async function authenticateAccessToken(context, accessToken) {
  const { database, rateLimiter } = context;
  const { userId, sessionId, expiresAt } = await verifyAccessToken(context, accessToken);
  await rateLimiter.consumeLimit('request', userId);
  const user = await rateLimiter.limitBurst(userId, () => findUserBySession(database, sessionId));
  if (!user) {
    throw new ApiError('unauthorized', 'The session of accessToken has ended');
  }
  return { user, sessionId, expiresAt };
}
