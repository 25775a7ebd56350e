import { ApiError } from '../../http/ApiError.js';
import { createPage } from '../../http/pagination.js';
import { findReviewableItem } from './queueQueries.js';
import { redactMessage } from './redactMessage.js';
import { findExcerptMessages, findMessagePage, findOtherMembers } from './reportChatQueries.js';

const PAGE_SIZE = 50;

/** Resolves to a function that formats the messages of `reportIds` for a moderator. */
async function createMessageFormatter(client, reportIds) {
  const rows = await findOtherMembers(client, reportIds);
  const otherMembersByReportId = new Map(rows.map(row => [row.reportId, row]));
  return ({ reportId, ...message }) => ({
    ...message,
    body: message.body && redactMessage(message, otherMembersByReportId.get(reportId)),
  });
}

/** Resolves to the messages that the queue item of each of `reportIds` carries, by report id. */
export async function loadExcerpts(client, reportIds) {
  const rows = await findExcerptMessages(client, { reportIds, limit: PAGE_SIZE });
  const formatMessage = await createMessageFormatter(client, reportIds);
  return new Map(
    reportIds.map(id => [id, rows.filter(row => row.reportId === id).map(formatMessage)]),
  );
}

/** Resolves to a page of all the messages that a moderator may read for a report, newest first. */
export async function listReportMessages({ database }, { reportId, moderatorId, sortKey }) {
  if (!(await findReviewableItem(database, { moderatorId, queue: 'reports', itemId: reportId }))) {
    throw new ApiError('not_found', `The moderator has no open report ${reportId}`);
  }
  const { rows, nextCursor } = createPage(
    await findMessagePage(database, { reportId, sortKey, limit: PAGE_SIZE + 1 }),
    PAGE_SIZE,
    ({ sequence }) => ({ sequence }),
  );
  return { messages: rows.map(await createMessageFormatter(database, [reportId])), nextCursor };
}
