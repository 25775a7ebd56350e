import { useCallback, useEffect, useRef } from 'react';
import { hideToastWithAction, removeToastAction, showErrorToast } from '../toasts.js';
import { useDeduplicatedMutation } from './useDeduplicatedMutation.js';

/**
 * useMutation whose error shows a toast. A transient error of the latest call has Retry, until the
 * next call or the unmount. Retry repeats the call, or submits the form of useFormSubmission.
 * `markCallStored()` withdraws the latest call's error, once the server is known to have applied it.
 * @param {string[]} [options.handledErrorCodes] Codes that the caller presents itself.
 * @param {boolean} [options.showsErrors] False for a request that the member did not start.
 * @param {Function} [options.describeFailure] Given the variables, returns the toast's first sentence.
 */
export function useApiMutation(options) {
  const {
    handledErrorCodes = [],
    showsErrors = true,
    describeFailure,
    ...mutationOptions
  } = options;
  const isMountedRef = useRef(true);
  const latestCallRef = useRef(null);
  const submitFormRef = useRef(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      removeToastAction(latestCallRef.current?.retryCall);
    };
  }, []);

  const markCallStored = useCallback(() => {
    const latestCall = latestCallRef.current;
    if (latestCall) {
      latestCall.isStored = true;
      hideToastWithAction(latestCall.retryCall);
    }
  }, []);

  function showError(error, variables) {
    const latestCall = latestCallRef.current;
    const isLatestCall = latestCall.variables === variables;
    if (isLatestCall && latestCall.isStored) {
      return;
    }
    const canRetry = error.isTransient && isMountedRef.current && isLatestCall;
    showErrorToast(error, canRetry ? latestCall.retryCall : null, describeFailure?.(variables));
  }

  const mutation = useDeduplicatedMutation({
    ...mutationOptions,
    onMutate(variables, ...otherArguments) {
      const retryCall = () =>
        submitFormRef.current ? submitFormRef.current() : mutation.mutate(variables);
      hideToastWithAction(latestCallRef.current?.retryCall);
      latestCallRef.current = { variables, retryCall, isStored: false };
      return options.onMutate?.(variables, ...otherArguments);
    },
    onError(error, variables, ...otherArguments) {
      // The update screen presents app_update_required.
      const isHandled = [...handledErrorCodes, 'app_update_required'].includes(error.code);
      if (showsErrors && !isHandled) {
        showError(error, variables);
      }
      return options.onError?.(error, variables, ...otherArguments);
    },
  });
  return { ...mutation, markCallStored, submitFormRef };
}
