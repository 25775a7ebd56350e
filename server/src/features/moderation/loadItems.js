import { findMemberSummaries } from './memberQueries.js';
import { findApprovals, SUBMISSION_QUEUES } from './queueQueries.js';
import { QUEUES } from './queues/index.js';

function indexById(rows) {
  return new Map(rows.map(row => [row.id, row]));
}

async function loadDetails(client, entries, moderatorId) {
  const queues = [...new Set(entries.map(entry => entry.queue))];
  const detailsByQueue = await Promise.all(
    queues.map(queue => {
      const itemIds = entries.filter(entry => entry.queue === queue).map(entry => entry.id);
      return QUEUES[queue].loadDetails(client, itemIds, moderatorId);
    }),
  );
  return detailsByQueue.flat();
}

function isLastApproval(queue, approvedQueues) {
  const missingQueues = SUBMISSION_QUEUES.filter(name => !approvedQueues.includes(name));
  return missingQueues.length === 1 && missingQueues[0] === queue;
}

/** Resolves to the items of `entries`, rows of reviewable_items, as the moderator receives them. */
export async function loadItems({ clock, database }, entries, moderatorId) {
  const userIds = entries.map(entry => entry.userId);
  const [detailsById, membersById, approvalsById] = await Promise.all([
    loadDetails(database, entries, moderatorId).then(indexById),
    findMemberSummaries(database, { userIds, moderatorId, now: clock.now() }).then(indexById),
    findApprovals(database, userIds).then(indexById),
  ]);
  return (
    entries
      // An item or its member can be deleted between the queries.
      .filter(({ id }) => detailsById.has(id))
      .filter(({ userId }) => membersById.has(userId) && approvalsById.has(userId))
      .map(({ queue, id, userId, createdAt }) => {
        const { approvedQueues, isPaused } = approvalsById.get(userId);
        return {
          ...detailsById.get(id),
          queue,
          userId,
          createdAt,
          publishesMember: !isPaused && isLastApproval(queue, approvedQueues),
          member: { ...membersById.get(userId), approvedQueues },
        };
      })
  );
}
