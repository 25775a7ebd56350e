import { createStore } from 'zustand/vanilla';
import { subscribeToAppState } from '../deviceStatus.js';
import { isAppLockEnabled, storeAppLockEnabled } from './appLockSetting.js';

export const LOCK_TIMEOUT_SECONDS = 30;

/** Creates the state of App lock, `{isEnabled, isLocked}` in `store`. */
export function createAppLock(session) {
  // The app stays locked if the setting cannot be read.
  const store = createStore(() => ({ isEnabled: true, isLocked: true }));
  let inactiveSince = null;

  function lockIfEnabled() {
    store.setState(({ isEnabled }) => ({ isLocked: isEnabled }));
  }

  function unlockApp() {
    // The system's prompt makes the app inactive, and the time spent in it must not lock it again.
    inactiveSince &&= Date.now();
    store.setState({ isLocked: false });
  }

  // Timers stop in the background, and performance.now() while the phone sleeps.
  function handleAppStateChange(appState) {
    const now = Date.now();
    inactiveSince ??= now;
    if (appState === 'active') {
      const wasClockSetBack = now < inactiveSince;
      if (wasClockSetBack || now - inactiveSince >= LOCK_TIMEOUT_SECONDS * 1000) {
        lockIfEnabled();
      }
      inactiveSince = null;
    }
  }

  session.addSignOutListener(lockIfEnabled);

  return {
    store,
    unlockApp,

    /** True while the app is locked, or is not in the foreground and could return locked. */
    mayNeedUnlock() {
      const { isEnabled, isLocked } = store.getState();
      return isLocked || (isEnabled && inactiveSince !== null);
    },

    async restoreAppLock() {
      const isEnabled = await isAppLockEnabled();
      store.setState({ isEnabled, isLocked: isEnabled });
    },

    /** Stores and applies the setting. The caller has authenticated the phone's owner. */
    async setEnabled(isEnabled) {
      await storeAppLockEnabled(isEnabled);
      store.setState({ isEnabled });
      unlockApp();
    },

    /** Locks the app when it returns after the timeout. Returns a function that stops it. */
    trackAppState: () => subscribeToAppState(handleAppStateChange),
  };
}
