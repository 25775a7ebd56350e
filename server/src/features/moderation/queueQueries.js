import { MODERATION_QUEUES } from '@wiama/common/enums.js';
import { MAX_QUEUE_COUNT } from '@wiama/common/limits.js';

/** The queues of what a member submits, in the order in which one member's items are reviewed. */
export const SUBMISSION_QUEUES = ['profiles', 'selfies', 'photos'];

// Sorts before every item.
const FIRST_SORT_KEY = {
  priority: 0,
  time: '-infinity',
  id: '00000000-0000-0000-0000-000000000000',
};

// Planning takes longer than reading a page, so each queue has a prepared statement. With a plain
// LIMIT $6, PostgreSQL would still plan it for each value.
const ENTRY_STATEMENTS_BY_QUEUE = Object.fromEntries(
  MODERATION_QUEUES.map(queue => [
    queue,
    {
      name: `findQueueEntries:${queue}`,
      text: `
        SELECT queue, id, user_id, priority, created_at
        FROM reviewable_items
        WHERE moderator_id = $1 AND queue = '${queue}' AND is_queued
          AND user_id <> ALL ($2)
          AND (priority, created_at, id) > ($3, $4, $5)
        ORDER BY priority, created_at, id
        LIMIT (SELECT $6::integer)`,
    },
  ]),
);

export function findQueueEntries(client, search) {
  const { queue, moderatorId, excludedUserIds = [], sortKey, limit } = search;
  const { priority, time, id } = sortKey ?? FIRST_SORT_KEY;
  const values = [moderatorId, excludedUserIds, priority, time, id, limit];
  return client.queryRows(ENTRY_STATEMENTS_BY_QUEUE[queue], values);
}

export function findSubmissionEntries(client, { moderatorId, userId }) {
  return client.queryRows(
    `SELECT queue, id, user_id, created_at
     FROM reviewable_items
     WHERE moderator_id = $1 AND user_id = $2 AND queue = ANY ($3) AND is_queued
     ORDER BY array_position($3, queue), priority, created_at, id`,
    [moderatorId, userId, SUBMISSION_QUEUES],
  );
}

/** Counts each queue up to MAX_QUEUE_COUNT, so that the cost does not grow with the backlog. */
export function countQueueItems(client, moderatorId) {
  // ORDER BY makes the planner read the queue's index instead of the whole table.
  const countColumns = MODERATION_QUEUES.map(
    queue => `(
      SELECT count(*)
      FROM (
        SELECT FROM reviewable_items
        WHERE moderator_id = $1 AND queue = '${queue}' AND is_queued
        ORDER BY priority
        LIMIT ${MAX_QUEUE_COUNT}
      ) counted_items
    ) AS ${queue}`,
  );
  // The statement is prepared, since planning it takes as long as running it.
  const statement = { name: 'countQueueItems', text: `SELECT ${countColumns.join(', ')}` };
  return client.queryRow(statement, [moderatorId]);
}

/** Resolves to the open item `itemId` if the moderator may take it, or to null. */
export function findReviewableItem(client, { moderatorId, queue, itemId }) {
  return client.queryRow(
    'SELECT id, user_id FROM reviewable_items WHERE moderator_id = $1 AND queue = $2 AND id = $3',
    [moderatorId, queue, itemId],
  );
}

/** For each member, the SUBMISSION_QUEUES in which they have the approval that Discover needs. */
export function findApprovals(client, userIds) {
  return client.queryRows(
    `SELECT users.id, users.is_paused,
            array_remove(ARRAY[
              CASE WHEN profile.moderation = 'approved' THEN 'profiles' END,
              CASE WHEN profile.verification = 'verified' THEN 'selfies' END,
              (SELECT 'photos' FROM photos
               WHERE user_id = users.id AND moderation = 'approved'
               LIMIT 1)
            ], NULL) AS approved_queues
     FROM users
     JOIN profiles profile ON profile.user_id = users.id
     WHERE users.id = ANY ($1)`,
    [userIds],
  );
}

/**
 * Resolves to `{queue, itemCount, oldestCreatedAt, unassignableCount}` for each queue. An
 * unassignable item is one that no moderator may take. The query reads every queued item.
 */
export function findQueueStatistics(client) {
  return client.queryRows(
    `SELECT queues.name AS queue,
            count(item.id) AS item_count,
            min(item.created_at) AS oldest_created_at,
            count(item.id) FILTER (WHERE NOT EXISTS (
              SELECT FROM get_eligible_moderators(item.subject_hash, item.needs_female_moderator)
            )) AS unassignable_count
     FROM unnest($1::text[]) WITH ORDINALITY queues (name, position)
     LEFT JOIN open_items item ON item.queue = queues.name AND item.is_queued
     GROUP BY queues.name, queues.position
     ORDER BY queues.position`,
    [MODERATION_QUEUES],
  );
}
