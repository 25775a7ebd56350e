import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage } from '../../http/pagination.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { findSubjectUserIds } from '../users/queries.js';
import { insertAuditEntry } from './queries.js';
import {
  findSuspensions,
  isEligibleModerator,
  markSubjectReinstated,
  markSubjectSuspended,
} from './suspensionQueries.js';

const PAGE_SIZE = 50;

/** Suspends every account of `userId`'s sign-in subject. The caller has locked them. */
export async function suspendSubject(context, transaction, { userId, reason, note }) {
  const now = context.clock.now();
  const accounts = await markSubjectSuspended(transaction, { userId, reason, note, now });
  for (const account of accounts) {
    await runFeatureHooks(context, transaction, 'onUserSuspended', account.id);
  }
}

export async function reinstateSubject(context, { moderatorId, userId }) {
  const { clock, database } = context;
  const subjectUserIds = await findSubjectUserIds(database, userId);
  await runWithUserLocks(database, subjectUserIds, async transaction => {
    const isEligible = await isEligibleModerator(transaction, { moderatorId, userId });
    const accounts = isEligible ? await markSubjectReinstated(transaction, userId) : [];
    if (accounts.length === 0) {
      throw new ApiError('not_found', `No suspended member has the id ${userId}`);
    }
    for (const account of accounts) {
      await runFeatureHooks(context, transaction, 'onUserReinstated', account.id);
      await runFeatureHooks(context, transaction, 'onVisibilityChanged', account.id);
    }
    const createdAt = clock.now();
    await insertAuditEntry(transaction, { moderatorId, userId, decision: 'reinstate', createdAt });
  });
}

export async function listSuspensions({ database }, moderatorId, sortKey) {
  const { rows, nextCursor } = createPage(
    await findSuspensions(database, { moderatorId, sortKey, limit: PAGE_SIZE + 1 }),
    PAGE_SIZE,
    suspension => ({ time: suspension.suspendedAt, id: suspension.userId }),
  );
  return { suspensions: rows, nextCursor };
}
