import { createSnapshot } from './evidence.js';
import { insertReportedMessages } from './evidenceQueries.js';
import { insertSystemReport } from './systemReportQueries.js';

/** Resolves to `{isRejected}` if `memberId` has sent `phoneNumber` in a contact card, or to null. */
export function findGuardianNumber(client, { memberId, phoneNumber }) {
  return client.queryRow(
    `SELECT reports.status = 'actioned' AS is_rejected
     FROM guardian_numbers
     JOIN reports ON reports.id = report_id
     WHERE member_id = $1 AND phone_number = $2`,
    [memberId, phoneNumber],
  );
}

async function insertGuardianNumber(client, { memberId, phoneNumber, reportId }) {
  await client.executeStatement(
    'INSERT INTO guardian_numbers (member_id, phone_number, report_id) VALUES ($1, $2, $3)',
    [memberId, phoneNumber, reportId],
  );
}

/** Queues the contact card `message`, unless its locked sender has sent that number before. */
export async function queueGuardianNumber({ clock }, transaction, message) {
  const numberKey = { memberId: message.senderId, phoneNumber: message.guardian.phoneNumber };
  if (await findGuardianNumber(transaction, numberKey)) {
    return;
  }
  const report = await insertSystemReport(transaction, {
    source: 'guardian_contact',
    matchId: message.matchId,
    targetUserId: message.senderId,
    refId: message.id,
    snapshot: await createSnapshot(transaction, message.senderId),
    createdAt: clock.now(),
  });
  await insertReportedMessages(transaction, report.id, [message]);
  await insertGuardianNumber(transaction, { ...numberKey, reportId: report.id });
}
