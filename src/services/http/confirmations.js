import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useAccountScope } from '../session/AccountScope.jsx';

// Each hook returns a `subscribeToConfirmation(variables, confirmCall)` for useApiMutation. That
// function calls `confirmCall` when the server shows the call's result, and returns `unsubscribe`.

/** Confirms a call at a socket event for which `isStored(eventName, payload, variables)` is true. */
export function useEventConfirmation(isStored) {
  const { socket } = useAccountScope();
  return (variables, confirmCall) => {
    function handleEvent(eventName, payload) {
      if (isStored(eventName, payload, variables)) {
        confirmCall();
      }
    }
    socket.onAny(handleEvent);
    return () => socket.offAny(handleEvent);
  };
}

/** Confirms a call at a fetch of `queryKey` for which `isStored(data, variables)` is true. */
export function useQueryConfirmation(queryKey, isStored) {
  const queryCache = useQueryClient().getQueryCache();
  return (variables, confirmCall) =>
    queryCache.subscribe(({ action, query }) => {
      const isFetched = action?.type === 'success' && !action.manual;
      if (isFetched && query.queryHash === hashKey(queryKey) && isStored(action.data, variables)) {
        confirmCall();
      }
    });
}
