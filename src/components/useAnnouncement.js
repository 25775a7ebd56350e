import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsAppLocked } from '../services/appLock/useAppLock.js';

/**
 * Makes a screen reader speak `message` when it appears or changes, or once the app is unlocked.
 * iOS has no live regions.
 */
export function useAnnouncement(message) {
  const isAppLocked = useIsAppLocked();
  useEffect(() => {
    if (message && !isAppLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAppLocked, message]);
}
