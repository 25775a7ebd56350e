import { SUSPENDED_MATCH_RETENTION_DAYS } from '@wiama/common/limits.js';
import { subDays } from 'date-fns/subDays';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import {
  deleteMatch,
  findOpenMatchSides,
  findSuspendedMatchSides,
  updatePhotoGrant,
} from './queries.js';
import { emitMatchUpdated, endMatch } from './service.js';

/** Tells each partner of the suspended `userId` that their chat is unavailable. */
export async function emitMatchesUnavailable(context, transaction, userId) {
  for (const { otherUserId: partnerId } of await findOpenMatchSides(transaction, userId)) {
    await emitMatchUpdated(context, transaction, { userId: partnerId, otherUserId: userId });
  }
}

function findExpiredSides({ clock }, client, userId) {
  const suspendedBefore = subDays(clock.now(), SUSPENDED_MATCH_RETENTION_DAYS);
  return findSuspendedMatchSides(client, { userId, suspendedBefore });
}

async function deleteExpiredMatches(context, transaction, userId) {
  for (const { matchId, otherUserId } of await findExpiredSides(context, transaction, userId)) {
    await endMatch(context, transaction, { userId, otherUserId, status: 'unmatched' });
    await deleteMatch(transaction, matchId);
  }
}

/** Ends the matches of each member whose suspension has lasted too long, and deletes their chats. */
export async function endSuspendedMatches(context) {
  const sides = await findExpiredSides(context, context.database);
  for (const userId of new Set(sides.map(side => side.userId))) {
    await runWithUserLocks(context.database, [userId], transaction =>
      deleteExpiredMatches(context, transaction, userId),
    );
  }
}

/** Returns the chats of the reinstated `userId`, with each partner's photos hidden. */
export async function restoreMatches(context, transaction, userId) {
  for (const { matchId, otherUserId: partnerId } of await findOpenMatchSides(transaction, userId)) {
    await updatePhotoGrant(transaction, { matchId, ownerId: partnerId, isGranted: false });
    await emitMatchUpdated(context, transaction, { userId: partnerId, otherUserId: userId });
  }
}
