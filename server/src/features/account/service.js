import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { getQuota, recordQuotaDate } from '../discovery/quota.js';
import { findGuardianFields } from '../guardian/queries.js';
import { getOwnPhotos } from '../photos/service.js';
import { findPreferences } from '../preferences/queries.js';
import { findOwnProfile } from '../profile/queries.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { findUser, updateUser } from '../users/queries.js';
import { findLatestSelfie } from '../verification/queries.js';

/**
 * Resolves to the body of GET /me. The features that it reads respond with it too, so their routers
 * receive it from createHttpApp: an import would form a cycle.
 */
export async function getAccount(context, userId) {
  const { database } = context;
  const user = await findUser(database, userId);
  const [profile, preferences, photos, selfie, quota, guardianFields] = await Promise.all([
    findOwnProfile(database, userId),
    findPreferences(database, userId),
    getOwnPhotos(context, userId),
    findLatestSelfie(database, userId),
    getQuota(context, user),
    findGuardianFields(database, userId, context.clock.now()),
  ]);
  return { user, profile, preferences, photos, selfie, quota, ...guardianFields };
}

async function requireFemaleMember(transaction, userId) {
  const { gender } = await findOwnProfile(transaction, userId);
  if (gender !== 'female') {
    throw new ApiError(
      'validation_failed',
      `profile.gender must be female to set requiresFemaleModerator, received ${gender}`,
      { requiresFemaleModerator: 'invalid' },
    );
  }
}

export async function updateAccount(context, userId, changes) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    if (changes.requiresFemaleModerator) {
      await requireFemaleMember(transaction, userId);
    }
    if (changes.timeZone) {
      await recordQuotaDate(context, transaction, await findUser(transaction, userId));
    }
    await updateUser(transaction, userId, changes);
    await runFeatureHooks(context, transaction, 'onVisibilityChanged', userId);
    emitAccountChanged(context, transaction, userId);
  });
}
