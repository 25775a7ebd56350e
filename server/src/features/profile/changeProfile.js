import { MODERATED_FIELDS } from '@wiama/common/enums.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { resolveLocation } from '../cities/service.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import {
  findOwnProfile,
  hasCompletedOnboarding,
  recordAgreements,
  updateProfile,
} from './queries.js';
import { queueRevision } from './queueRevision.js';
import {
  findApprovedValues,
  markProfilePending,
  supersedeUnpublishedRevision,
} from './revisionQueries.js';

/** The fields that reveal religion or origins. */
const SENSITIVE_FIELDS = ['practiceLevel', 'prayer', 'diet', 'priorities', 'origins'];

function requireConsent(changes, { hasSensitiveDataConsent }) {
  const sensitiveFields = SENSITIVE_FIELDS.filter(field => field in changes);
  if (sensitiveFields.length > 0 && !hasSensitiveDataConsent) {
    throw new ApiError(
      'consent_required',
      `hasSensitiveDataConsent must be true to save ${sensitiveFields.join(', ')}`,
      { hasSensitiveDataConsent: 'must_accept' },
    );
  }
}

function haveSameModeratedValues(firstProfile, secondProfile) {
  return MODERATED_FIELDS.every(field => firstProfile[field] === secondProfile[field]);
}

function omitModeratedFields(changes) {
  const entries = Object.entries(changes).filter(([field]) => !MODERATED_FIELDS.includes(field));
  return Object.fromEntries(entries);
}

async function replaceRevision(context, transaction, changedProfile) {
  const { userId } = changedProfile;
  await supersedeUnpublishedRevision(transaction, userId);
  const approvedValues = await findApprovedValues(transaction, userId);
  if (!approvedValues) {
    await markProfilePending(transaction, userId);
  }
  if (!approvedValues || !haveSameModeratedValues(changedProfile, approvedValues)) {
    await queueRevision(context, transaction, changedProfile);
  }
}

/**
 * Applies `changes`, the result of profileChangesSchema. After onboarding, a change to a moderated
 * field replaces the member's unpublished revision, and restoring the approved values withdraws it.
 */
export async function changeProfile(context, userId, changes) {
  const hasLocation = 'lat' in changes || 'cityId' in changes;
  const location = hasLocation ? await resolveLocation(context, changes) : null;

  await runWithUserLocks(context.database, [userId], async transaction => {
    const currentProfile = await findOwnProfile(transaction, userId);
    const changedProfile = { ...currentProfile, ...changes };
    requireConsent(changes, changedProfile);
    await recordAgreements(transaction, userId, { ...changes, now: context.clock.now() });

    const isOnboarded = await hasCompletedOnboarding(transaction, userId);
    const directChanges = isOnboarded ? omitModeratedFields(changes) : changes;
    await updateProfile(transaction, userId, { ...directChanges, ...location });
    if (isOnboarded && !haveSameModeratedValues(changedProfile, currentProfile)) {
      await replaceRevision(context, transaction, changedProfile);
    }
    emitAccountChanged(context, transaction, userId);
  });
}

/** Drops the pending or rejected edit of an approved profile, which restores its approved values. */
export async function discardRevision(context, userId) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    if (!(await findApprovedValues(transaction, userId))) {
      throw new ApiError('not_found', `Profile ${userId} has no approved values to restore`);
    }
    await supersedeUnpublishedRevision(transaction, userId);
    emitAccountChanged(context, transaction, userId);
  });
}
