import { MAX_QUEUE_COUNT } from '@wiama/common/limits.js';

const VIEWS_BY_QUEUE = {
  photos: 'photo_queue',
  profiles: 'profile_queue',
  selfies: 'selfie_queue',
  reports: 'report_queue',
};

// The moderator $1 reviews neither their own accounts nor their own reports. Otherwise, reporting a
// member would be a way to see that member's clear photos.
const IS_REVIEWABLE = `
  item.subject_hash <> (SELECT subject_hash FROM users WHERE id = $1)
  AND item.reporter_id IS DISTINCT FROM $1`;

export function findQueueEntries(client, { queue, moderatorId, sortKey, limit }) {
  return client.queryRows(
    `SELECT item.id, item.user_id, item.priority, item.created_at
     FROM ${VIEWS_BY_QUEUE[queue]} item
     WHERE ${IS_REVIEWABLE}
       AND ($2::integer IS NULL OR (item.priority, item.created_at, item.id) > ($2, $3, $4))
     ORDER BY item.priority, item.created_at, item.id
     LIMIT $5`,
    [moderatorId, sortKey?.priority, sortKey?.time, sortKey?.id, limit],
  );
}

/** Counts each queue up to MAX_QUEUE_COUNT, so that the cost does not grow with the backlog. */
export function countQueueItems(client, moderatorId) {
  // ORDER BY makes the planner read the queue's index instead of the whole table.
  const countColumns = Object.entries(VIEWS_BY_QUEUE).map(
    ([queue, view]) => `(
      SELECT count(*)
      FROM (
        SELECT FROM ${view} item WHERE ${IS_REVIEWABLE} ORDER BY item.priority LIMIT $2
      ) counted_items
    ) AS ${queue}`,
  );
  return client.queryRow(`SELECT ${countColumns.join(', ')}`, [moderatorId, MAX_QUEUE_COUNT]);
}

/** Resolves to any open item about `userId` that the moderator may review, or to null. */
export function findReviewableItem(client, { moderatorId, userId }) {
  const allItems = Object.values(VIEWS_BY_QUEUE)
    .map(view => `TABLE ${view}`)
    .join(' UNION ALL ');
  return client.queryRow(
    `SELECT item.id FROM (${allItems}) item WHERE item.user_id = $2 AND ${IS_REVIEWABLE} LIMIT 1`,
    [moderatorId, userId],
  );
}

export function findMemberSummaries(client, { userIds, now }) {
  return client.queryRows(
    `SELECT users.id, users.status, profile.first_name, profile.city,
            extract(year FROM age($2, profile.birth_date))::integer AS age,
            (SELECT count(*) FROM reports WHERE target_user_id = users.id AND source = 'member')
              AS report_count,
            (SELECT count(*) FROM moderation_decisions
             WHERE user_id = users.id AND decision = 'reject') AS rejection_count,
            (SELECT count(*) FROM moderation_decisions
             WHERE user_id = users.id AND decision = 'suspend') AS suspension_count
     FROM users
     JOIN profiles profile ON profile.user_id = users.id
     WHERE users.id = ANY ($1)`,
    [userIds, now],
  );
}
