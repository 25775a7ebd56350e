import { findMessage } from '../chat/queries.js';
import { insertReport } from './reportQueries.js';
import { createTextSnapshot, getSurroundingRange } from './snapshots.js';

/** Queues the flagged message `messageId` for moderators. With no reporter, it hides nobody. */
export async function createSystemReport({ clock }, transaction, { messageId }) {
  const message = await findMessage(transaction, messageId);
  const snapshot = await createTextSnapshot(transaction, {
    targetUserId: message.senderId,
    messageRange: getSurroundingRange(message),
  });
  await insertReport(transaction, {
    source: 'system',
    targetUserId: message.senderId,
    matchId: message.matchId,
    context: 'message',
    refId: messageId,
    reason: message.labels.includes('blocklisted_term') ? 'inappropriate' : 'other',
    labels: message.labels,
    snapshot,
    createdAt: clock.now(),
  });
}
