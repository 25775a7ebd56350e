import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { createNotification } from '../notifications/service.js';
import { deleteChatNotification, findMessageReaders, findOpenShares } from './shareQueries.js';

/**
 * A guardian's only chat event. It holds no text and no cause, so all that he reads passes through
 * the access rule of his routes.
 */
export function emitSharedChatChanged({ realtime }, transaction, { matchId, guardianId }) {
  transaction.runAfterCommit(() => {
    realtime.emitToUsers([guardianId], SOCKET_EVENTS.guardianChanged, { matchId });
  });
}

export async function emitAccessEnded(context, transaction, share) {
  await deleteChatNotification(transaction, share);
  emitSharedChatChanged(context, transaction, share);
}

export async function emitSharedMatchEnded(context, transaction, { matchId }) {
  for (const share of await findOpenShares(transaction, [matchId])) {
    await emitAccessEnded(context, transaction, share);
  }
}

/**
 * Emits to the guardians who can read `messageId`, whose match is locked. If it `isNew`, its
 * notification replaces the one that they had for the chat.
 */
export async function notifyGuardians(context, transaction, { messageId, isNew }) {
  for (const reader of await findMessageReaders(transaction, messageId)) {
    emitSharedChatChanged(context, transaction, reader);
    if (isNew && reader.notifiesMessages) {
      await deleteChatNotification(transaction, reader);
      await createNotification(context, transaction, reader.guardianId, {
        type: 'guardian_message',
        matchId: reader.matchId,
      });
    }
  }
}
