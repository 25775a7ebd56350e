import { useStore } from 'zustand';
import { useChatClient } from '../ChatProvider.jsx';

/** Returns the status of the match list's synchronisation, in the terms that QueryContent reads. */
export function useSynchronizationStatus() {
  const { synchronizer } = useChatClient();
  const { isRunning, hasSucceeded, error } = useStore(synchronizer.store);
  return {
    hasSucceeded,
    isFetching: isRunning,
    isError: error !== null,
    error,
    refetch: synchronizer.requestSynchronization,
  };
}
