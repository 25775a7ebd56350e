import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `callback` when a mutation's `isSuccess` turns true. Unlike the mutation's own callbacks, it
 * follows a retry from the error toast and never runs after the component unmounts.
 */
export function useOnSuccess(isSuccess, callback) {
  const handleSuccess = useEffectEvent(callback);
  useEffect(() => {
    if (isSuccess) {
      handleSuccess();
    }
  }, [isSuccess]);
}
