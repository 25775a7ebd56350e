import { randomUUID } from 'node:crypto';
import { getNotificationText } from '@wiama/common/notificationTexts.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import {
  assignPushToken,
  findRecipient,
  findUnseenNotifications,
  insertNotification,
} from './queries.js';

const MAX_NOTIFICATIONS_PER_CONNECTION = 100;

function buildNotification({ type, matchId = null, userId = null, reason = null }) {
  return { id: randomUUID(), type, matchId, userId, reason };
}

// A silent match notification opens the Match screen, but is neither displayed nor pushed.
function isSilent(notification, recipient) {
  return notification.type === 'match' && !recipient.notifiesMatches;
}

function formatNotification(notification, recipient) {
  return { ...notification, isSilent: isSilent(notification, recipient) };
}

// The other member's id stays out of the payload, which passes through a third party.
function formatPushPayload({ id, type, matchId, reason }, locale) {
  return { id, type, matchId, reason, ...getNotificationText({ type, reason }, locale) };
}

// Pushes are not awaited, so a slow transport never delays a swipe or a message.
function sendNotification({ logger, pushSender, realtime }, recipient, notification) {
  const eventPayload = formatNotification(notification, recipient);
  realtime.emitToUsers([recipient.id], SOCKET_EVENTS.notificationNew, eventPayload);
  if (!pushSender || eventPayload.isSilent) {
    return;
  }
  for (const token of recipient.pushTokens) {
    pushSender
      .sendPush(token, formatPushPayload(notification, recipient.locale))
      .catch(error => logger.warn({ err: error }, 'Push delivery failed'));
  }
}

/**
 * Stores a notification until the app marks it seen, and sends it when `transaction` commits.
 * @param {object} content `{type: 'match', matchId, userId}`, where `userId` is the other member;
 *   `{type}` for 'selfie_verified' and 'profile_approved'; or `{type, reason}` for
 *   'photo_rejected', 'profile_rejected', 'selfie_rejected' and 'message_removed'.
 */
export async function createNotification(context, transaction, recipientId, content) {
  const now = context.clock.now();
  const notification = buildNotification(content);
  await insertNotification(transaction, recipientId, notification, now);
  const recipient = await findRecipient(transaction, recipientId, now);
  transaction.runAfterCommit(() => sendNotification(context, recipient, notification));
}

/** Sends the notification of a committed message, without storing it. */
export function notifyNewMessage(context, { recipient, matchId }) {
  if (recipient.notifiesMessages) {
    sendNotification(context, recipient, buildNotification({ type: 'message', matchId }));
  }
}

export async function deliverUnseenNotifications({ clock, database }, socket) {
  const { userId } = socket.data;
  const notifications = await findUnseenNotifications(
    database,
    userId,
    MAX_NOTIFICATIONS_PER_CONNECTION,
  );
  if (notifications.length === 0) {
    return;
  }
  const recipient = await findRecipient(database, userId, clock.now());
  for (const notification of notifications) {
    socket.emit(SOCKET_EVENTS.notificationNew, formatNotification(notification, recipient));
  }
}

/** A token identifies a phone, so it belongs to the latest session that registers it. */
export function registerPushToken({ database }, sessionId, token) {
  return database.runTransaction(transaction => assignPushToken(transaction, sessionId, token));
}
