import { createStore } from 'zustand/vanilla';
import { createRetryingTask } from '../../../services/createRetryingTask.js';
import { computeMatchListChecksum } from '@wiama/common/checksums.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

// The server refuses the socket with these codes too, so its next connection resumes the task.
const ACCESS_ERROR_CODES = ['account_suspended', 'app_update_required'];

function isRetryable(error) {
  return !ACCESS_ERROR_CODES.includes(error.code);
}

/**
 * Keeps the cache equal to the server. `store` describes the synchronisation of the match list.
 * @param {Function} options.onMatchEnded Called with the member's id when a match is found ended.
 * @param {Function} options.onPhotoAccessChanged The same, when their photos are revealed or hidden.
 */
export function createSynchronizer(options) {
  const { cache, transport, onMatchEnded, onPhotoAccessChanged, taskOptions } = options;
  const store = createStore(() => ({ isPending: false, hasSucceeded: false, error: null }));
  const staleMatchIds = new Set();
  const changedMemberIds = new Set();
  const task = createRetryingTask(runSynchronization, { ...taskOptions, isRetryable });
  let isListStale = true;
  let isCheckRequested = false;
  // The matches whose `isOpened` is true on the server. A chat also stops being new without that.
  let openedMatchIds = new Set();

  async function storeMatches(matches) {
    for (const { member } of await cache.storeMatches(matches)) {
      onPhotoAccessChanged(member.userId);
    }
  }

  async function synchronizeList() {
    // A chat that is added, updated or removed during the request is newer than the response.
    changedMemberIds.clear();
    const cachedChats = await cache.listChats();
    const matches = await transport.fetchAllMatches();
    // After a sign-out, the response must not refill the wiped database.
    if (!task.isStarted()) {
      return;
    }
    await storeMatches(matches.filter(match => !changedMemberIds.has(match.member.userId)));
    openedMatchIds = new Set(matches.filter(match => match.isOpened).map(match => match.id));

    const versionsById = new Map(matches.map(match => [match.id, match.version]));
    for (const chat of cachedChats) {
      if (!versionsById.has(chat.id)) {
        await cache.endChat(chat.memberId);
        onMatchEnded(chat.memberId);
      } else if (versionsById.get(chat.id) > chat.version) {
        staleMatchIds.add(chat.id);
      }
    }
  }

  async function synchronizeChat(matchId) {
    const chat = await cache.findChat(matchId);
    let page = { hasMore: Boolean(chat), version: chat?.version };
    while (page.hasMore && task.isStarted()) {
      page = await transport.fetchMessages(matchId, { afterVersion: page.version });
      await cache.storeChangePage(matchId, page);
    }
  }

  function convertToMatchState(chat) {
    return {
      id: chat.id,
      version: chat.version,
      member: chat.member,
      sharedPriorities: chat.sharedPriorities,
      guardians: chat.guardians,
      isAvailable: !chat.isUnavailable,
      isPhotoAccessGranted: !chat.hidesOwnPhotos,
      isOpened: !chat.isNew && openedMatchIds.has(chat.id),
    };
  }

  async function compareChecksums() {
    const ack = await transport.sendEvent(SOCKET_EVENTS.checksumGet, { resource: 'matches' });
    const chats = await cache.listChats();
    if (ack.checksum !== computeMatchListChecksum(chats.map(convertToMatchState))) {
      requestSynchronization();
    }
  }

  async function runSynchronization() {
    try {
      if (isListStale) {
        isListStale = false;
        await synchronizeList();
        store.setState({ isPending: isListStale, hasSucceeded: true, error: null });
      }
      for (const matchId of staleMatchIds) {
        staleMatchIds.delete(matchId);
        await synchronizeChat(matchId);
      }
      // The check comes last, because the checksums differ while any chat is stale.
      if (isCheckRequested) {
        isCheckRequested = false;
        await compareChecksums();
      }
    } catch (error) {
      // The retry starts from the list, which shows whether a chat has ended or is still stale.
      isListStale = true;
      store.setState({ isPending: false, error });
      throw error;
    }
  }

  function requestSynchronization() {
    isListStale = true;
    store.setState({ isPending: true });
    task.requestRun();
  }

  /** Synchronises the list only if the server's checksum of it differs from the cache's. */
  function requestCheck() {
    isCheckRequested = true;
    task.requestRun();
  }

  function detectVersionGap({ matchId, version }, cachedVersion) {
    if (cachedVersion === null) {
      requestSynchronization();
    } else if (cachedVersion < version) {
      staleMatchIds.add(matchId);
      task.requestRun();
    }
  }

  return {
    store,
    task,
    requestCheck,
    requestSynchronization,
    recordOpenedMatch: matchId => openedMatchIds.add(matchId),

    /** Two updates can arrive out of order, so the list is then checked too. */
    async receiveMatchUpdate(match) {
      changedMemberIds.add(match.member.userId);
      if (await cache.findChat(match.id)) {
        await storeMatches([match]);
      }
      requestCheck();
    },

    async receiveNewMessage(message) {
      detectVersionGap(message, await cache.storeMessage(message, { isNew: true }));
    },

    async receiveChangedMessage(message) {
      detectVersionGap(message, await cache.storeMessage(message, { isNew: false }));
    },

    async receiveReadReceipt(receipt) {
      detectVersionGap(receipt, await cache.storeReadReceipt(receipt));
    },

    /** Unsent messages stay, unless the signed-in member ended the match. */
    async removeChat(memberId, { isOwnAction }) {
      changedMemberIds.add(memberId);
      await (isOwnAction ? cache.deleteChat(memberId) : cache.endChat(memberId));
    },

    async loadHistoryPage(matchId, beforeSequence) {
      const page = await transport.fetchMessages(matchId, { beforeSequence });
      await cache.storeHistoryPage(matchId, page);
    },
  };
}
