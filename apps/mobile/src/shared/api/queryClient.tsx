import { DAY_MS } from '@qamariya/contracts/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { useSessionStore } from '~/shared/session';
import { cacheStorage } from '~/shared/storage';

import { isRefusal } from './ApiError';
import { watchConnectivity } from './connectivity';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) => !isRefusal(error) && failureCount < MAX_RETRY_COUNT,
    },
    // A mutation fails at once when offline. It is never queued to run later unseen.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: cacheStorage,
    key: 'query-cache',
    throttleTime: 200,
  }),
  maxAge: 30 * DAY_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
    serializeData: keepFirstPage,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

useSessionStore.subscribe((session, previousSession) => {
  if (previousSession.token && session.token !== previousSession.token) {
    queryClient.clear();
    void persistOptions.persister.removeClient();
  }
});

export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => watchConnectivity(), []);
  useEffect(() => {
    // Polling stops in the background, and queries refetch on return.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
