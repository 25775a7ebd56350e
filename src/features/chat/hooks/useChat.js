import { Q } from '@nozbe/watermelondb';
import { useEffect, useMemo, useState } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';
import { useSynchronizationStatus } from './useSynchronizationStatus.js';

/**
 * Returns a result for QueryContent whose `data` is the chat, or null if it has ended. A chat opened
 * from a notification may not be cached yet, so a missing one is first looked for on the server.
 */
export function useChat(matchId) {
  const { database, synchronizer } = useChatClient();
  const status = useSynchronizationStatus();
  const chats = useRecords(
    useMemo(() => database.get('chats').query(Q.where('id', matchId)), [database, matchId]),
  );
  const [wasCached, setWasCached] = useState(false);
  const [wasRequested, setWasRequested] = useState(false);
  const chat = chats?.[0];
  const isMissing = chats?.length === 0;
  if (chat && !wasCached) {
    setWasCached(true);
  }

  useEffect(() => {
    if (isMissing && !wasCached) {
      synchronizer.requestSynchronization();
      setWasRequested(true);
    }
  }, [isMissing, synchronizer, wasCached]);

  const isAbsentFromServer = wasRequested && !status.isFetching && !status.isError;
  const hasEnded = isMissing && (wasCached || isAbsentFromServer);
  return { ...status, data: hasEnded ? null : chat };
}
