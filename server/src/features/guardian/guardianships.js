import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import {
  deleteGuardianship,
  deleteRequestNotifications,
  lockGuardianship,
  lockOwnGuardianships,
  markGuardianshipConfirmed,
} from './guardianshipQueries.js';
import { disableNewMatchSharing } from './queries.js';
import { endAllShares } from './shares.js';

async function emitGuardianshipChanged(context, transaction, { memberId, guardianId }) {
  await deleteRequestNotifications(transaction, memberId);
  emitAccountChanged(context, transaction, memberId);
  emitAccountChanged(context, transaction, guardianId);
}

/** With `guardianshipId`, it confirms only the request that the member was shown. */
export function confirmGuardianship(context, memberId, { guardianshipId }) {
  return runWithUserLocks(context.database, [memberId], async transaction => {
    const guardianship = await lockGuardianship(transaction, memberId);
    if (!guardianship || (guardianshipId && guardianshipId !== guardianship.id)) {
      throw new ApiError('not_found', 'The member has no such guardianship to confirm');
    }
    await markGuardianshipConfirmed(transaction, guardianship.id, context.clock.now());
    await emitGuardianshipChanged(context, transaction, guardianship);
  });
}

/** Removes the guardian of the locked `guardianship` from every chat, and deletes it. */
export async function endGuardianship(context, transaction, guardianship) {
  await endAllShares(context, transaction, guardianship.memberId);
  await deleteGuardianship(transaction, guardianship.id);
  // The member chose it for this person, so the next guardian must not inherit it.
  await disableNewMatchSharing(transaction, guardianship.memberId);
  await emitGuardianshipChanged(context, transaction, guardianship);
}

/** Ends every guardianship of `selection.guardianId`, or only `selection.guardianshipId`. */
export async function leaveGuardianships(context, transaction, selection) {
  for (const guardianship of await lockOwnGuardianships(transaction, selection)) {
    await endGuardianship(context, transaction, guardianship);
  }
}
