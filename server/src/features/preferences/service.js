import { ADVANCED_FILTERS } from '@wiama/common/enums.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { findUser } from '../users/queries.js';
import { findPreferences, updatePreferences } from './queries.js';

function requirePremiumForAdvancedFilters(user, changes) {
  const premiumFields = ADVANCED_FILTERS.filter(name => changes[name]?.length > 0);
  if (changes.useSoftFilters) {
    premiumFields.push('useSoftFilters');
  }
  if (premiumFields.length > 0 && !user.isPremium) {
    throw new ApiError(
      'premium_required',
      `user.isPremium must be true to set ${premiumFields.join(', ')}`,
    );
  }
}

function validateAgeRange({ ageMin, ageMax }) {
  if (ageMin > ageMax) {
    throw new ApiError('validation_failed', `ageMin ${ageMin} exceeds ageMax ${ageMax}`, {
      ageMin: 'out_of_range',
      ageMax: 'out_of_range',
    });
  }
}

/** Resolves to the preferences of `user` with `changes`, or throws if the member may not set them. */
export async function mergePreferenceChanges(client, user, changes) {
  requirePremiumForAdvancedFilters(user, changes);
  const preferences = { ...(await findPreferences(client, user.id)), ...changes };
  validateAgeRange(preferences);
  return preferences;
}

export async function changePreferences(context, userId, changes) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    // The user is read under the lock, so a concurrent lapse cannot leave a filter set.
    const user = await findUser(transaction, userId);
    const preferences = await mergePreferenceChanges(transaction, user, changes);
    await updatePreferences(transaction, userId, preferences);
    emitAccountChanged(context, transaction, userId);
  });
}
