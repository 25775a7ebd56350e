import { getReportedContentType } from '@wiama/common/reports.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { createNotification } from '../notifications/service.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { findSubjectUserIds, findUser } from '../users/queries.js';
import { insertAuditEntry } from './queries.js';
import { findReviewableItem } from './queueQueries.js';
import { QUEUES } from './queues/index.js';
import { suspendSubject } from './suspensions.js';

const NOTIFIED_STATUSES = ['onboarding', 'active'];
const CONTENT_TYPES_BY_QUEUE = { photos: 'photo', profiles: 'profile', selfies: 'selfie' };

async function getOpenItem(client, { queue, itemId }) {
  const item = await QUEUES[queue].findItem(client, itemId);
  if (!item) {
    throw new ApiError('not_found', `The ${queue} queue has no item ${itemId}`);
  }
  if (!item.isOpen) {
    throw new ApiError('already_decided', `Item ${itemId} is decided or superseded`);
  }
  return item;
}

function getContentType({ queue, decision }, item) {
  if (decision === 'suspend') {
    return 'account';
  }
  return queue === 'reports' ? getReportedContentType(item) : CONTENT_TYPES_BY_QUEUE[queue];
}

async function notifyMember(context, transaction, userId, notification) {
  const { status } = await findUser(transaction, userId);
  if (NOTIFIED_STATUSES.includes(status)) {
    await createNotification(context, transaction, userId, notification);
  }
}

/**
 * Applies and logs a moderator's decision. `suspend` also rejects the item.
 * @param {object} input `{moderatorId, queue, itemId, decision, reason, note, rejectedFields}`.
 */
export async function decideItem(context, input) {
  const { clock, database } = context;
  const { moderatorId, queue, itemId, decision, reason, note } = input;
  const { userId } = await getOpenItem(database, input);
  const subjectUserIds = await findSubjectUserIds(database, userId);

  await runWithUserLocks(database, subjectUserIds, async transaction => {
    // Another decision or an edit may have closed the item before the lock was acquired.
    const item = await getOpenItem(transaction, input);
    if (!(await findReviewableItem(transaction, input))) {
      throw new ApiError(
        'self_review_forbidden',
        `Moderator ${moderatorId} may not take ${itemId}`,
      );
    }
    const notificationType = await QUEUES[queue].applyDecision(context, transaction, item, input);
    if (decision === 'suspend') {
      await suspendSubject(context, transaction, { userId, reason, note });
    } else if (notificationType) {
      await notifyMember(context, transaction, userId, { type: notificationType, reason });
    }
    await runFeatureHooks(context, transaction, 'onVisibilityChanged', userId);
    emitAccountChanged(context, transaction, userId);
    const contentType = getContentType(input, item);
    await insertAuditEntry(transaction, {
      ...input,
      userId,
      contentType,
      rejectedFields: contentType === 'profile' ? input.rejectedFields : [],
      createdAt: clock.now(),
    });
  });
}
