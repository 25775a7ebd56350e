import { runMemberTransaction } from '../../database/memberTransactions.js';
import { getQuota } from '../discovery/quota.js';
import { getOwnPhotos } from '../photos/service.js';
import { findPreferences } from '../preferences/queries.js';
import { findOwnProfile } from '../profile/queries.js';
import { findLatestSelfie } from '../verification/queries.js';
import { emitAccountChanged } from './emitAccountChanged.js';
import { findUser, updateUser } from './queries.js';

/** Resolves to the body of GET /me. The routes that change the account respond with it too. */
export async function getAccount(context, userId) {
  const { database } = context;
  const user = await findUser(database, userId);
  const [profile, preferences, photos, selfie, quota] = await Promise.all([
    findOwnProfile(database, userId),
    findPreferences(database, userId),
    getOwnPhotos(context, userId),
    findLatestSelfie(database, userId),
    getQuota(context, user),
  ]);
  return { user, profile, preferences, photos, selfie, quota };
}

export async function updateAccount(context, userId, changes) {
  await runMemberTransaction(context.database, userId, async transaction => {
    await updateUser(transaction, userId, changes);
    emitAccountChanged(context, transaction, userId);
  });
}
