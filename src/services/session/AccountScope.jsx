import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';
import { createHttpClient } from '../http/createHttpClient.js';
import { reportUnexpectedError } from '../http/RequestError.js';
import { ServicesContext, useServices } from '../ServicesProvider.jsx';
import { createSocketClient } from '../socket/createSocketClient.js';
import { hideToast } from '../toasts.js';
import { createAccountStorage } from './createAccountStorage.js';
import { upgradeQueryCache } from './upgradeQueryCache.js';

const STALE_TIME_MS = 30_000;
// Another value would discard the account that 1.0.0 stored. Extend upgradeQueryCache instead.
const QUERY_CACHE_VERSION = '1';

const AccountScopeContext = createContext(null);

function createQueryClient(crashReporter) {
  const onError = error => reportUnexpectedError(crashReporter, error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        retry: false,
        staleTime: STALE_TIME_MS,
        // The server would count a request from the background as opening the app.
        refetchOnReconnect: () => focusManager.isFocused(),
      },
      // Offline, a write fails at once. By default it would wait, and run unexpectedly later.
      mutations: { networkMode: 'always' },
    },
  });
}

function reloadFailedQueries(queryClient) {
  queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error' && state.data === undefined,
  });
}

function createScope(userId, services) {
  const { config, crashReporter, session } = services;
  const accountStorage = createAccountStorage(userId);
  const queryClient = createQueryClient(crashReporter);
  const { socket, maintainConnection } = createSocketClient(config.apiUrl, session);
  // `reconnect` follows an outage during which the phone still reported a network.
  socket.io.on('reconnect', () => reloadFailedQueries(queryClient));
  // An accepted handshake shows that MIN_APP_VERSION was lowered again.
  socket.on('connect', () => session.setUpdateRequired(false));
  return {
    userId,
    services: { ...services, httpClient: createHttpClient(config.apiUrl, session) },
    accountStorage,
    queryClient,
    socket,
    maintainConnection,
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: accountStorage,
        key: 'queries',
        deserialize: text => upgradeQueryCache(JSON.parse(text)),
      }),
      buster: QUERY_CACHE_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: query => Boolean(query.meta?.isPersisted && query.state.data),
        shouldDehydrateMutation: () => false,
      },
    },
  };
}

/** Owns the HTTP client, query cache, storage and socket of `userId`, which end at sign-out. */
export function AccountScope({ userId, children }) {
  const services = useServices();
  const [scope] = useState(() => createScope(userId, services));

  useEffect(() => scope.maintainConnection(), [scope]);
  useEffect(
    () =>
      services.session.addSignOutListener(() => {
        hideToast();
        return scope.accountStorage.destroyStorage();
      }),
    [scope, services],
  );

  return (
    <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persistOptions}>
      <ServicesContext value={scope.services}>
        <AccountScopeContext value={scope}>{children}</AccountScopeContext>
      </ServicesContext>
    </PersistQueryClientProvider>
  );
}

/** Returns `{userId, accountStorage, socket}` of the signed-in account. */
export function useAccountScope() {
  return useContext(AccountScopeContext);
}
