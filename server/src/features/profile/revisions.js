import { getReviewedAnswers } from '@wiama/common/reviewedAnswers.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { deleteRejectionNotifications } from '../notifications/queries.js';
import { screenText } from '../screening/screenText.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { findOwnProfile } from './queries.js';
import {
  deleteOldSupersededRevisions,
  findBaseValues,
  findRevision,
  insertRevision,
  markProfileRejected,
  markUnapprovedProfilePending,
  publishRevision,
  rejectUnapprovedProfile,
  supersedeUnpublishedRevision,
  updateRevisionStatus,
} from './revisionQueries.js';

const MAX_SUPERSEDED_REVISION_COUNT = 20;

function screenProfile({ firstName, profession, bio, prompts }) {
  const texts = [firstName, profession, bio, ...prompts.map(prompt => prompt.answer)];
  return [...new Set(texts.flatMap(text => screenText(text)))];
}

async function supersedeRevision(transaction, userId) {
  await supersedeUnpublishedRevision(transaction, userId);
  await deleteOldSupersededRevisions(transaction, userId, MAX_SUPERSEDED_REVISION_COUNT);
}

/** Drops the member's pending or rejected revision, and the unseen notification of its rejection. */
export async function withdrawRevision(transaction, userId) {
  await supersedeRevision(transaction, userId);
  await deleteRejectionNotifications(transaction, { userId, type: 'profile_rejected' });
}

/** Adds the moderated fields of `profile` to the moderators' queue, with their screening labels. */
export async function queueRevision({ clock }, transaction, profile) {
  await withdrawRevision(transaction, profile.userId);
  await insertRevision(transaction, {
    ...profile,
    labels: screenProfile(profile),
    createdAt: clock.now(),
  });
  await markUnapprovedProfilePending(transaction, profile.userId);
}

async function storeRejectedRevision({ clock }, transaction, profile, rejection) {
  await supersedeRevision(transaction, profile.userId);
  const revision = await insertRevision(transaction, {
    ...profile,
    labels: [],
    createdAt: clock.now(),
  });
  await updateRevisionStatus(transaction, revision.id, { ...rejection, status: 'rejected' });
}

/**
 * Queues `changedProfile`. If it still has a rejected answer, it is stored as rejected instead,
 * unless the profile is hidden: that review shows the moderator what was to be corrected.
 */
export async function replaceRevision(context, transaction, currentProfile, changedProfile) {
  const currentAnswers = getReviewedAnswers(currentProfile);
  const changedAnswers = getReviewedAnswers(changedProfile);
  const rejectedFields = currentProfile.rejectedFields.filter(
    field => changedAnswers[field] === currentAnswers[field],
  );
  if (rejectedFields.length === 0 || currentProfile.isHiddenByModerator) {
    await queueRevision(context, transaction, changedProfile);
    return;
  }
  await storeRejectedRevision(context, transaction, changedProfile, {
    reason: currentProfile.rejectReason,
    note: currentProfile.rejectNote,
    rejectedFields,
  });
}

/**
 * Hides a profile until a correction is approved. An edit that was already pending is no
 * correction, so its text moves to the rejected revision.
 * @param {object} rejection `{reason, note, rejectedFields}`.
 */
export async function unpublishProfile(context, transaction, userId, rejection) {
  const profile = await findOwnProfile(transaction, userId);
  await storeRejectedRevision(context, transaction, profile, rejection);
  await markProfileRejected(transaction, userId);
}

/** Queues a hidden profile again. It does nothing for any other. */
export async function queueHiddenProfile(context, transaction, userId) {
  const profile = await findOwnProfile(transaction, userId);
  if (profile.isHiddenByModerator) {
    await queueRevision(context, transaction, profile);
  }
}

/** Drops the pending or rejected edit of an approved profile, which restores its approved values. */
export async function discardRevision(context, userId) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    const { moderation } = await findBaseValues(transaction, userId);
    if (moderation !== 'approved') {
      throw new ApiError('not_found', `Profile ${userId} has no approved values to restore`);
    }
    await withdrawRevision(transaction, userId);
    emitAccountChanged(context, transaction, userId);
  });
}

/** Queues a rejected revision again, unchanged. It does nothing if none is rejected. */
export async function resubmitRevision(context, userId) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    const profile = await findOwnProfile(transaction, userId);
    if (profile.revisionStatus === 'rejected') {
      await queueRevision(context, transaction, profile);
      emitAccountChanged(context, transaction, userId);
    }
  });
}

/** Resolves to the `namedFields` that were reviewed, or else to the edits of an approved profile. */
async function resolveRejectedFields(transaction, revisionId, namedFields) {
  const revision = await findRevision(transaction, revisionId);
  const baseValues = await findBaseValues(transaction, revision.userId);
  const answers = getReviewedAnswers(revision);
  const { isHiddenByModerator } = await findOwnProfile(transaction, revision.userId);
  const reviewedFields = [...Object.keys(answers), ...(isHiddenByModerator ? ['photos'] : [])];
  const rejectedFields = namedFields.filter(field => reviewedFields.includes(field));
  if (rejectedFields.length > 0 || baseValues.moderation !== 'approved') {
    return rejectedFields;
  }
  const approvedAnswers = getReviewedAnswers(baseValues);
  return Object.keys(answers).filter(field => answers[field] !== approvedAnswers[field]);
}

/**
 * Publishes or rejects the pending revision `revisionId`. The caller has locked the member. A
 * rejection leaves an approved profile visible with its approved values.
 * @param {string[]} [decision.rejectedFields] The REJECTABLE_FIELDS that the moderator named.
 */
export async function applyRevisionDecision(transaction, decision) {
  const { revisionId, isApproved, reason, note, rejectedFields = [] } = decision;
  if (isApproved) {
    await updateRevisionStatus(transaction, revisionId, { status: 'approved' });
    await publishRevision(transaction, revisionId);
  } else {
    await updateRevisionStatus(transaction, revisionId, {
      status: 'rejected',
      reason,
      note,
      rejectedFields: await resolveRejectedFields(transaction, revisionId, rejectedFields),
    });
    await rejectUnapprovedProfile(transaction, revisionId);
  }
}
