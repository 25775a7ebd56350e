import { PURGE_DELAY_DAYS } from '@wiama/common/limits.js';
import { subDays } from 'date-fns/subDays';
import { runMemberTransaction } from '../../database/memberTransactions.js';
import { endUserSessions } from '../auth/service.js';
import { endAllMatches } from '../matches/service.js';
import { deleteUserRows, findDeletedUsers, markUserDeleted } from './deletionQueries.js';

/** Hides the account and ends its matches, sessions and sockets. Its data stays until the purge. */
export async function deleteAccount(context, userId) {
  await runMemberTransaction(context.database, userId, async transaction => {
    await markUserDeleted(transaction, userId, context.clock.now());
    await endAllMatches(context, transaction, userId);
    await endUserSessions(context, transaction, userId);
  });
}

// The user row goes last, so that the next run finds an account whose purge was interrupted.
async function purgeAccount({ database, storage }, userId) {
  await storage.deletePrefix(`${userId}/`);
  await deleteUserRows(database, userId);
}

/** Purges every account that is due. One that fails does not hold back the others. */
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
