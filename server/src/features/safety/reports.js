import { ENDED_MATCH_RETENTION_DAYS } from '@wiama/common/limits.js';
import { getReportedContentType } from '@wiama/common/reports.js';
import { subDays } from 'date-fns/subDays';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage } from '../../http/pagination.js';
import { findMessage } from '../chat/queries.js';
import { findApprovedPhotos } from '../photos/queries.js';
import { findOpenReport, insertReport, updateReportNote } from '../reports/queries.js';
import {
  createPhotoSnapshot,
  createTextSnapshot,
  getLatestRange,
  getSurroundingRange,
} from '../reports/snapshots.js';
import { hideMember, requireKnownMember } from './hideMember.js';
import { findPairMatch, findPastMatches } from './memberQueries.js';

const PAST_MATCH_PAGE_SIZE = 50;

async function findProfileContent(client, { targetUserId }, match) {
  const photos = await findApprovedPhotos(client, targetUserId);
  return { photos, messageRange: match && getLatestRange(match) };
}

async function findPhotoContent(client, { targetUserId, refId }) {
  const photo = (await findApprovedPhotos(client, targetUserId)).find(({ id }) => id === refId);
  return photo ? { photos: [photo] } : null;
}

async function findMessageContent(client, { targetUserId, refId }, match) {
  const message = await findMessage(client, refId);
  if (!message || message.matchId !== match?.id || message.senderId !== targetUserId) {
    return null;
  }
  return { labels: message.labels, messageRange: getSurroundingRange(message) };
}

const CONTENT_FINDERS = {
  profile: findProfileContent,
  photo: findPhotoContent,
  message: findMessageContent,
};

async function insertReportWithSnapshot(context, transaction, input) {
  const { reporterId, targetUserId } = input;
  const match = await findPairMatch(transaction, { userId: reporterId, otherUserId: targetUserId });
  const content = await CONTENT_FINDERS[getReportedContentType(input)](transaction, input, match);
  if (!content) {
    throw new ApiError(
      'not_found',
      `refId ${input.refId} is not a ${input.context} of targetUserId ${targetUserId}`,
    );
  }
  const { photos = [], labels = [], messageRange } = content;
  const report = await insertReport(transaction, {
    ...input,
    source: 'member',
    matchId: messageRange?.matchId,
    labels,
    snapshot: await createTextSnapshot(transaction, { targetUserId, messageRange }),
    createdAt: context.clock.now(),
  });
  await createPhotoSnapshot(context, transaction, { reportId: report.id, targetUserId, photos });
  return report;
}

/**
 * Queues a report and permanently hides the two members from each other. Repeating an open report
 * resolves to the first one.
 * @param {object} fields `{targetUserId, context, refId, reason, note}`, valid for reportSchema.
 */
export function createReport(context, reporterId, fields) {
  const input = { ...fields, reporterId };
  const pair = { userId: reporterId, otherUserId: input.targetUserId };
  return runWithUserLocks(context.database, Object.values(pair), async transaction => {
    await requireKnownMember(transaction, pair);
    // Ending the match comes first, so that no message can arrive after the snapshot.
    await hideMember(context, transaction, pair);
    const openReport = await findOpenReport(transaction, input);
    return openReport ?? insertReportWithSnapshot(context, transaction, input);
  });
}

export async function addReportNote({ database }, { reportId, reporterId, note }) {
  const report = await updateReportNote(database, { reportId, reporterId, note });
  if (!report) {
    throw new ApiError('not_found', `The member has no report ${reportId}`);
  }
  return report;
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
