import { DAILY_UNBLOCK_LIMIT } from '@wiama/common/limits.js';
import { subHours } from 'date-fns/subHours';
import { ApiError } from '../../http/ApiError.js';
import { createPage } from '../../http/pagination.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { countUnblocks, deleteBlock, findBlocks, insertUnblock } from './blockQueries.js';
import { hideMember, runWithPairLocks } from './hideMember.js';

const PAGE_SIZE = 50;
const UNBLOCK_WINDOW_HOURS = 24;

export function blockMember(context, { blockerId, blockedId }) {
  const pair = { userId: blockerId, otherUserId: blockedId };
  return runWithPairLocks(context.database, pair, transaction =>
    hideMember(context, transaction, pair, 'block'),
  );
}

// Without a limit, a free member could block, see likeCount fall, unblock, and know who liked them.
async function consumeUnblock({ clock }, transaction, userId) {
  const now = clock.now();
  const windowStart = subHours(now, UNBLOCK_WINDOW_HOURS);
  if ((await countUnblocks(transaction, userId, windowStart)) >= DAILY_UNBLOCK_LIMIT) {
    throw new ApiError(
      'unblock_limit_exceeded',
      `The limit is ${DAILY_UNBLOCK_LIMIT} unblocks in ${UNBLOCK_WINDOW_HOURS} hours`,
    );
  }
  await insertUnblock(transaction, userId, now);
}

/** Removes the block, if any. A match that it ended stays ended. */
export function unblockMember(context, { blockerId, blockedId }) {
  const pair = { userId: blockerId, otherUserId: blockedId };
  return runWithPairLocks(context.database, pair, async transaction => {
    if (await deleteBlock(transaction, { blockerId, blockedId })) {
      await consumeUnblock(context, transaction, blockerId);
      await runFeatureHooks(context, transaction, 'onVisibilityChanged', blockerId);
    }
  });
}

export async function listBlocks({ database }, blockerId, sortKey) {
  const { rows, nextCursor } = createPage(
    await findBlocks(database, { blockerId, sortKey, limit: PAGE_SIZE + 1 }),
    PAGE_SIZE,
    block => ({ time: block.createdAt, id: block.blockedId }),
  );
  return { blocks: rows, nextCursor };
}
