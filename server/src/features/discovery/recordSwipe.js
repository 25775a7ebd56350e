import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createMatch, findActiveMatch } from '../matches/service.js';
import { formatPhoto } from '../photos/formatPhoto.js';
import { findPublicPhotos } from '../photos/queries.js';
import { findUser } from '../users/queries.js';
import { findAccessLevel } from './queries.js';
import { consumeQuota, getQuota } from './quota.js';
import { requireEligibleViewer } from './requireEligibleViewer.js';
import { hasLiked, insertSwipe } from './swipeQueries.js';

// 'match' allows the retry of the swipe that made the match.
const SWIPEABLE_ACCESS_LEVELS = ['listed', 'match'];

async function applySwipe(context, transaction, user, { toUser, action }) {
  const pair = { userId: user.id, otherUserId: toUser };
  const now = context.clock.now();
  const isNewSwipe = await insertSwipe(transaction, { fromUser: user.id, toUser, action, now });
  if (!isNewSwipe) {
    const match = await findActiveMatch(transaction, pair);
    return { match, quota: await getQuota(context, user, transaction) };
  }

  const quota = await consumeQuota(context, transaction, user, action);
  const isMutual =
    action !== 'pass' && (await hasLiked(transaction, { fromUser: toUser, toUser: user.id }));
  return { match: isMutual ? await createMatch(context, transaction, pair) : null, quota };
}

/**
 * Stores the swipe of `userId` and resolves to `{match, quota, photos}`, where `photos` are those of
 * `toUser` as `userId` now sees them. A repeated swipe changes nothing, whatever its `action`, so
 * the app can retry one whose response was lost.
 */
export function recordSwipe(context, userId, { toUser, action }) {
  return runWithUserLocks(context.database, [userId, toUser], async transaction => {
    const user = await findUser(transaction, userId);
    await requireEligibleViewer(transaction, user);
    const accessLevel = await findAccessLevel(transaction, { viewerId: userId, userId: toUser });
    if (!SWIPEABLE_ACCESS_LEVELS.includes(accessLevel)) {
      throw new ApiError('not_found', `toUser ${toUser} is not a profile that can be swiped on`);
    }

    const { match, quota } = await applySwipe(context, transaction, user, { toUser, action });
    const photos = await findPublicPhotos(transaction, { viewerId: userId, ownerId: toUser });
    return { match, quota, photos: photos.map(formatPhoto) };
  });
}
