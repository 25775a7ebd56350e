import { useEffect, useRef } from 'react';
import { removeToastAction, showErrorToast } from '../toasts.js';
import { useDeduplicatedMutation } from './useDeduplicatedMutation.js';

/**
 * useMutation whose error shows a toast, with Retry if it is transient.
 * @param {string[]} [options.handledErrorCodes] Codes that the caller presents itself.
 * @param {boolean} [options.showsErrors] False for a request that the member did not start.
 */
export function useApiMutation(options) {
  const { handledErrorCodes = [], showsErrors = true, onError, ...mutationOptions } = options;
  const retryRef = useRef(null);

  // Leaving the form or the confirmation abandons the change, so Retry must not send it.
  useEffect(() => () => removeToastAction(retryRef.current), []);

  const mutation = useDeduplicatedMutation({
    ...mutationOptions,
    onError(error, variables, ...otherArguments) {
      // The update screen presents app_update_required.
      const isHandled = [...handledErrorCodes, 'app_update_required'].includes(error.code);
      if (showsErrors && !isHandled) {
        retryRef.current = error.isTransient ? () => mutation.mutate(variables) : null;
        showErrorToast(error, retryRef.current);
      }
      return onError?.(error, variables, ...otherArguments);
    },
  });
  return mutation;
}
