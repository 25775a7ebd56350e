import { randomUUID } from 'node:crypto';
import { getNotificationText } from '@wiama/common/notificationTexts.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import {
  assignPushToken,
  findRecipient,
  findUnseenNotifications,
  insertLikeNotification,
  insertNotification,
} from './queries.js';

const MAX_NOTIFICATION_COUNT = 100;

function buildNotification(content) {
  const { id = randomUUID(), type, matchId = null, userId = null, reason = null } = content;
  return { id, type, matchId, userId, reason };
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

async function sendAfterCommit(context, transaction, recipientId, notification) {
  const recipient = await findRecipient(transaction, recipientId, context.clock.now());
  transaction.runAfterCommit(() => sendNotification(context, recipient, notification));
}

/**
 * Stores a notification until the app marks it seen, and sends it when `transaction` commits.
 * @param {object} content `{type: 'match', matchId, userId}`, where `userId` is the other member;
 *   `{type}` for 'selfie_verified' and 'profile_approved'; or `{type, reason}` for
 *   'photo_rejected', 'profile_rejected', 'selfie_rejected' and 'message_removed'.
 */
export async function createNotification(context, transaction, recipientId, content) {
  const notification = buildNotification(content);
  await insertNotification(transaction, recipientId, notification, context.clock.now());
  await sendAfterCommit(context, transaction, recipientId, notification);
}

export async function notifyNewLike(context, transaction, recipientId) {
  const notification = buildNotification({ type: 'like' });
  const now = context.clock.now();
  if (await insertLikeNotification(transaction, recipientId, notification.id, now)) {
    await sendAfterCommit(context, transaction, recipientId, notification);
  }
}

/** Sends the notification of a committed message, which findUnseenNotifications also returns. */
export function notifyNewMessage(context, { id, matchId, recipient }) {
  if (recipient.notifiesMessages) {
    sendNotification(context, recipient, buildNotification({ id, type: 'message', matchId }));
  }
}

/** Resolves to the newest unseen notifications of `userId`, oldest first. */
export async function listUnseenNotifications({ clock, database }, userId) {
  const notifications = await findUnseenNotifications(database, userId, MAX_NOTIFICATION_COUNT);
  if (notifications.length === 0) {
    return [];
  }
  const recipient = await findRecipient(database, userId, clock.now());
  return notifications.reverse().map(notification => formatNotification(notification, recipient));
}

export async function deliverUnseenNotifications(context, socket) {
  for (const notification of await listUnseenNotifications(context, socket.data.userId)) {
    socket.emit(SOCKET_EVENTS.notificationNew, notification);
  }
}

/** A token identifies a phone, so it belongs to the latest session that registers it. */
export function registerPushToken({ database }, sessionId, token) {
  return database.runTransaction(transaction => assignPushToken(transaction, sessionId, token));
}
