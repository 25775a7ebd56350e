import { isDeepStrictEqual } from 'node:util';
import { FACT_FIELDS, MODERATED_FIELDS } from '@wiama/common/enums.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { resolveLocation } from '../cities/service.js';
import { updatePreferences } from '../preferences/queries.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { requireConsent, requireConsistentFacts } from './profileRules.js';
import {
  findOwnProfile,
  hasCompletedOnboarding,
  recordAgreements,
  updateFacts,
  updateProfile,
} from './queries.js';
import { findBaseValues } from './revisionQueries.js';
import { replaceRevision, withdrawRevision } from './revisions.js';

function haveSameValues(firstProfile, secondProfile, fields) {
  return fields.every(field => isDeepStrictEqual(firstProfile[field], secondProfile[field]));
}

function omitFields(changes, fields) {
  return Object.fromEntries(Object.entries(changes).filter(([field]) => !fields.includes(field)));
}

/** Stores the part of `changes` that needs a review in a revision, and resolves to the rest. */
async function holdReviewedChanges(context, transaction, currentProfile, changes) {
  const { userId, moderation } = currentProfile;
  const changedProfile = { ...currentProfile, ...changes };
  const baseValues = await findBaseValues(transaction, userId);
  // Published alone, the seekingGender would combine with the old gender.
  const heldFields =
    changedProfile.gender === baseValues.gender
      ? MODERATED_FIELDS
      : [...MODERATED_FIELDS, 'seekingGender'];

  if (!haveSameValues(changedProfile, currentProfile, heldFields)) {
    if (moderation === 'approved' && haveSameValues(changedProfile, baseValues, MODERATED_FIELDS)) {
      await withdrawRevision(transaction, userId);
    } else {
      await replaceRevision(context, transaction, currentProfile, changedProfile);
    }
  }
  return omitFields(changes, heldFields);
}

/**
 * Applies `changes`, the result of profileChangesSchema. After onboarding, a change to a moderated
 * field replaces the member's unpublished revision, and restoring the approved values withdraws it.
 */
export async function changeProfile(context, userId, { exclusionFilters, ...changes }) {
  const hasLocation = 'lat' in changes || 'cityId' in changes;
  const location = hasLocation ? await resolveLocation(context, changes) : null;

  await runWithUserLocks(context.database, [userId], async transaction => {
    const currentProfile = await findOwnProfile(transaction, userId);
    const changedProfile = { ...currentProfile, ...changes };
    requireConsent(changes, changedProfile);
    requireConsistentFacts(changes, changedProfile);
    await recordAgreements(transaction, userId, { ...changes, now: context.clock.now() });

    const directChanges = (await hasCompletedOnboarding(transaction, userId))
      ? await holdReviewedChanges(context, transaction, currentProfile, changes)
      : changes;
    await updateProfile(transaction, userId, { ...directChanges, ...location });
    if (FACT_FIELDS.some(field => field in changes)) {
      await updateFacts(transaction, changedProfile);
    }
    if (exclusionFilters) {
      await updatePreferences(transaction, userId, { exclusionFilters });
    }
    emitAccountChanged(context, transaction, userId);
  });
}
