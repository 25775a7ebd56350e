import { useStore } from 'zustand';
import { useChatClient } from '../ChatProvider.jsx';

/** Returns the status of the match list's synchronisation, in the terms that QueryContent reads. */
export function useSynchronizationStatus() {
  const { synchronizer } = useChatClient();
  const { isPending, hasSucceeded, error } = useStore(synchronizer.store);
  return {
    hasSucceeded,
    isFetching: isPending,
    isError: error !== null,
    error,
    refetch: synchronizer.requestSynchronization,
  };
}
