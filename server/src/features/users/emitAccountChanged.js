import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

/** Makes every phone of `userId` reload GET /me when `transaction` commits. */
export function emitAccountChanged({ realtime }, transaction, userId) {
  transaction.runAfterCommit(() => realtime.emitToUsers([userId], SOCKET_EVENTS.accountChanged));
}
