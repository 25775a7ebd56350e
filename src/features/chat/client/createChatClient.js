import { reportUnexpectedError } from '../../../services/http/RequestError.js';
import { createChatCache } from './createChatCache.js';
import { createChatTransport } from './createChatTransport.js';
import { createPendingQueue } from './createPendingQueue.js';
import { createSynchronizer } from './createSynchronizer.js';
import { createTypingTracker } from './createTypingTracker.js';
import {
  deleteFailedMessage,
  enqueueContactCard,
  enqueueMessage,
  enqueueReaction,
  enqueueReadReceipt,
  queryUnsentMessages,
  requeueMessage,
  saveDraft,
  updateChat,
} from './localChanges.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

// Scrolling reads one message after another. Those of this interval share a receipt.
const READ_RECEIPT_DELAY_MS = 300;

const DEFAULT_TIMINGS = {
  ackTimeoutMs: 10_000,
  retryDelayMs: 1000,
  // Recovers a lost event that no version gap exposes.
  synchronizationIntervalMs: 60_000,
};

/**
 * Connects the chat database of `userId` to the server. Screens read the database and call the
 * actions below, each of which resolves once it is stored. It uses neither React nor React Native.
 */
export function createChatClient(options) {
  const { userId, database, socket, httpClient, crashReporter } = options;
  const { onMatchEnded, onPhotoAccessChanged } = options;
  const { ackTimeoutMs, retryDelayMs, synchronizationIntervalMs } =
    options.timings ?? DEFAULT_TIMINGS;

  const reportError = error => reportUnexpectedError(crashReporter, error);
  const taskOptions = { retryDelayMs, reportError };
  const cache = createChatCache(database, userId);
  const transport = createChatTransport({ httpClient, socket, ackTimeoutMs });
  const synchronizer = createSynchronizer({
    cache,
    transport,
    onMatchEnded,
    onPhotoAccessChanged,
    taskOptions,
  });
  const pendingQueue = createPendingQueue({ database, transport, synchronizer, taskOptions });
  const typing = createTypingTracker(socket);
  let synchronizationTimer;
  let readReceiptTimer = null;

  const socketListeners = Object.entries({
    connect() {
      synchronizer.requestCheck();
      pendingQueue.requestRun();
    },
    disconnect: typing.clearIndicators,
    [SOCKET_EVENTS.typingStart]: typing.receiveTypingStart,
    [SOCKET_EVENTS.typingStop]: typing.receiveTypingStop,
    [SOCKET_EVENTS.matchNew]: ({ match }) => cache.storeMatches([match]).catch(reportError),
    [SOCKET_EVENTS.matchUpdated]: ({ match }) =>
      synchronizer.receiveMatchUpdate(match).catch(reportError),
    [SOCKET_EVENTS.messageNew](message) {
      if (message.senderId !== userId) {
        typing.receiveTypingStop(message);
      }
      synchronizer.receiveNewMessage(message).catch(reportError);
    },
    [SOCKET_EVENTS.messageUpdated]: message =>
      synchronizer.receiveChangedMessage(message).catch(reportError),
    [SOCKET_EVENTS.reactionSet]: ({ message }) =>
      synchronizer.receiveChangedMessage(message).catch(reportError),
    [SOCKET_EVENTS.messageRead]: receipt =>
      synchronizer.receiveReadReceipt(receipt).catch(reportError),
  });

  function startClient() {
    socketListeners.forEach(([eventName, listener]) => socket.on(eventName, listener));
    synchronizer.task.startTask();
    pendingQueue.startTask();
    synchronizationTimer = setInterval(() => {
      if (socket.connected) {
        synchronizer.requestCheck();
      }
    }, synchronizationIntervalMs);
  }

  function stopClient() {
    socketListeners.forEach(([eventName, listener]) => socket.off(eventName, listener));
    synchronizer.task.stopTask();
    pendingQueue.stopTask();
    clearInterval(synchronizationTimer);
    clearTimeout(readReceiptTimer);
    readReceiptTimer = null;
    typing.clearIndicators();
  }

  async function flushAfterWrite(localWrite) {
    await localWrite;
    pendingQueue.requestRun();
  }

  async function markChatRead(matchId, readSequence) {
    await enqueueReadReceipt(database, matchId, readSequence);
    readReceiptTimer ??= setTimeout(() => {
      readReceiptTimer = null;
      pendingQueue.requestRun();
    }, READ_RECEIPT_DELAY_MS);
  }

  function markChatOpened(matchId) {
    synchronizer.recordOpenedMatch(matchId);
    return updateChat(database, matchId, { isNew: false });
  }

  return {
    database,
    synchronizer,
    typing,
    startClient,
    stopClient,

    sendMessage: (matchId, body) => flushAfterWrite(enqueueMessage(database, matchId, body)),
    sendContactCard: (matchId, guardian) =>
      flushAfterWrite(enqueueContactCard(database, matchId, guardian)),
    retryMessage: recordId => flushAfterWrite(requeueMessage(database, recordId)),
    setReaction: (recordId, emoji) => flushAfterWrite(enqueueReaction(database, recordId, emoji)),
    markChatRead,
    markChatOpened,
    deleteChat: cache.deleteChat,
    deleteFailedMessage: recordId => deleteFailedMessage(database, recordId),
    saveDraft: (matchId, draft) => saveDraft(database, matchId, draft),
    saveDraftReply: (matchId, draftReplyId) => updateChat(database, matchId, { draftReplyId }),

    /** Resolves to the number of unsent messages that it deleted. */
    async wipeDatabase() {
      stopClient();
      // A reset aborts the writers queued after it, so those of the unmounting screens run first.
      const unsentCount = await database.read(() => queryUnsentMessages(database).fetchCount());
      await database.write(() => database.unsafeResetDatabase());
      return unsentCount;
    },
  };
}
