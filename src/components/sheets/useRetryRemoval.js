import { useEffect, useRef } from 'react';
import { removeRetryAction } from '../../services/toasts.js';

/**
 * Removes the toast's Retry when a sheet closes after a request locked it. Closing the sheet
 * abandons the action, also if the component that owns the mutation stays mounted.
 */
export function useRetryRemoval(isScreenLocked) {
  const wasLockedRef = useRef(false);

  useEffect(() => {
    wasLockedRef.current ||= isScreenLocked;
  }, [isScreenLocked]);

  useEffect(
    () => () => {
      if (wasLockedRef.current) {
        removeRetryAction();
      }
    },
    [],
  );
}
