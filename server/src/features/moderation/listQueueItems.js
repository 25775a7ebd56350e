import { createPage } from '../../http/pagination.js';
import { findMemberSummaries, findQueueEntries } from './queueQueries.js';
import { QUEUES } from './queues/index.js';

const PAGE_SIZE = 20;

function indexById(rows) {
  return new Map(rows.map(row => [row.id, row]));
}

/** Resolves to a page of `queue`, the most severe first and then the oldest. */
export async function listQueueItems({ clock, database }, { queue, moderatorId, sortKey }) {
  const { rows: entries, nextCursor } = createPage(
    await findQueueEntries(database, { queue, moderatorId, sortKey, limit: PAGE_SIZE + 1 }),
    PAGE_SIZE,
    ({ priority, createdAt, id }) => ({ priority, time: createdAt, id }),
  );
  const itemIds = entries.map(entry => entry.id);
  const userIds = entries.map(entry => entry.userId);
  const [detailsById, membersById] = await Promise.all([
    QUEUES[queue].loadDetails(database, itemIds).then(indexById),
    findMemberSummaries(database, { userIds, now: clock.now() }).then(indexById),
  ]);
  const items = entries
    // An item or its member can be deleted between the queries.
    .filter(({ id, userId }) => detailsById.has(id) && membersById.has(userId))
    .map(({ id, userId, createdAt }) => ({
      ...detailsById.get(id),
      userId,
      createdAt,
      member: membersById.get(userId),
    }));
  return { items, nextCursor };
}
