import { useAccountScope } from '../../services/session/AccountScope.jsx';
import { useAccountMutation } from '../account/api.js';
import { DRAFT_STORAGE_KEY } from './hooks/useOnboardingDraft.js';

/** The mutation of POST /me/onboarding. The account that it caches makes the navigator open Selfie. */
export function useCompleteOnboarding({ onError }) {
  const { accountStorage } = useAccountScope();
  return useAccountMutation(httpClient => httpClient.post('/me/onboarding'), {
    isStored: ({ user }) => user.status === 'active',
    onSuccess: () => accountStorage.removeItem(DRAFT_STORAGE_KEY),
    onError,
  });
}
