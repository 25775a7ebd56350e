import { findUser } from '../users/queries.js';
import { createSnapshot } from './evidence.js';
import { insertReportedMessages } from './evidenceQueries.js';
import {
  findOpenSystemReport,
  insertSystemReport,
  updateSystemReason,
} from './systemReportQueries.js';

/**
 * Adds the flagged `messages` to the open system report of `sender`, `{matchId, targetUserId}`, or
 * to a new one. The caller has locked that member.
 */
export async function queueFlaggedMessages({ clock }, transaction, sender, messages) {
  const report =
    (await findOpenSystemReport(transaction, sender)) ??
    (await insertSystemReport(transaction, {
      ...sender,
      source: 'system',
      refId: messages[0].id,
      snapshot: await createSnapshot(transaction, sender.targetUserId),
      createdAt: clock.now(),
    }));
  await insertReportedMessages(transaction, report.id, messages);
  await updateSystemReason(transaction, report.id);
}

/** Queues the flagged `message`, whose sender the caller has locked. It hides nobody. */
export async function createSystemReport(context, transaction, message) {
  const { matchId, senderId: targetUserId } = message;
  // A suspension also settles a message that was waiting for its lock.
  if ((await findUser(transaction, targetUserId)).status !== 'suspended') {
    await queueFlaggedMessages(context, transaction, { matchId, targetUserId }, [message]);
  }
}
