import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createMatch, findActiveMatch } from '../matches/service.js';
import { findUser } from '../users/queries.js';
import { findAccessLevel } from './queries.js';
import { consumeQuota, getQuota } from './quota.js';
import { requireEligibleViewer } from './requireEligibleViewer.js';
import { hasLiked, insertSwipe } from './swipeQueries.js';

/**
 * Stores the swipe of `userId` and resolves to `{match, quota}`. A repeated swipe changes nothing,
 * whatever its `action`, so the app can retry one whose response was lost.
 */
export function recordSwipe(context, userId, { toUser, action }) {
  const pair = { userId, otherUserId: toUser };
  return runWithUserLocks(context.database, [userId, toUser], async transaction => {
    const user = await findUser(transaction, userId);
    await requireEligibleViewer(transaction, user);
    const accessLevel = await findAccessLevel(transaction, { viewerId: userId, userId: toUser });
    if (accessLevel === null || accessLevel === 'owner') {
      throw new ApiError('not_found', `toUser ${toUser} is not a profile that can be swiped on`);
    }

    const now = context.clock.now();
    const isNewSwipe = await insertSwipe(transaction, { fromUser: userId, toUser, action, now });
    if (!isNewSwipe) {
      const match = await findActiveMatch(transaction, pair);
      return { match, quota: await getQuota(context, user, transaction) };
    }

    const quota = await consumeQuota(context, transaction, user, action);
    const isMutual =
      action !== 'pass' && (await hasLiked(transaction, { fromUser: toUser, toUser: userId }));
    return { match: isMutual ? await createMatch(context, transaction, pair) : null, quota };
  });
}
