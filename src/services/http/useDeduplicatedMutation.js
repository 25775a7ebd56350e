import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { shallow } from 'zustand/shallow';

/**
 * useMutation whose `mutate` ignores a repeat of its latest call while that call is pending. The
 * second tap of a double tap can arrive before `isPending` has disabled the button.
 */
export function useDeduplicatedMutation({ onSettled, ...options }) {
  const pendingCallRef = useRef(null);
  const { mutate: startMutation, ...mutation } = useMutation({
    ...options,
    onSettled(data, error, variables, ...otherArguments) {
      if (pendingCallRef.current?.variables === variables) {
        pendingCallRef.current = null;
      }
      return onSettled?.(data, error, variables, ...otherArguments);
    },
  });

  const mutate = useCallback(
    (variables, callbacks) => {
      const pendingCall = pendingCallRef.current;
      if (!pendingCall || !shallow(pendingCall.variables, variables)) {
        pendingCallRef.current = { variables };
        startMutation(variables, callbacks);
      }
    },
    [startMutation],
  );

  return { ...mutation, mutate };
}
