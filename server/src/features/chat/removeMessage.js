import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { findMessage, incrementMessageVersion, markMessageRemoved } from './queries.js';

/** Replaces the message on both members' phones with a notice. Does nothing if it was deleted. */
export async function removeMessage({ realtime }, transaction, messageId) {
  const chat = await incrementMessageVersion(transaction, messageId);
  await markMessageRemoved(transaction, messageId);
  if (chat?.status === 'active') {
    const message = await findMessage(transaction, messageId);
    transaction.runAfterCommit(() => {
      realtime.emitToUsers(chat.userIds, SOCKET_EVENTS.messageUpdated, message);
    });
  }
}
