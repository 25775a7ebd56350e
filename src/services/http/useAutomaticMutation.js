import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../deviceStatus.js';
import { useSocketEvent } from '../socket/useSocketEvent.js';

/**
 * A mutation that a screen needs without a tap. While `isEnabled` and online, it runs once for each
 * value of `variables`. After a failure, it runs again when the socket reconnects.
 */
export function useAutomaticMutation({ isEnabled, variables, ...options }) {
  const isOnline = useIsOnline();
  const mutation = useMutation(options);
  const { mutate, isError } = mutation;

  useEffect(() => {
    if (isEnabled && isOnline) {
      mutate(variables);
    }
  }, [isEnabled, isOnline, mutate, variables]);

  useSocketEvent('connect', () => {
    if (isEnabled && isError) {
      mutate(variables);
    }
  });

  return mutation;
}
