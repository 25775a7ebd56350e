import { create } from 'zustand';
import { i18n } from '../i18n/i18n.js';
import { translateError } from '../i18n/translateError.js';

export const useToastStore = create(() => ({ toast: null }));

/**
 * Shows `message` above every screen, replacing the current toast.
 * @param {{label: string, onPress: Function}} [options.action]
 */
export function showToast(message, { iconName = 'checkmark-circle', action } = {}) {
  useToastStore.setState({ toast: { message, iconName, action } });
}

/** Shows the translation of `error.code`, with a Retry button if `onRetry` is given. */
export function showErrorToast(error, onRetry) {
  showToast(translateError(error), {
    iconName: 'alert-circle',
    action: onRetry && { label: i18n.t('common.retry'), onPress: onRetry },
  });
}

/** Removes the current toast's button if it calls `onPress`. */
export function removeToastAction(onPress) {
  const { toast } = useToastStore.getState();
  if (toast?.action && toast.action.onPress === onPress) {
    useToastStore.setState({ toast: { ...toast, action: null } });
  }
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
