import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { findActiveMatch } from '../matches/service.js';
import { formatPhoto } from '../photos/formatPhoto.js';
import { findPublicPhotos } from '../photos/queries.js';
import { findUser } from '../users/queries.js';
import { deliverSwipe } from './deliverSwipe.js';
import { isVisibleMember } from './queries.js';
import { consumeQuota, getQuota } from './quota.js';
import { requireEligibleViewer } from './requireEligibleViewer.js';
import { findSwipe, upsertSwipe } from './swipeQueries.js';

async function requireSwipeAccess(transaction, { user, swipe, isVisible }) {
  await requireEligibleViewer(transaction, user);
  if (!isVisible) {
    throw new ApiError('not_found', `User ${swipe.toUser} is not a profile that can be swiped on`);
  }
}

async function getStoredResult(context, transaction, { user, swipe, storedSwipe }) {
  return {
    action: storedSwipe.action,
    match: await findActiveMatch(transaction, { userId: user.id, otherUserId: swipe.toUser }),
    quota: await getQuota(context, user, transaction),
  };
}

async function storeSwipe(context, transaction, { user, swipe, storedSwipe }) {
  const { toUser, action } = swipe;
  const isWithdrawal = action === 'pass' && storedSwipe !== null;
  const quota = isWithdrawal
    ? await getQuota(context, user, transaction)
    : await consumeQuota(context, transaction, user, action);
  // Storing the pass hides an incognito sender, so her withdrawal is delivered first.
  if (isWithdrawal) {
    await deliverSwipe(context, transaction, swipe);
  }
  await upsertSwipe(transaction, { ...swipe, now: context.clock.now() });
  transaction.runAfterCommit(() => {
    const payload = { userId: toUser, action, quota };
    context.realtime.emitToUsers([user.id], SOCKET_EVENTS.swipeChanged, payload);
  });

  const match = action === 'pass' ? null : await deliverSwipe(context, transaction, swipe);
  return { action, match, quota };
}

/**
 * Runs `getResult(transaction, state)` with both members of `swipe` locked, and adds `photos` to its
 * `{action, match, quota}`: those of `swipe.toUser`, as the sender now sees them.
 */
function runSwipeTransaction({ database }, swipe, getResult) {
  const { fromUser: viewerId, toUser } = swipe;
  return runWithUserLocks(database, [viewerId, toUser], async transaction => {
    const user = await findUser(transaction, viewerId);
    const storedSwipe = await findSwipe(transaction, swipe);
    const isVisible = await isVisibleMember(transaction, { viewerId, userId: toUser });
    const result = await getResult(transaction, { user, swipe, storedSwipe, isVisible });
    const photos = isVisible
      ? await findPublicPhotos(transaction, { viewerId, ownerId: toUser })
      : [];
    return { ...result, photos: photos.map(formatPhoto) };
  });
}

/**
 * Resolves to the body of POST /swipes. A repeated swipe changes nothing and returns the stored
 * `action`, so the app can retry one whose response was lost.
 * @param {object} swipe `{fromUser, toUser, action}`.
 */
export function recordSwipe(context, swipe) {
  return runSwipeTransaction(context, swipe, async (transaction, state) => {
    // A member who passes must learn of a stored like, even on a member who is no longer listed.
    if (!(state.storedSwipe && swipe.action === 'pass')) {
      await requireSwipeAccess(transaction, state);
    }
    return state.storedSwipe
      ? getStoredResult(context, transaction, state)
      : storeSwipe(context, transaction, state);
  });
}

/** Resolves to the body of PUT /swipes/:userId. A withdrawal is free, and needs no visibility. */
export function changeSwipe(context, swipe) {
  return runSwipeTransaction(context, swipe, async (transaction, state) => {
    const { storedSwipe } = state;
    if (!storedSwipe) {
      throw new ApiError('not_found', `The member has no swipe on user ${swipe.toUser}`);
    }
    if (storedSwipe.action === swipe.action) {
      return getStoredResult(context, transaction, state);
    }
    if (storedSwipe.wasMatched) {
      throw new ApiError('already_matched', `The member has or had a match with ${swipe.toUser}`);
    }
    if (swipe.action !== 'pass') {
      await requireSwipeAccess(transaction, state);
    }
    return storeSwipe(context, transaction, state);
  });
}
