import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Feeds the network and app states to react-query's managers, which the whole app reads them from.
 * Returns a function that stops it.
 */
export function trackDeviceStatus(network) {
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
  });
  const unsubscribeFromNetwork = network.subscribe(isOnline => onlineManager.setOnline(isOnline));
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
