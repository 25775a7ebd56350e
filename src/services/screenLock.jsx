import { createContext, useContext, useLayoutEffect, useState } from 'react';

const IsLockedContext = createContext(false);
const SetLockCountContext = createContext(null);

/** Holds the lock of one stack screen and its sheets. */
export function ScreenLockProvider({ children }) {
  const [lockCount, setLockCount] = useState(0);
  return (
    <SetLockCountContext value={setLockCount}>
      <IsLockedContext value={lockCount > 0}>{children}</IsLockedContext>
    </SetLockCountContext>
  );
}

/**
 * Locks the calling screen while `isEnabled`: the member cannot edit it, leave it or dismiss its
 * sheets. A request that has been sent cannot be cancelled, so nothing may appear to cancel it.
 * Code can still navigate and unmount sheets.
 */
export function useScreenLock(isEnabled) {
  const setLockCount = useContext(SetLockCountContext);
  useLayoutEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setLockCount(lockCount => lockCount + 1);
    return () => setLockCount(lockCount => lockCount - 1);
  }, [isEnabled, setLockCount]);
}

export function useIsScreenLocked() {
  return useContext(IsLockedContext);
}
