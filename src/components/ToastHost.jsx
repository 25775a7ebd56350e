import { useEffect } from 'react';
import { useIsAppLocked } from '../services/appLock/useAppLock.js';
import { hideToast, useToastStore } from '../services/toasts.js';
import { Toast } from './Toast.jsx';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** A toast can name a member, so it waits while the app is locked. */
export function ToastHost() {
  const isAppLocked = useIsAppLocked();
  const toast = useToastStore(state => (isAppLocked ? null : state.toast));

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return <Toast {...toast} action={toast.action && { ...toast.action, onPress: runAction }} />;
}
