import { useEffect, useEffectEvent } from 'react';
import { useAccountScope } from '../session/AccountScope.jsx';

/** Calls the latest `listener` for each `eventName` while the component is mounted. */
export function useSocketEvent(eventName, listener) {
  const { socket } = useAccountScope();
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    const handleEvent = payload => callListener(payload);
    socket.on(eventName, handleEvent);
    return () => {
      socket.off(eventName, handleEvent);
    };
  }, [eventName, socket]);
}
