import { getReportedContentType } from '@wiama/common/reports.js';
import { ApiError } from '../../../http/ApiError.js';
import { removeMessages } from '../../chat/removeMessages.js';
import { removeReportedNumber } from '../../guardian/details.js';
import { applyPhotoDecision, findApprovedPhotos } from '../../photos/queries.js';
import { settleReport } from '../../reports/settleReport.js';
import { formatMedia } from '../media.js';
import { loadExcerpts } from '../reportChat.js';
import { removeReportedProfile } from './removeReportedProfile.js';
import {
  findDisplayedMessages,
  findReportItem,
  findReportView,
  readReportDetails,
} from './reportQueries.js';

const REASONS_WITH_SELFIE = ['fake', 'underage'];

async function loadDetails(client, itemIds, moderatorId) {
  const reports = await readReportDetails(client, itemIds, moderatorId);
  const excerptsById = await loadExcerpts(client, itemIds);
  return reports.map(({ profile, photoIds, verifiedSelfieId, ...report }) => {
    const showsSelfie =
      verifiedSelfieId && REASONS_WITH_SELFIE.includes(report.reason) && photoIds.length > 0;
    return {
      ...report,
      verifiedSelfie: showsSelfie ? formatMedia(verifiedSelfieId) : null,
      snapshot: {
        // A snapshot from 1.0.0 has no prompts.
        profile: { prompts: [], ...profile },
        photos: photoIds.map(formatMedia),
        messages: excerptsById.get(report.id),
      },
    };
  });
}

async function removeReportedPhoto(_context, transaction, { userId, refId }, { reason, note }) {
  const approvedPhotos = await findApprovedPhotos(transaction, userId);
  if (!approvedPhotos.some(photo => photo.id === refId)) {
    return null;
  }
  await applyPhotoDecision(transaction, { photoId: refId, isApproved: false, reason, note });
  return 'photo_rejected';
}

async function removeReportedMessages(context, transaction, report) {
  const messageIds = (await findDisplayedMessages(transaction, report)).map(({ id }) => id);
  await removeMessages(context, transaction, messageIds);
  return messageIds.length > 0 ? 'message_removed' : null;
}

const CONTENT_REMOVERS = {
  photo: removeReportedPhoto,
  message: removeReportedMessages,
  profile: removeReportedProfile,
};

/**
 * As in the other queues, the decision is about the content: `approve` keeps it. It covers the
 * revision that this moderator last received.
 */
async function applyDecision(context, transaction, report, input) {
  const reportId = report.id;
  const view = await findReportView(transaction, { reportId, moderatorId: input.moderatorId });
  const { revision } = view ?? report;
  if (revision <= report.decidedRevision) {
    throw new ApiError('already_decided', `Revision ${revision} of report ${reportId} is decided`);
  }
  const isUpheld = input.decision !== 'approve';
  await settleReport(context, transaction, { reportId, revision, isUpheld });
  const removeContent =
    report.source === 'guardian_contact'
      ? removeReportedNumber
      : CONTENT_REMOVERS[getReportedContentType(report)];
  return isUpheld ? removeContent(context, transaction, { ...report, revision }, input) : null;
}

export const reportQueue = { findItem: findReportItem, loadDetails, applyDecision };
