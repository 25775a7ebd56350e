import { useEffect } from 'react';
import { hideToast, useToastStore } from '../services/toasts.js';
import { Toast } from './Toast.jsx';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

export function ToastHost() {
  const toast = useToastStore(state => state.toast);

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
