import { randomUUID } from 'node:crypto';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { insertGuardianMessage } from '../chat/guardianMessages.js';
import { lockChat } from '../chat/queries.js';
import { broadcastMessage } from '../chat/service.js';
import { emitMatchUpdated, findMatch } from '../matches/service.js';
import { lockConfirmedGuardians } from './guardianshipQueries.js';
import { emitAccessEnded, notifyGuardians } from './shareEvents.js';
import {
  findOpenShares,
  hasOpenShare,
  insertShare,
  lockActiveMatches,
  lockSharedMatches,
  markShareEnded,
} from './shareQueries.js';

function requireChat(row, matchId) {
  if (!row) {
    throw new ApiError('not_found', `The member has no active match ${matchId}`);
  }
  return row;
}

function insertNotice({ clock }, transaction, type, { matchId, memberId, relationship }) {
  return insertGuardianMessage(transaction, {
    type,
    matchId,
    senderId: memberId,
    clientId: randomUUID(),
    guardian: { relationship },
    createdAt: clock.now(),
  });
}

/** Sends the match's changed `guardians`, then `notice`, to both members. */
async function emitNotice(context, transaction, notice) {
  const [senderId, recipientId] = [notice.senderId, notice.recipient.id];
  await emitMatchUpdated(context, transaction, { userId: senderId, otherUserId: recipientId });
  await emitMatchUpdated(context, transaction, { userId: recipientId, otherUserId: senderId });
  transaction.runAfterCommit(() => broadcastMessage(context, notice, { isNew: true }));
}

/** Resolves to the notice. `guardian` is a row of confirmed_guardians. */
async function openShare(context, transaction, matchId, guardian) {
  const notice = requireChat(
    await insertNotice(context, transaction, 'guardian_added', { ...guardian, matchId }),
    matchId,
  );
  await insertShare(transaction, guardian.guardianId, notice);
  await notifyGuardians(context, transaction, { messageId: notice.id, isNew: true });
  return notice;
}

async function endShare(context, transaction, { matchId, memberId }) {
  const endedAt = context.clock.now();
  const share = await markShareEnded(transaction, { matchId, memberId, endedAt });
  if (!share) {
    return;
  }
  await emitAccessEnded(context, transaction, share);
  const notice =
    share.isReadableByOtherMember &&
    (await insertNotice(context, transaction, 'guardian_removed', share));
  if (notice) {
    await emitNotice(context, transaction, notice);
    await notifyGuardians(context, transaction, { messageId: notice.id, isNew: false });
  }
}

/** Adds the member's guardian to one chat, unless he reads it already. Resolves to the match. */
export function addGuardianToChat(context, userId, matchId) {
  return runWithUserLocks(context.database, [userId], async transaction => {
    const [guardian] = await lockConfirmedGuardians(transaction, [userId]);
    const { otherUserId } = requireChat(await lockChat(transaction, { matchId, userId }), matchId);
    if (!guardian) {
      throw new ApiError('guardian_required', `User ${userId} has no confirmed guardian`);
    }
    if (guardian.guardianId === otherUserId) {
      throw new ApiError('guardian_in_match', `The guardian is the other member of ${matchId}`);
    }
    if (!(await hasOpenShare(transaction, { matchId, memberId: userId }))) {
      const notice = await openShare(context, transaction, matchId, guardian);
      await emitNotice(context, transaction, notice);
    }
    return findMatch(transaction, { userId, otherUserId });
  });
}

/** Removes the member's guardian from one chat, if he reads it. Resolves to the match. */
export function removeGuardianFromChat(context, userId, matchId) {
  return context.database.runTransaction(async transaction => {
    const { otherUserId } = requireChat(await lockChat(transaction, { matchId, userId }), matchId);
    await endShare(context, transaction, { matchId, memberId: userId });
    return findMatch(transaction, { userId, otherUserId });
  });
}

/** Removes the member's guardian from every chat. */
export async function endAllShares(context, transaction, memberId) {
  for (const { id: matchId } of await lockSharedMatches(transaction, memberId)) {
    await endShare(context, transaction, { matchId, memberId });
  }
}

/** Removes the guardians of both members from every chat of `userId`. */
export async function removeAllChatGuardians(context, transaction, userId) {
  // A chat without a guardian is locked too, since its other member may be adding one.
  const matchIds = (await lockActiveMatches(transaction, userId)).map(match => match.id);
  for (const share of await findOpenShares(transaction, matchIds)) {
    await endShare(context, transaction, share);
  }
}

/** The members get no event from it, since match:new carries the notice and the guardians. */
export async function addGuardiansToNewMatch(context, transaction, { matchId, userIds }) {
  for (const guardian of await lockConfirmedGuardians(transaction, userIds)) {
    if (guardian.isAddedToNewMatches && !userIds.includes(guardian.guardianId)) {
      await openShare(context, transaction, matchId, guardian);
    }
  }
}
