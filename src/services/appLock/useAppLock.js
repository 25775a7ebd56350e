import { useStore } from 'zustand';
import { useServices } from '../ServicesProvider.jsx';
import { useSession } from '../session/useSession.js';

// The signed-out screens hold nothing private, so App lock does not apply to them.
function useAppLockFlag(selector) {
  const isSignedIn = useSession(state => state.credentials !== null);
  return useStore(useServices().appLock.store, state => isSignedIn && selector(state));
}

export function useIsAppLockEnabled() {
  return useAppLockFlag(state => state.isEnabled);
}

/** True while the lock screen is shown. */
export function useIsAppLocked() {
  return useAppLockFlag(state => state.isLocked);
}
