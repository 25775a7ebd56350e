import { createPage } from '../../http/pagination.js';

const PAGE_SIZE = 50;

/**
 * Resolves to the decisions about `userId`, the newest first. A member is never told of a report,
 * so dismissals are left out, and so are the queue, the item and the moderator.
 */
export function findOwnDecisions(client, { userId, sortKey, limit }) {
  return client.queryRows(
    `SELECT id, decision, content_type, reason, note, rejected_fields, created_at
     FROM moderation_decisions
     WHERE user_id = $1
       AND (decision <> 'approve' OR queue <> 'reports')
       AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [userId, sortKey?.time, sortKey?.id, limit],
  );
}

export async function listOwnDecisions({ database }, userId, sortKey) {
  const { rows, nextCursor } = createPage(
    await findOwnDecisions(database, { userId, sortKey, limit: PAGE_SIZE + 1 }),
    PAGE_SIZE,
    decision => ({ time: decision.createdAt, id: decision.id }),
  );
  return { decisions: rows, nextCursor };
}
