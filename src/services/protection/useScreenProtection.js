import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../ServicesProvider.jsx';

/**
 * Blocks screen capture while the component is mounted and `isRequired`. Render private content
 * only when `isProtected` is true.
 */
export function useScreenProtection(isRequired = true) {
  const { screenProtection } = useServices();
  const status = useStore(screenProtection.store, state => (isRequired ? state.status : 'off'));

  // A layout effect cancels a scheduled release in the same commit that shows the content.
  useLayoutEffect(
    () => (isRequired ? screenProtection.acquireProtection() : undefined),
    [isRequired, screenProtection],
  );

  return { isProtected: status === 'active', hasFailed: status === 'failed' };
}
