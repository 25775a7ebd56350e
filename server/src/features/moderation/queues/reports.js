import { getReportedContentType } from '@wiama/common/reports.js';
import { removeMessage } from '../../chat/removeMessage.js';
import { applyPhotoDecision, findApprovedPhotos } from '../../photos/queries.js';
import { deletePhotoSnapshot } from '../../reports/snapshots.js';
import { formatMedia } from '../media.js';
import { removeReportedProfile } from './removeReportedProfile.js';
import {
  findDisplayedMessage,
  findReportDetails,
  findReportItem,
  findStoredMessages,
  markReportActioned,
  markReportDismissed,
} from './reportQueries.js';

/** The snapshot has the target's messages. The rest are read from the chat while it is stored. */
function mergeMessages(report, storedMessages) {
  const copiedMessages = report.snapshot.messages.map(message => ({
    ...message,
    senderId: report.targetUserId,
  }));
  const otherMessages = storedMessages.filter(
    message =>
      message.reportId === report.id && !copiedMessages.some(({ id }) => id === message.id),
  );
  return [...copiedMessages, ...otherMessages]
    .sort((first, second) => first.sequence - second.sequence)
    .map(({ id, body, senderId }) => ({
      id,
      body,
      isFromTarget: senderId === report.targetUserId,
    }));
}

async function loadDetails(client, itemIds) {
  const reports = await findReportDetails(client, itemIds);
  const storedMessages = await findStoredMessages(client, itemIds);
  return reports.map(report => {
    const { snapshot, photoIds, ...fields } = report;
    return {
      ...fields,
      snapshot: {
        profile: snapshot.profile,
        photos: photoIds.map(formatMedia),
        messages: mergeMessages(report, storedMessages),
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

async function removeReportedMessage(context, transaction, { refId }) {
  if (!(await findDisplayedMessage(transaction, refId))) {
    return null;
  }
  await removeMessage(context, transaction, refId);
  return 'message_removed';
}

const CONTENT_REMOVERS = {
  photo: removeReportedPhoto,
  message: removeReportedMessage,
  profile: removeReportedProfile,
};

/** As in the other queues, the decision is about the content: `approve` keeps it. */
async function applyDecision(context, transaction, report, input) {
  await deletePhotoSnapshot(context, transaction, {
    reportId: report.id,
    targetUserId: report.userId,
  });
  if (input.decision === 'approve') {
    await markReportDismissed(transaction, report.id);
    return null;
  }
  await markReportActioned(transaction, report.id);
  return CONTENT_REMOVERS[getReportedContentType(report)](context, transaction, report, input);
}

export const reportQueue = { findItem: findReportItem, loadDetails, applyDecision };
