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

export function hideToast() {
  useToastStore.setState({ toast: null });
}
