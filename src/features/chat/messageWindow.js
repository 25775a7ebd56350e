import { compareMessages } from './messageDisplay.js';
import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';

// They fill the screen below an anchor. The rest of its page is above it.
const MESSAGE_COUNT_AFTER_ANCHOR = 29;

export function getPageStart(beforeSequence) {
  return Math.max(beforeSequence - MESSAGE_PAGE_SIZE, 1);
}

/**
 * Creates the range of one page of `chat`, from `firstSequence` to `lastSequence`. It also records
 * the chat's `latestSequence` and `unreadCount` at this moment.
 * @param {{type: 'unread' | 'quotation', sequence: number} | null} anchor The message to open at,
 *   or null for the latest.
 */
export function createRange(chat, anchor) {
  const latestSequence = chat.lastMessage?.sequence ?? 0;
  const lastSequence = anchor
    ? Math.min(anchor.sequence + MESSAGE_COUNT_AFTER_ANCHOR, latestSequence)
    : latestSequence;
  const firstSequence = getPageStart(lastSequence + 1);
  return { anchor, firstSequence, lastSequence, latestSequence, unreadCount: chat.unreadCount };
}

/**
 * Selects what the list shows of `records`, the cached messages of `range`: the consecutive ones
 * around the anchor, newest first. A chat's sequences have no gaps, so a gap is a page to fetch.
 * `anchor` is null until its message is cached.
 */
export function selectWindow(records, range) {
  const sequences = new Set(records.map(message => message.sequence));
  const anchor = sequences.has(range.anchor?.sequence) ? range.anchor : null;
  let newestSequence = anchor?.sequence ?? range.lastSequence;
  let oldestSequence = newestSequence + 1;
  while (sequences.has(oldestSequence - 1)) {
    oldestSequence -= 1;
  }
  while (sequences.has(newestSequence + 1)) {
    newestSequence += 1;
  }

  // Messages that arrived after the range was created are shown even past a gap, which the
  // synchronizer fills. A message would otherwise disappear between its ack and that response.
  const hasNewer = newestSequence < range.latestSequence;
  const isShown = ({ sequence }) =>
    sequence === null || sequence > newestSequence ? !hasNewer : sequence >= oldestSequence;

  return {
    anchor,
    messages: records.filter(isShown).sort(compareMessages),
    oldestSequence,
    newestSequence,
    hasOlder: oldestSequence > 1,
    hasNewer,
    isOlderMissing: oldestSequence > range.firstSequence,
    isNewerMissing: newestSequence < range.lastSequence,
  };
}

/** Returns the `beforeSequence` of the page that `selection` needs from the server, or null. */
export function findMissingPage(selection, range) {
  if (selection.isNewerMissing) {
    return range.lastSequence + 1;
  }
  if (selection.isOlderMissing) {
    return selection.oldestSequence;
  }
  const incompleteMessage = selection.messages.find(
    ({ labels, contactDetails }) => labels.length > 0 && contactDetails === null,
  );
  return incompleteMessage ? incompleteMessage.sequence + 1 : null;
}
