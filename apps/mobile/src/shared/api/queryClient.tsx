import { DAY_MS } from '@qamariya/contracts/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  type InfiniteData,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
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
const MAX_CACHE_AGE_MS = 30 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) => !isRefusal(error) && failureCount < MAX_RETRY_COUNT,
    },
    // A mutation fails at once when offline. It is never queued to run later unseen.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches after a change. Invalidation alone keeps a first fetch that started before it. */
export function refreshQueries(filters?: QueryFilters): Promise<void> {
  void queryClient.cancelQueries({
    ...filters,
    predicate: ({ state }) => state.data === undefined,
  });
  return queryClient.invalidateQueries(filters);
}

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
  maxAge: MAX_CACHE_AGE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // `maxAge` applies to the cache as a whole, and each save renews it.
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.persist === true && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS,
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
