import { useEffect, useRef } from 'react';
import { hideToastWithAction, removeToastAction, showErrorToast } from '../toasts.js';
import { useDeduplicatedMutation } from './useDeduplicatedMutation.js';

/**
 * useMutation whose error shows a toast. A transient error of the latest call has Retry, until the
 * next call or the unmount. Retry repeats the call, or submits the form of useFormSubmission.
 * @param {string[]} [options.handledErrorCodes] Codes that the caller presents itself.
 * @param {boolean} [options.showsErrors] False for a request that the member did not start.
 * @param {Function} [options.describeFailure] Given the variables, returns the toast's first sentence.
 * @param {Function} [options.subscribeToConfirmation] See confirmations.js. A confirmed call whose
 *   response is lost succeeds with null, whether the confirmation precedes or follows its error.
 */
export function useApiMutation(options) {
  const {
    handledErrorCodes = [],
    showsErrors = true,
    describeFailure,
    subscribeToConfirmation,
    ...mutationOptions
  } = options;
  const isMountedRef = useRef(true);
  const latestCallRef = useRef(null);
  const skipsNextRequestRef = useRef(false);
  const submitFormRef = useRef(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      latestCallRef.current?.unsubscribe?.();
      removeToastAction(latestCallRef.current?.retryCall);
    };
  }, []);

  async function runCall(variables) {
    if (skipsNextRequestRef.current) {
      skipsNextRequestRef.current = false;
      return null;
    }
    // This subscription outlives the component, which the confirmed change often unmounts.
    let isConfirmed = false;
    const unsubscribe = subscribeToConfirmation?.(variables, () => {
      isConfirmed = true;
    });
    try {
      return await options.mutationFn(variables);
    } catch (error) {
      if (error.isTransient && isConfirmed) {
        return null;
      }
      throw error;
    } finally {
      unsubscribe?.();
    }
  }

  /** Repeats the failed `call` without its request, so that the mutation succeeds. */
  function completeFailedCall(call) {
    call.unsubscribe?.();
    hideToastWithAction(call.retryCall);
    skipsNextRequestRef.current = true;
    // mutate could drop this call as a duplicate, and the next request would then be skipped.
    mutation.mutateAsync(call.variables).catch(error => showErrorToast(error));
  }

  function showError(error, variables) {
    const call = latestCallRef.current;
    const canRetry = error.isTransient && isMountedRef.current && call.variables === variables;
    showErrorToast(error, canRetry ? call.retryCall : null, describeFailure?.(variables));
    if (canRetry) {
      // Two queued calls can have the same variables.
      call.unsubscribe?.();
      call.unsubscribe = subscribeToConfirmation?.(variables, () => completeFailedCall(call));
    }
  }

  const mutation = useDeduplicatedMutation({
    ...mutationOptions,
    mutationFn: runCall,
    onMutate(variables, ...otherArguments) {
      const retryCall = () =>
        submitFormRef.current ? submitFormRef.current() : mutation.mutate(variables);
      hideToastWithAction(latestCallRef.current?.retryCall);
      latestCallRef.current?.unsubscribe?.();
      latestCallRef.current = { variables, retryCall };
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
  return { ...mutation, submitFormRef };
}
