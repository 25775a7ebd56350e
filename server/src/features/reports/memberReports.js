import { createSnapshot } from './evidence.js';
import {
  deleteReportedMessages,
  insertReportedMessages,
  insertReportPhotos,
} from './evidenceQueries.js';
import {
  findOpenReport,
  insertMemberReport,
  markReportReopened,
  updateReportNote,
} from './queries.js';
import { markSystemReportMerged } from './systemReportQueries.js';

/** Stores a changed `note`, and reopens `report` if it was decided. Its target is locked. */
export async function setReportNote(transaction, report, note) {
  if (note === report.note) {
    return;
  }
  await updateReportNote(transaction, report.id, note);
  if (report.status !== 'open') {
    const snapshot = await createSnapshot(transaction, report.targetUserId);
    await markReportReopened(transaction, report.id, snapshot);
    await insertReportPhotos(transaction, report.id);
  }
}

async function insertReportWithEvidence({ clock }, transaction, input) {
  const report = await insertMemberReport(transaction, {
    ...input,
    snapshot: await createSnapshot(transaction, input.targetUserId),
    createdAt: clock.now(),
  });
  await insertReportPhotos(transaction, report.id);
  return report;
}

/** A system report that holds `message` is merged too, so that one decision settles both. */
async function addReportedMessage(transaction, report, message) {
  const systemReport = await markSystemReportMerged(transaction, message);
  const messages = systemReport
    ? await deleteReportedMessages(transaction, systemReport.id)
    : [message];
  await insertReportedMessages(transaction, report.id, messages);
}

/**
 * Queues a report, or extends the reporter's open one, and resolves to it. It hides nobody. The
 * caller has locked the target.
 * @param {object} input The fields of reportSchema, `reporterId`, the `matchId` of any chat that is
 * evidence, and `message` if `refId` is one.
 */
export async function queueMemberReport(context, transaction, input) {
  const report =
    (await findOpenReport(transaction, input)) ??
    (await insertReportWithEvidence(context, transaction, input));
  if (input.message) {
    await addReportedMessage(transaction, report, input.message);
  }
  const note = input.note || report.note;
  await setReportNote(transaction, report, note);
  return { ...report, note };
}
