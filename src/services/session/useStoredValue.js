import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../ServicesProvider.jsx';
import { useAccountScope } from './AccountScope.jsx';

const getQueryKey = key => ['storedValue', key];

/**
 * useState for a JSON value that this phone keeps until the account signs out. The value is
 * undefined until it has been read, and null if none is stored.
 */
export function useStoredValue(key) {
  const { crashReporter } = useServices();
  const { accountStorage } = useAccountScope();
  const queryClient = useQueryClient();
  const { data: value } = useQuery({
    queryKey: getQueryKey(key),
    queryFn: async () => JSON.parse(await accountStorage.getItem(key)),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const storeValue = useCallback(
    valueOrUpdater => {
      const nextValue = queryClient.setQueryData(getQueryKey(key), valueOrUpdater);
      accountStorage.setItem(key, JSON.stringify(nextValue)).catch(crashReporter.recordError);
    },
    [accountStorage, crashReporter, key, queryClient],
  );

  return [value, storeValue];
}
