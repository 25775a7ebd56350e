import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { deliverSwipe } from './deliverSwipe.js';
import { isVisibleMember } from './queries.js';
import { findReleasableLikes, findSwipe, setLikeHeld } from './swipeQueries.js';

export const RELEASE_HELD_LIKES_JOB = 'release-held-likes';

function releaseLike(context, { fromUser, toUser }) {
  return runWithUserLocks(context.database, [fromUser, toUser], async transaction => {
    // A withdrawal, a block or another job may have committed before the locks were acquired.
    const swipe = await findSwipe(transaction, { fromUser, toUser });
    const isVisible = await isVisibleMember(transaction, { viewerId: fromUser, userId: toUser });
    if (swipe?.isHeld && isVisible) {
      await setLikeHeld(transaction, { fromUser, toUser }, false);
      await deliverSwipe(context, transaction, { fromUser, toUser, action: swipe.action });
    }
  });
}

/**
 * Delivers each held like whose two members can see each other: those of `data.userId`, or all of
 * them in the scheduled run, which has no `data`.
 */
export async function releaseHeldLikes(context, data) {
  for (const like of await findReleasableLikes(context.database, data?.userId ?? null)) {
    await releaseLike(context, like);
  }
}

/** A job releases the likes, because locking their other members in `transaction` could deadlock. */
export async function enqueueLikeRelease({ jobQueue }, transaction, userId) {
  if ((await findReleasableLikes(transaction, userId)).length > 0) {
    await jobQueue.enqueueJob(transaction, RELEASE_HELD_LIKES_JOB, { userId });
  }
}
