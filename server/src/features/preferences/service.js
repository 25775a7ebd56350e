import { ADVANCED_FILTERS } from '@wiama/common/enums.js';
import { runMemberTransaction } from '../../database/memberTransactions.js';
import { ApiError } from '../../http/ApiError.js';
import { emitAccountChanged } from '../account/emitAccountChanged.js';
import { findUser } from '../account/queries.js';
import { findPreferences, updatePreferences } from './queries.js';

function requirePremiumForAdvancedFilters(user, changes) {
  const setsAdvancedFilter =
    changes.useSoftFilters || ADVANCED_FILTERS.some(name => changes[name]?.length > 0);
  if (setsAdvancedFilter && !user.isPremium) {
    throw new ApiError('premium_required', 'Advanced filters require a Premium subscription');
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

export async function changePreferences(context, userId, changes) {
  await runMemberTransaction(context.database, userId, async transaction => {
    // The user is read under the lock, so a concurrent lapse cannot leave a filter set.
    requirePremiumForAdvancedFilters(await findUser(transaction, userId), changes);
    validateAgeRange({ ...(await findPreferences(transaction, userId)), ...changes });
    await updatePreferences(transaction, userId, changes);
    emitAccountChanged(context, transaction, userId);
  });
}
