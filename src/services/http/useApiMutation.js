import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../toasts.js';

/**
 * useMutation that never fails silently: an error shows a toast, with Retry if it is transient.
 * @param {string[]} [options.handledErrorCodes] Codes that the caller presents itself.
 */
export function useApiMutation({ handledErrorCodes = [], onError, ...options }) {
  const mutation = useMutation({
    ...options,
    onError(error, variables, ...otherArguments) {
      if (!handledErrorCodes.includes(error.code)) {
        showErrorToast(error, error.isTransient ? () => mutation.mutate(variables) : undefined);
      }
      return onError?.(error, variables, ...otherArguments);
    },
  });
  return mutation;
}
