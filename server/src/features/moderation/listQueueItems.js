import { createPage } from '../../http/pagination.js';
import { loadItems } from './loadItems.js';
import { findQueueEntries } from './queueQueries.js';

const PAGE_SIZE = 20;

/** Resolves to a page of `queue`, the most severe first and then the oldest. */
export async function listQueueItems(context, { queue, moderatorId, sortKey }) {
  const { rows: entries, nextCursor } = createPage(
    await findQueueEntries(context.database, { queue, moderatorId, sortKey, limit: PAGE_SIZE + 1 }),
    PAGE_SIZE,
    ({ priority, createdAt, id }) => ({ priority, time: createdAt, id }),
  );
  return { items: await loadItems(context, entries, moderatorId), nextCursor };
}
