import { Q } from '@nozbe/watermelondb';
import { useMemo, useState } from 'react';
import { useQueryResult } from '../../../database/useRecords.js';
import { useHistoryRequest } from '../api.js';
import { useChatClient } from '../ChatProvider.jsx';
import { createRange, findMissingPage, getPageStart, selectWindow } from '../messageWindow.js';
import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';

function getUnreadAnchor({ unreadCount, readSequence, lastMessage }) {
  if (unreadCount === 0) {
    return null;
  }
  // In a chat that 1.0.0 cached, readSequence is 0 until the next synchronisation.
  const lastReadSequence = readSequence || lastMessage.sequence - unreadCount;
  return { type: 'unread', sequence: lastReadSequence + 1 };
}

// A range that reaches the latest message also holds the later and the unsent ones.
function queryRange(database, matchId, { firstSequence, lastSequence, latestSequence }) {
  const isInRange =
    lastSequence < latestSequence
      ? Q.where('sequence', Q.between(firstSequence, lastSequence))
      : Q.or(Q.where('sequence', Q.gte(firstSequence)), Q.where('sequence', null));
  return database.get('messages').query(Q.where('match_id', matchId), isInRange);
}

/**
 * Returns the part of `chat` that the list shows, as selectWindow describes it, with the functions
 * that extend or move it. It starts at the first unread message, and is undefined until the cache
 * is read. Each move starts again from one page and changes `listKey`.
 */
export function useMessageWindow(chat) {
  const { database } = useChatClient();
  const [requestedRange, setRequestedRange] = useState(() => ({
    ...createRange(chat, getUnreadAnchor(chat)),
    moveCount: 0,
  }));
  const query = useMemo(
    () => queryRange(database, chat.id, requestedRange),
    [chat.id, database, requestedRange],
  );
  const result = useQueryResult(query);

  // `range` is the one that `result` answers, so a page is never taken for missing before it is read.
  const [range, setRange] = useState(requestedRange);
  if (range !== requestedRange && result?.query === query) {
    setRange(requestedRange);
  }
  const selection = useMemo(() => result && selectWindow(result.records, range), [range, result]);
  const historyRequest = useHistoryRequest(
    chat.id,
    selection ? findMissingPage(selection, range) : null,
  );
  if (!selection) {
    return undefined;
  }

  const { oldestSequence, newestSequence, isOlderMissing, isNewerMissing } = selection;
  const isSettled = range === requestedRange;

  function moveTo(anchor) {
    setRequestedRange({ ...createRange(chat, anchor), moveCount: requestedRange.moveCount + 1 });
  }

  return {
    ...selection,
    historyRequest,
    listKey: `${range.moveCount}:${selection.anchor?.sequence}`,
    initialUnreadCount: range.unreadCount,
    // A receipt covers every earlier message, so it waits for unread ones that are not loaded.
    canMarkRead: isSettled && !(isOlderMissing && oldestSequence > chat.readSequence + 1),

    showOlderPage() {
      if (isSettled && selection.hasOlder && !isOlderMissing) {
        setRequestedRange({ ...range, firstSequence: getPageStart(oldestSequence) });
      }
    },
    showNewerPage() {
      if (isSettled && selection.anchor && selection.hasNewer && !isNewerMissing) {
        const lastSequence = Math.min(newestSequence + MESSAGE_PAGE_SIZE, range.latestSequence);
        setRequestedRange({ ...range, lastSequence });
      }
    },
    moveToLatest: () => moveTo(null),
    moveToFirstUnread: () => moveTo(getUnreadAnchor(chat)),
    moveToQuotation: sequence => moveTo({ type: 'quotation', sequence }),
  };
}
