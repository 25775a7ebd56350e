import { useApiMutation } from '../../services/http/useApiMutation.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../services/session/AccountScope.jsx';
import { useAccountWriter } from '../account/api.js';
import { DRAFT_STORAGE_KEY } from './hooks/useOnboardingDraft.js';

/** The mutation of POST /me/onboarding. The account that it caches makes the navigator open Selfie. */
export function useCompleteOnboarding({ onError }) {
  const { httpClient } = useServices();
  const { accountStorage } = useAccountScope();
  const writeAccount = useAccountWriter();
  return useApiMutation({
    mutationFn: async () => (await httpClient.post('/me/onboarding')).data,
    scope: { id: 'account' },
    async onSuccess(account) {
      writeAccount(account);
      await accountStorage.removeItem(DRAFT_STORAGE_KEY);
    },
    onError,
  });
}
