import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import {
  findMessage,
  findReplyIds,
  incrementMessageVersion,
  markMessageRemoved,
} from './queries.js';

/**
 * Replaces the message and its quotations on both members' phones with a notice. Does nothing if it
 * was deleted.
 */
export async function removeMessage(context, transaction, messageId) {
  // This takes the match's lock, so no reply is added after the query below.
  const chat = await incrementMessageVersion(transaction, messageId);
  await markMessageRemoved(transaction, messageId);
  const replyIds = await findReplyIds(transaction, messageId);
  for (const replyId of replyIds) {
    await incrementMessageVersion(transaction, replyId);
  }
  if (chat?.status !== 'active') {
    return;
  }
  for (const changedId of [messageId, ...replyIds]) {
    const message = await findMessage(transaction, changedId);
    transaction.runAfterCommit(() => {
      context.realtime.emitToUsers(chat.userIds, SOCKET_EVENTS.messageUpdated, message);
    });
    if (chat.hasGuardian) {
      const change = { messageId: changedId, isNew: false };
      await runFeatureHooks(context, transaction, 'onSharedMessageChanged', change);
    }
  }
}
