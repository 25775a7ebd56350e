import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { updatePhotoGrant } from './queries.js';
import { emitMatchUpdated } from './service.js';

/** Reveals or hides the photos of `userId` in one match. Returns the match as that member sees it. */
export function setPhotoAccess(context, userId, { matchId, isGranted }) {
  return runWithUserLocks(context.database, [userId], async transaction => {
    const side = await updatePhotoGrant(transaction, { matchId, ownerId: userId, isGranted });
    if (!side) {
      throw new ApiError('not_found', `The member has no current match ${matchId}`);
    }
    const { otherUserId } = side;
    await emitMatchUpdated(context, transaction, { userId: otherUserId, otherUserId: userId });
    return emitMatchUpdated(context, transaction, { userId, otherUserId });
  });
}
