import { queueFlaggedMessages } from './createSystemReport.js';
import { discardUnreferencedPhotos } from './evidence.js';
import { deleteCopiedText, deleteReportedMessages, deleteReportPhotos } from './evidenceQueries.js';
import { insertUpheldReport, markReportDecided } from './queries.js';

/**
 * Records the decision on a report up to `revision`. What was added later stays queued: a member's
 * report remains open, and flagged messages move to a new system report. The target is locked.
 */
export async function settleReport(context, transaction, { reportId, revision, isUpheld }) {
  if (isUpheld) {
    await insertUpheldReport(transaction, reportId, context.clock.now());
  }
  const { status, matchId, targetUserId } = await markReportDecided(transaction, {
    reportId,
    revision,
    isUpheld,
  });
  if (status === 'open') {
    return;
  }
  const laterMessages = await deleteReportedMessages(transaction, reportId, revision);
  if (laterMessages.length > 0) {
    await queueFlaggedMessages(context, transaction, { matchId, targetUserId }, laterMessages);
  }
  const photos = await deleteReportPhotos(transaction, reportId);
  await discardUnreferencedPhotos(context, transaction, targetUserId, photos);
  if (status === 'dismissed') {
    await deleteCopiedText(transaction, reportId);
  }
}
