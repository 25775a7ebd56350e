import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Feeds the network and app states to react-query's managers, which queries and the socket follow.
 * Returns a function that stops it.
 */
export function trackDeviceStatus(network) {
  // iOS is 'inactive' under a system prompt, which is no reason to close the socket.
  const updateFocus = () => focusManager.setFocused(AppState.currentState !== 'background');
  updateFocus();
  const unsubscribeFromAppState = subscribeToAppState(updateFocus);
  const unsubscribeFromNetwork = network.subscribe(isOnline => onlineManager.setOnline(isOnline));
  return () => {
    unsubscribeFromAppState();
    unsubscribeFromNetwork();
  };
}

/** Resolves once the app is open. The system can also start it for the background task alone. */
export function waitForForeground() {
  return new Promise(resolve => {
    const unsubscribe = subscribeToAppState(checkAppState);
    function checkAppState() {
      if (AppState.currentState !== 'background') {
        unsubscribe();
        resolve();
      }
    }
    checkAppState();
  });
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** False in the background, and also in the app switcher or under a system prompt. */
export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}
