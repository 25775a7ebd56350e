import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { endMatch } from '../matches/service.js';
import { findSubjectUserIds } from '../users/queries.js';
import { insertBlock } from './blockQueries.js';
import { couldHaveSeenMember } from './memberQueries.js';

/** Runs `callback(transaction)` with `userId` and every account of `otherUserId`'s subject locked. */
export async function runWithPairLocks(database, { userId, otherUserId }, callback) {
  const otherUserIds = await findSubjectUserIds(database, otherUserId);
  return runWithUserLocks(database, [userId, ...otherUserIds], callback);
}

/**
 * Hides two sign-in subjects from each other and ends any match between them, or throws
 * `not_found`. It runs inside runWithPairLocks. `cause` is 'block' or 'report'.
 */
export async function hideMember(context, transaction, { userId, otherUserId }, cause) {
  if (!(await couldHaveSeenMember(transaction, { userId, otherUserId }))) {
    throw new ApiError('not_found', `No other member has the id ${otherUserId}`);
  }
  const createdAt = context.clock.now();
  await insertBlock(transaction, { blockerId: userId, blockedId: otherUserId, cause, createdAt });
  for (const accountId of await findSubjectUserIds(transaction, otherUserId)) {
    await endMatch(context, transaction, { userId, otherUserId: accountId, status: 'blocked' });
  }
  transaction.runAfterCommit(() => {
    context.realtime.emitToUsers([userId], SOCKET_EVENTS.memberHidden, {
      userId: otherUserId,
      cause,
    });
  });
}
