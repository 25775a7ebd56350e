import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';

const STORAGE_KEY = 'isNotificationPromptDismissed';
const QUERY_KEY = [STORAGE_KEY];

/** Remembers that the member closed the prompt. `isDismissed` is undefined until it is read. */
export function usePromptDismissal() {
  const { accountStorage } = useAccountScope();
  const queryClient = useQueryClient();
  const { data: isDismissed } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await accountStorage.getItem(STORAGE_KEY)) === 'true',
    networkMode: 'always',
    staleTime: Infinity,
  });
  const { mutate: dismissPrompt } = useMutation({
    mutationFn: () => accountStorage.setItem(STORAGE_KEY, 'true'),
    onMutate: () => queryClient.setQueryData(QUERY_KEY, true),
  });
  return { isDismissed, dismissPrompt };
}
