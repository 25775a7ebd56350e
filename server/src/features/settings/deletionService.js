import { PURGE_DELAY_DAYS } from '@wiama/common/limits.js';
import { subDays } from 'date-fns/subDays';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { deleteUserRows, findDeletedUsers, markUserDeleted } from './deletionQueries.js';

/** Hides the account and ends its matches, sessions and sockets. Its data stays until the purge. */
export async function deleteAccount(context, userId) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    await markUserDeleted(transaction, userId, context.clock.now());
    await runFeatureHooks(context, transaction, 'onUserDeleted', userId);
  });
}

// The user row is deleted last, so that the next run finds an account whose purge was interrupted.
async function purgeAccount({ database, rateLimiter, storage }, userId) {
  await storage.deletePrefix(`${userId}/`);
  await rateLimiter.deleteCounts(userId);
  await deleteUserRows(database, userId);
}

/** Purges every account that is due. A failed purge does not prevent the others. */
export async function purgeDeletedAccounts(context) {
  const deletedBefore = subDays(context.clock.now(), PURGE_DELAY_DAYS);
  const errors = [];
  for (const { id } of await findDeletedUsers(context.database, deletedBefore)) {
    await purgeAccount(context, id).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} purges failed, the first with: ${errors[0]}`,
    );
  }
}
