import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { notifyNewMessage } from '../notifications/service.js';
import { createSystemReport } from '../reports/createSystemReport.js';
import { screenText } from '../screening/screenText.js';
import { insertContactCard } from './guardianMessages.js';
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

/** Inserts a reply, a flagged message or a contact card, each of which needs several statements. */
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
    if (values.type === 'guardian_contact') {
      return insertContactCard(context, transaction, values);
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
    return values.replyToId || values.labels.length > 0 || values.type !== 'text'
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

/** Sends a result of insertMessage or findSentMessage to both members, and returns what they get. */
export function broadcastMessage(context, { recipient, hasGuardian, ...message }, { isNew }) {
  context.realtime.emitToUsers([message.senderId, recipient.id], SOCKET_EVENTS.messageNew, message);
  if (isNew) {
    notifyNewMessage(context, { ...message, recipient });
  }
  return message;
}

function runSharedMessageHooks(context, { id: messageId, matchId, senderId }) {
  return context.database.runTransaction(async transaction => {
    await lockChat(transaction, { matchId, userId: senderId });
    await runFeatureHooks(context, transaction, 'onSharedMessageChanged', {
      messageId,
      isNew: true,
    });
  });
}

/**
 * Stores and broadcasts a message. A repeated `clientId` broadcasts the stored message again.
 * @param {object} input The fields of newMessageSchema.
 */
export async function sendMessage(context, userId, { type = 'text', ...input }) {
  const values = { ...input, type, senderId: userId };
  const newMessage = await storeMessage(context, {
    ...values,
    labels: type === 'text' ? screenText(input.body) : [],
    createdAt: context.clock.now(),
  });
  const storedMessage = newMessage ?? (await requireSentMessage(context.database, values));

  const message = broadcastMessage(context, storedMessage, { isNew: newMessage !== null });
  if (newMessage?.hasGuardian) {
    await runSharedMessageHooks(context, message);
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
export function setReaction(context, userId, { messageId, emoji }) {
  const { database, realtime } = context;
  return database.runTransaction(async transaction => {
    const { matchId } = requireRow(await findMessage(transaction, messageId), 'messageId');
    const chat = await lockChat(transaction, { matchId, userId });
    const { otherUserId } = requireRow(chat?.isAvailable ? chat : null, 'messageId');
    if (emoji === null) {
      await deleteReaction(transaction, { messageId, userId });
    } else {
      await upsertReaction(transaction, { messageId, userId, emoji });
    }
    const { hasGuardian } = await incrementMessageVersion(transaction, messageId);
    if (hasGuardian) {
      const change = { messageId, isNew: false };
      await runFeatureHooks(context, transaction, 'onSharedMessageChanged', change);
    }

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
