import { useLayoutEffect } from 'react';
import { useAccountScope } from '../../services/session/AccountScope.jsx';
import { useAccountMutation } from '../account/api.js';
import { DRAFT_STORAGE_KEY } from './hooks/useOnboardingDraft.js';

/** The mutation of POST /me/onboarding. The account that it caches makes the navigator open Selfie. */
export function useCompleteOnboarding({ onError }) {
  const { accountStorage } = useAccountScope();
  const mutation = useAccountMutation(httpClient => httpClient.post('/me/onboarding'), {
    onSuccess: () => accountStorage.removeItem(DRAFT_STORAGE_KEY),
    onError,
  });
  const { markCallStored } = mutation;

  // After a lost response, the reloaded account opens Selfie, which unmounts the caller.
  useLayoutEffect(() => () => markCallStored(), [markCallStored]);

  return mutation;
}
