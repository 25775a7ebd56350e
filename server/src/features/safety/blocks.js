import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { createPage } from '../../http/pagination.js';
import { declineIncomingLike } from '../discovery/declineIncomingLike.js';
import { hideMember, requireKnownMember } from './hideMember.js';
import { deleteBlock, findBlocks, insertBlock } from './memberQueries.js';

const PAGE_SIZE = 50;

export function blockMember(context, { blockerId, blockedId }) {
  const pair = { userId: blockerId, otherUserId: blockedId };
  return runWithUserLocks(context.database, [blockerId, blockedId], async transaction => {
    await requireKnownMember(transaction, pair);
    await insertBlock(transaction, { blockerId, blockedId, createdAt: context.clock.now() });
    await hideMember(context, transaction, pair);
    // Otherwise a free member could block, see likeCount fall, unblock, and know who liked them.
    await declineIncomingLike(context, transaction, pair);
  });
}

/** Removes the block, if any. A match that it ended stays ended. */
export function unblockMember({ database }, { blockerId, blockedId }) {
  return runWithUserLocks(database, [blockerId, blockedId], transaction =>
    deleteBlock(transaction, { blockerId, blockedId }),
  );
}

export async function listBlocks({ database }, blockerId, sortKey) {
  const { rows, nextCursor } = createPage(
    await findBlocks(database, { blockerId, sortKey, limit: PAGE_SIZE + 1 }),
    PAGE_SIZE,
    block => ({ time: block.createdAt, id: block.blockedId }),
  );
  return { blocks: rows, nextCursor };
}
