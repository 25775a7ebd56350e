import { ENDED_MATCH_RETENTION_DAYS } from '@wiama/common/limits.js';
import { getReportedContentType } from '@wiama/common/reports.js';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage } from '../../http/pagination.js';
import { findMessage } from '../chat/queries.js';
import { wasMessageShared } from '../guardian/shareQueries.js';
import { queueMemberReport, setReportNote } from '../reports/memberReports.js';
import { findOwnReport } from '../reports/queries.js';
import { hideMember, runWithPairLocks } from './hideMember.js';
import { findPairMatch, findPastMatches, findPhotoState } from './memberQueries.js';

const PAST_MATCH_PAGE_SIZE = 50;
// The end of a guardian's access, which the sender can cause, must not stop a report in progress.
const GUARDIAN_REPORT_GRACE_HOURS = 1;
// A photo or message can be deleted while it is being reported. The report then covers the profile.
const PROFILE_CONTENT = { refId: null };

function createContentError({ refId, context, targetUserId }) {
  return new ApiError(
    'not_found',
    `refId ${refId} is not a ${context} of targetUserId ${targetUserId}`,
  );
}

async function getPhotoContent(client, input) {
  const photo = await findPhotoState(client, input.refId);
  if (!photo) {
    return PROFILE_CONTENT;
  }
  if (photo.userId !== input.targetUserId || photo.moderation === 'pending') {
    throw createContentError(input);
  }
  return { refId: input.refId };
}

async function getMessageContent(client, input) {
  const message = await findMessage(client, input.refId);
  if (!message) {
    return PROFILE_CONTENT;
  }
  if (message.matchId !== input.matchId || message.senderId !== input.targetUserId) {
    throw createContentError(input);
  }
  return { refId: input.refId, message };
}

const CONTENT_GETTERS = {
  profile: () => PROFILE_CONTENT,
  photo: getPhotoContent,
  message: getMessageContent,
};

function createMemberReport(context, reporterId, fields) {
  const pair = { userId: reporterId, otherUserId: fields.targetUserId };
  return runWithPairLocks(context.database, pair, async transaction => {
    await hideMember(context, transaction, pair, 'report');
    const match = await findPairMatch(transaction, pair);
    const input = { ...fields, reporterId, matchId: match?.id };
    const content = await CONTENT_GETTERS[getReportedContentType(input)](transaction, input);
    return queueMemberReport(context, transaction, { ...input, ...content });
  });
}

/** Resolves to null unless `fields.refId` is a message that was shared with `guardianId`. */
function createGuardianReport(context, guardianId, fields) {
  const { refId: messageId, targetUserId: senderId } = fields;
  const afterTime = subHours(context.clock.now(), GUARDIAN_REPORT_GRACE_HOURS);
  return runWithUserLocks(context.database, [senderId], async transaction => {
    if (!(await wasMessageShared(transaction, { guardianId, messageId, senderId, afterTime }))) {
      return null;
    }
    const message = await findMessage(transaction, messageId);
    const input = { ...fields, reporterId: guardianId, matchId: message.matchId, message };
    return queueMemberReport(context, transaction, input);
  });
}

/**
 * Queues a report. It permanently hides the two members from each other, unless a guardian reports
 * a message of a shared chat. Repeating an open report resolves to the first one.
 * @param {object} fields `{targetUserId, context, refId, reason, note}`, valid for reportSchema.
 */
export async function createReport(context, reporterId, fields) {
  const guardianReport =
    getReportedContentType(fields) === 'message' &&
    (await createGuardianReport(context, reporterId, fields));
  return guardianReport || createMemberReport(context, reporterId, fields);
}

async function getOwnReport(client, { reportId, reporterId }) {
  const report = await findOwnReport(client, { reportId, reporterId });
  if (!report) {
    throw new ApiError('not_found', `The member has no report ${reportId}`);
  }
  return report;
}

export async function addReportNote({ database }, { note, ...reportKey }) {
  const { id, targetUserId } = await getOwnReport(database, reportKey);
  await runWithUserLocks(database, [targetUserId], async transaction => {
    // A decision may have closed the report before the lock was acquired.
    await setReportNote(transaction, await getOwnReport(transaction, reportKey), note);
  });
  return { id, note };
}

/** Lists the ended matches whose chat is still kept. No field says how a match ended. */
export async function listPastMatches({ clock, database }, userId, sortKey) {
  const endedAfter = subDays(clock.now(), ENDED_MATCH_RETENTION_DAYS);
  const limit = PAST_MATCH_PAGE_SIZE + 1;
  const { rows, nextCursor } = createPage(
    await findPastMatches(database, { userId, endedAfter, sortKey, limit }),
    PAST_MATCH_PAGE_SIZE,
    match => ({ time: match.endedAt, id: match.id }),
  );
  return { pastMatches: rows, nextCursor };
}
