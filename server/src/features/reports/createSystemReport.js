import { insertReport } from './queries.js';
import { createTextSnapshot, getSurroundingRange } from './snapshots.js';

/** Queues the flagged `message` for moderators. With no reporter, it hides nobody. */
export async function createSystemReport({ clock }, transaction, message) {
  const snapshot = await createTextSnapshot(transaction, {
    targetUserId: message.senderId,
    messageRange: getSurroundingRange(message),
  });
  await insertReport(transaction, {
    source: 'system',
    targetUserId: message.senderId,
    matchId: message.matchId,
    context: 'message',
    refId: message.id,
    reason: message.labels.includes('blocklisted_term') ? 'inappropriate' : 'other',
    labels: message.labels,
    snapshot,
    createdAt: clock.now(),
  });
}
