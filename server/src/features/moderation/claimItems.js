import { addMinutes } from 'date-fns/addMinutes';
import { findLeasedUserIds, insertLease, lockLeases, releaseLeases } from './leaseQueries.js';
import { loadItems } from './loadItems.js';
import { findQueueEntries, findSubmissionEntries } from './queueQueries.js';

const LEASE_DURATION_MINUTES = 5;

async function findCurrentMemberEntries(client, { moderatorId, currentUserId, excludedUserIds }) {
  if (!currentUserId || excludedUserIds.includes(currentUserId)) {
    return [];
  }
  return findSubmissionEntries(client, { moderatorId, userId: currentUserId });
}

async function findNextMemberEntries(client, { moderatorId, queue, excludedUserIds }) {
  const [entry] = await findQueueEntries(client, { moderatorId, queue, excludedUserIds, limit: 1 });
  if (!entry) {
    return [];
  }
  const submissions = await findSubmissionEntries(client, { moderatorId, userId: entry.userId });
  return [entry, ...submissions.filter(({ id }) => id !== entry.id)];
}

/**
 * Leases one member to the moderator in place of any earlier one, and resolves to that member's
 * items. The member is `currentUserId` while they have an open submission, and otherwise that of
 * the first item of `queue` that is neither leased nor skipped.
 * @param {object} input `{moderatorId, queue, skippedUserIds, currentUserId}`.
 */
export async function claimItems(context, input) {
  const { moderatorId, skippedUserIds } = input;
  const leasedEntries = await context.database.runTransaction(async transaction => {
    await lockLeases(transaction);
    const now = context.clock.now();
    await releaseLeases(transaction, { moderatorId, now });
    const excludedUserIds = [...skippedUserIds, ...(await findLeasedUserIds(transaction))];
    const search = { ...input, excludedUserIds };

    const currentEntries = await findCurrentMemberEntries(transaction, search);
    const entries =
      currentEntries.length > 0 ? currentEntries : await findNextMemberEntries(transaction, search);
    if (entries.length > 0) {
      const expiresAt = addMinutes(now, LEASE_DURATION_MINUTES);
      await insertLease(transaction, { moderatorId, userId: entries[0].userId, expiresAt });
    }
    return entries;
  });
  return loadItems(context, leasedEntries, moderatorId);
}
