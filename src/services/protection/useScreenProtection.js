import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useIsAppLocked } from '../appLock/useAppLock.js';
import { useServices } from '../ServicesProvider.jsx';

/**
 * Blocks screen capture while the component's screen is focused and `isRequired`. Render private
 * content only when `isProtected` is true. That lasts through a transition, and then turns false on
 * a covered screen or another tab. It is also false while the app is locked.
 */
export function useScreenProtection(isRequired = true) {
  const { screenProtection } = useServices();
  const isFocused = useIsFocused();
  const isAppLocked = useIsAppLocked();
  const isEnabled = isRequired && !isAppLocked;
  const status = useStore(screenProtection.store, state => (isEnabled ? state.status : 'off'));

  // A layout effect cancels a scheduled release in the same commit that shows the content.
  useLayoutEffect(
    () => (isEnabled && isFocused ? screenProtection.acquireProtection() : undefined),
    [isEnabled, isFocused, screenProtection],
  );

  return { isProtected: status === 'active', hasFailed: status === 'failed' };
}
