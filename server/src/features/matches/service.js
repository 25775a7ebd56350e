import { computeMatchListChecksum } from '@wiama/common/checksums.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage } from '../../http/pagination.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { findLastMessages } from '../chat/queries.js';
import { createNotification } from '../notifications/service.js';
import { formatPhoto } from '../photos/formatPhoto.js';
import {
  findMatchRow,
  findMatchRows,
  findMatchSide,
  findMatchStateRows,
  findOpenMatchSides,
  insertMatch,
  markMatchEnded,
} from './queries.js';
import { dropUnmatchMessages, insertUnmatchMessage } from './unmatchMessageQueries.js';

function formatMatchState(row) {
  return {
    id: row.id,
    member: {
      userId: row.otherUserId,
      firstName: row.firstName,
      gender: row.gender,
      photo: row.photoId && formatPhoto({ id: row.photoId, isClear: row.isClear }),
    },
    isAvailable: row.isAvailable,
    isPhotoAccessGranted: row.isPhotoAccessGranted,
    guardians: row.guardians,
    isOpened: row.isOpened,
    sharedPriorities: row.sharedPriorities,
    version: row.version,
  };
}

function formatMatch(row, lastMessages) {
  return {
    ...formatMatchState(row),
    createdAt: row.createdAt,
    unreadCount: row.unreadCount,
    readSequence: row.readSequence,
    lastMessage: lastMessages.find(message => message.matchId === row.id) ?? null,
  };
}

// The event is the same for an unmatch, a block and a report, so it does not reveal which it was.
function emitMatchEnded({ realtime }, transaction, recipientId, { matchId, userId }) {
  transaction.runAfterCommit(() => {
    realtime.emitToUsers([recipientId], SOCKET_EVENTS.matchEnded, { matchId, userId });
  });
}

/** Pages by creation time, which never changes, so that no match is missed between two pages. */
export async function listMatches({ database }, userId, { sortKey, limit }) {
  const { rows, nextCursor } = createPage(
    await findMatchRows(database, { userId, sortKey, limit: limit + 1 }),
    limit,
    ({ createdAt, id }) => ({ time: createdAt, id }),
  );
  const lastMessages = await findLastMessages(database, rows);
  return { matches: rows.map(row => formatMatch(row, lastMessages)), nextCursor };
}

export async function getMatchListChecksum({ database }, userId) {
  const rows = await findMatchStateRows(database, userId);
  return computeMatchListChecksum(rows.map(formatMatchState));
}

/** Returns the readable match with `otherUserId` as `userId` sees it, or null. */
export async function findMatch(client, { userId, otherUserId }) {
  const row = await findMatchRow(client, { userId, otherUserId });
  return row && formatMatch(row, await findLastMessages(client, [row]));
}

/** Returns the active match with `otherUserId` as `userId` sees it, or null. */
export async function findActiveMatch(client, { userId, otherUserId }) {
  const match = await findMatch(client, { userId, otherUserId });
  return match?.isAvailable ? match : null;
}

/** Sends the changed match to the phones of `userId`, and returns it as that member sees it. */
export async function emitMatchUpdated({ realtime }, transaction, { userId, otherUserId }) {
  const match = await findMatch(transaction, { userId, otherUserId });
  // The deletion of an account ends its matches without locking their other members.
  if (match) {
    transaction.runAfterCommit(() => {
      realtime.emitToUsers([userId], SOCKET_EVENTS.matchUpdated, { match });
    });
  }
  return match;
}

/** Sends the new match to the phones of `userId`, and returns it as that member sees it. */
async function notifyNewMatch(context, transaction, { userId, otherUserId }) {
  const match = await findActiveMatch(transaction, { userId, otherUserId });
  transaction.runAfterCommit(() => {
    context.realtime.emitToUsers([userId], SOCKET_EVENTS.matchNew, { match });
  });
  await createNotification(context, transaction, userId, {
    type: 'match',
    matchId: match.id,
    userId: otherUserId,
  });
  return match;
}

/** Matches two locked members. Returns the match as `userId` sees it. */
export async function createMatch(context, transaction, { userId, otherUserId }) {
  const createdAt = context.clock.now();
  const match = await insertMatch(transaction, { userId, otherUserId, createdAt });
  // The hooks run first, so that the events include what they add to the match.
  await runFeatureHooks(context, transaction, 'onMatchCreated', {
    matchId: match.id,
    userIds: [userId, otherUserId],
  });
  await notifyNewMatch(context, transaction, { userId: otherUserId, otherUserId: userId });
  return notifyNewMatch(context, transaction, { userId, otherUserId });
}

/**
 * Ends the active match of two locked members, and returns whether there was one. `status` is
 * 'unmatched', or 'blocked', which also drops the message of an earlier unmatch.
 */
export async function endMatch(context, transaction, { userId, otherUserId, status }) {
  const endedAt = context.clock.now();
  const match = await markMatchEnded(transaction, { userId, otherUserId, status, endedAt });
  if (match) {
    emitMatchEnded(context, transaction, userId, { matchId: match.id, userId: otherUserId });
    emitMatchEnded(context, transaction, otherUserId, { matchId: match.id, userId });
    await runFeatureHooks(context, transaction, 'onMatchEnded', {
      matchId: match.id,
      userIds: [userId, otherUserId],
    });
  } else if (status === 'blocked') {
    await dropUnmatchMessages(transaction, { userId, otherUserId });
  }
  return match !== null;
}

/** Ends every match of a locked member whose account is being deleted. */
export async function endAllMatches(context, transaction, userId) {
  for (const { otherUserId } of await findOpenMatchSides(transaction, userId)) {
    await endMatch(context, transaction, { userId, otherUserId, status: 'unmatched' });
  }
}

/**
 * Succeeds again for a match that has already ended, so that a lost response can be retried. Only
 * the request that ends the match stores its `unmatchMessageId`.
 */
export async function unmatchMember(context, userId, { matchId, unmatchMessageId }) {
  const side = await findMatchSide(context.database, { matchId, userId });
  if (!side) {
    throw new ApiError('not_found', `The member has no match ${matchId}`);
  }
  const pair = { userId, otherUserId: side.otherUserId };
  await runWithUserLocks(context.database, Object.values(pair), async transaction => {
    const wasActive = await endMatch(context, transaction, { ...pair, status: 'unmatched' });
    if (wasActive && unmatchMessageId) {
      await insertUnmatchMessage(transaction, {
        matchId,
        senderId: userId,
        recipientId: side.otherUserId,
        unmatchMessageId,
        createdAt: context.clock.now(),
      });
    }
  });
}
