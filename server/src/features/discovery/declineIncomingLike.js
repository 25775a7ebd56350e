import { hasLiked, insertSwipe } from './swipeQueries.js';

/** Answers an unanswered like from `otherUserId` with a pass. The caller has locked both members. */
export async function declineIncomingLike({ clock }, transaction, { userId, otherUserId }) {
  if (await hasLiked(transaction, { fromUser: otherUserId, toUser: userId })) {
    await insertSwipe(transaction, {
      fromUser: userId,
      toUser: otherUserId,
      action: 'pass',
      now: clock.now(),
    });
  }
}
