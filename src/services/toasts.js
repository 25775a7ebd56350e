import { create } from 'zustand';
import { i18n } from '../i18n/i18n.js';
import { translateError } from '../i18n/translateError.js';
import { SignedOutError } from './http/RequestError.js';

export const useToastStore = create(() => ({ toast: null }));

/**
 * Shows `message` above every screen, replacing the current toast.
 * @param {{label: string, onPress: Function}} [options.action]
 */
export function showToast(message, { iconName = 'checkmark-circle', action } = {}) {
  useToastStore.setState({ toast: { message, iconName, action } });
}

/** Shows any `introduction` and the translation of `error.code`, with Retry if `onRetry` is given. */
export function showErrorToast(error, onRetry, introduction) {
  if (!(error instanceof SignedOutError)) {
    showToast([introduction, translateError(error)].filter(Boolean).join(' '), {
      iconName: 'alert-circle',
      action: onRetry && { label: i18n.t('common.retry'), onPress: onRetry, isRetry: true },
    });
  }
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

function getToastAction() {
  return useToastStore.getState().toast?.action;
}

/** Hides the current toast if its button calls `onPress`. */
export function hideToastWithAction(onPress) {
  if (onPress && getToastAction()?.onPress === onPress) {
    hideToast();
  }
}

/** Removes the current toast's button if it calls `onPress`. */
export function removeToastAction(onPress) {
  if (onPress && getToastAction()?.onPress === onPress) {
    useToastStore.setState(({ toast }) => ({ toast: { ...toast, action: null } }));
  }
}

/** Removes the current toast's button if it is the Retry of any request. */
export function removeRetryAction() {
  const action = getToastAction();
  if (action?.isRetry) {
    removeToastAction(action.onPress);
  }
}
