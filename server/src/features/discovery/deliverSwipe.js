import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { createMatch } from '../matches/service.js';
import { isApprovedMember, isVisibleMember } from './queries.js';
import { findSwipe, markLikeNotified, markPairMatched, setLikeHeld } from './swipeQueries.js';

// Neither the event nor the hook names the sender, whom a free member must not learn.
async function notifyRecipient(context, transaction, swipe) {
  transaction.runAfterCommit(() => {
    context.realtime.emitToUsers([swipe.toUser], SOCKET_EVENTS.likesChanged);
  });
  if (swipe.action !== 'pass' && (await markLikeNotified(transaction, swipe))) {
    await runFeatureHooks(context, transaction, 'onLikeReceived', swipe.toUser);
  }
}

/**
 * Applies a stored like, or the pass that withdraws one, to its recipient, and resolves to the match
 * that it makes, or null. A like from a member whom the recipient cannot see is held instead.
 * `transaction` must hold the locks of both members.
 * @param {object} swipe `{fromUser, toUser, action}`.
 */
export async function deliverSwipe(context, transaction, swipe) {
  const { fromUser, toUser, action } = swipe;
  const answer = await findSwipe(transaction, { fromUser: toUser, toUser: fromUser });
  const isLike = action !== 'pass';
  const isMutual = isLike && answer !== null && answer.action !== 'pass';
  // A paused member is approved but not visible, and can still accept a like.
  if (isMutual && (await isApprovedMember(transaction, fromUser))) {
    await markPairMatched(transaction, swipe);
    return createMatch(context, transaction, { userId: fromUser, otherUserId: toUser });
  }

  const isVisible = await isVisibleMember(transaction, { viewerId: toUser, userId: fromUser });
  if (isVisible && answer === null) {
    await notifyRecipient(context, transaction, swipe);
  } else if (!isVisible && isLike) {
    await setLikeHeld(transaction, swipe, true);
  }
  return null;
}
