import { findSwipe, upsertSwipe } from './swipeQueries.js';

/** Answers an unanswered like from `otherUserId` with a pass. The caller has locked both members. */
export async function declineIncomingLike({ clock }, transaction, { userId, otherUserId }) {
  const incoming = await findSwipe(transaction, { fromUser: otherUserId, toUser: userId });
  const answer = await findSwipe(transaction, { fromUser: userId, toUser: otherUserId });
  if (incoming && incoming.action !== 'pass' && !answer) {
    await upsertSwipe(transaction, {
      fromUser: userId,
      toUser: otherUserId,
      action: 'pass',
      now: clock.now(),
    });
  }
}
