import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { ApiError } from '../../http/ApiError.js';
import { endMatch } from '../matches/service.js';
import { wasProfileEverApproved } from './memberQueries.js';

/**
 * Throws `not_found` unless `userId` may have seen `otherUserId`. Current visibility is not
 * required, so that pausing, unmatching or blocking first is no way to avoid a block or a report.
 */
export async function requireKnownMember(client, { userId, otherUserId }) {
  if (userId === otherUserId || !(await wasProfileEverApproved(client, otherUserId))) {
    throw new ApiError('not_found', `No other member has the id ${otherUserId}`);
  }
}

/** Ends any match of the two locked members, and removes `otherUserId` from `userId`'s phones. */
export async function hideMember(context, transaction, { userId, otherUserId }) {
  await endMatch(context, transaction, { userId, otherUserId, status: 'blocked' });
  transaction.runAfterCommit(() => {
    context.realtime.emitToUsers([userId], SOCKET_EVENTS.memberHidden, { userId: otherUserId });
  });
}
