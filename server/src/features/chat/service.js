import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { notifyNewMessage } from '../notifications/service.js';
import { createSystemReport } from '../reports/createSystemReport.js';
import { screenText } from '../screening/screenText.js';
import {
  deleteReaction,
  findChangedMessages,
  findChat,
  findMessage,
  findMessagesBefore,
  findSentMessage,
  hasSentMessage,
  incrementMessageVersion,
  insertMessage,
  lockChat,
  updateReadMessages,
  upsertReaction,
} from './queries.js';

const UNIQUE_VIOLATION_CODE = '23505';

// One wording for every cause, so that an error does not reveal whether an id exists.
function requireRow(row, parameterName) {
  if (!row) {
    throw new ApiError(
      'not_found',
      `${parameterName} belongs to none of the member's active chats`,
    );
  }
  return row;
}

async function requireChatMessage(client, { matchId, messageId }, parameterName) {
  const message = await findMessage(client, messageId);
  return requireRow(message?.matchId === matchId ? message : null, parameterName);
}

/** Inserts a reply or a flagged message, each of which needs more than one statement. */
function insertMessageInTransaction(context, values) {
  const { matchId, senderId, replyToId } = values;
  return runWithUserLocks(context.database, [senderId], async transaction => {
    if (replyToId) {
      // With the lock taken first, the insert's snapshot includes a concurrent removal.
      if (!(await lockChat(transaction, { matchId, userId: senderId }))) {
        return null;
      }
      await requireChatMessage(transaction, { matchId, messageId: replyToId }, 'replyToId');
    }
    const message = await insertMessage(transaction, values);
    if (message?.flagged) {
      await createSystemReport(context, transaction, message);
    }
    return message;
  });
}

async function storeMessage(context, values) {
  try {
    return values.replyToId || values.labels.length > 0
      ? await insertMessageInTransaction(context, values)
      : await insertMessage(context.database, values);
  } catch (error) {
    // A concurrent send of the same clientId committed first.
    if (error.code === UNIQUE_VIOLATION_CODE) {
      return null;
    }
    throw error;
  }
}

async function requireSentMessage(database, messageKey) {
  const message = await findSentMessage(database, messageKey);
  // Without `fields`, a phone that missed the first ack would show the message as not sent.
  if (!message && (await hasSentMessage(database, messageKey))) {
    throw new ApiError('not_found', 'matchId is no longer active, and clientId was sent before', {
      clientId: 'already_sent',
    });
  }
  return requireRow(message, 'matchId');
}

/** Stores and broadcasts a message. A repeated `clientId` broadcasts the stored message again. */
export async function sendMessage(context, userId, { matchId, body, clientId, replyToId }) {
  const { clock, database, realtime } = context;
  const messageKey = { matchId, senderId: userId, clientId };
  const newMessage = await storeMessage(context, {
    ...messageKey,
    type: 'text',
    body,
    replyToId,
    labels: screenText(body),
    createdAt: clock.now(),
  });
  const { recipient, ...message } = newMessage ?? (await requireSentMessage(database, messageKey));

  realtime.emitToUsers([userId, recipient.id], SOCKET_EVENTS.messageNew, message);
  if (newMessage) {
    notifyNewMessage(context, newMessage);
  }
  return message;
}

/** Marks what `userId` received through the message `upToId` as read, and returns the receipt. */
export function markMessagesRead({ clock, database, realtime }, userId, { matchId, upToId }) {
  return database.runTransaction(async transaction => {
    const chat = requireRow(await lockChat(transaction, { matchId, userId }), 'matchId');
    const { sequence } = await requireChatMessage(
      transaction,
      { matchId, messageId: upToId },
      'upToId',
    );
    const readRange = {
      matchId,
      upToSequence: sequence,
      previousVersion: chat.version,
      readAt: clock.now(),
    };
    await updateReadMessages(transaction, { ...readRange, senderId: chat.otherUserId });

    const { version, unreadCount } = requireRow(
      await findChat(transaction, { matchId, userId }),
      'matchId',
    );
    const receipt = { ...readRange, upToId, readerId: userId, version, unreadCount };
    if (version > chat.version) {
      transaction.runAfterCommit(() => {
        realtime.emitToUsers([userId, chat.otherUserId], SOCKET_EVENTS.messageRead, receipt);
      });
    }
    return receipt;
  });
}

/** Replaces the reaction of `userId` to the message, or removes it if `emoji` is null. */
export function setReaction({ database, realtime }, userId, { messageId, emoji }) {
  return database.runTransaction(async transaction => {
    const { matchId } = requireRow(await findMessage(transaction, messageId), 'messageId');
    const chat = await lockChat(transaction, { matchId, userId });
    const { otherUserId } = requireRow(chat?.isAvailable ? chat : null, 'messageId');
    if (emoji === null) {
      await deleteReaction(transaction, { messageId, userId });
    } else {
      await upsertReaction(transaction, { messageId, userId, emoji });
    }
    await incrementMessageVersion(transaction, messageId);

    const message = await findMessage(transaction, messageId);
    const reaction = { matchId, messageId, userId, emoji, message };
    transaction.runAfterCommit(() => {
      realtime.emitToUsers([userId, otherUserId], SOCKET_EVENTS.reactionSet, reaction);
    });
    return reaction;
  });
}

/** Forwards `eventName`, typing:start or typing:stop, to the other member. */
export async function relayTyping({ database, realtime }, userId, { matchId, eventName }) {
  const { otherUserId } = requireRow(await findChat(database, { matchId, userId }), 'matchId');
  realtime.emitToUsers([otherUserId], eventName, { matchId, userId });
}

function createMessagePage({ version, unreadCount }, rows) {
  return {
    messages: rows.slice(0, MESSAGE_PAGE_SIZE),
    hasMore: rows.length > MESSAGE_PAGE_SIZE,
    version,
    unreadCount,
  };
}

/** Returns the page before `beforeSequence` in sequence order, or the last page without it. */
export async function listMessages({ database }, userId, { matchId, beforeSequence }) {
  const chat = requireRow(await findChat(database, { matchId, userId }), 'matchId');
  const limit = MESSAGE_PAGE_SIZE + 1;
  const rows = await findMessagesBefore(database, { matchId, beforeSequence, limit });
  const page = createMessagePage(chat, rows);
  return { ...page, messages: page.messages.reverse() };
}

/** Returns the messages that changed after `afterVersion`, in version order. */
export async function listChangedMessages({ database }, userId, { matchId, afterVersion }) {
  // The chat is read first, so that the messages include every change up to its version.
  const chat = requireRow(await findChat(database, { matchId, userId }), 'matchId');
  const limit = MESSAGE_PAGE_SIZE + 1;
  const rows = await findChangedMessages(database, { matchId, afterVersion, limit });
  const page = createMessagePage(chat, rows);
  return page.hasMore ? { ...page, version: page.messages.at(-1).version } : page;
}
