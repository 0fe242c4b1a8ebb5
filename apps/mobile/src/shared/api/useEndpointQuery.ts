import type { Endpoint, EndpointInput, EndpointReply } from '@qamariya/contracts/http';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callEndpoint } from './callEndpoint';
import { queryClient } from './queryClient';

export type EndpointQuery<E extends Endpoint> = UseQueryResult<EndpointReply<E>>;

export interface CacheOptions {
  enabled?: boolean;
  /** Keeps the reply across restarts, for offline use. */
  persist?: boolean;
  /** Shows the previous reply while a changed input loads. */
  keepPrevious?: boolean;
}

interface QueryOptions<Reply> extends CacheOptions {
  staleTime?: number;
  /** Returns the polling interval in milliseconds, or false to stop. */
  getPollInterval?: (reply: Reply | undefined) => number | false;
}

interface CommonQueryOptions {
  enabled: boolean;
  subscribed: boolean;
  meta: { persist: boolean };
  gcTime: number | undefined;
  placeholderData: typeof keepPreviousData | undefined;
}

/** Only the focused screen fetches. Another screen refetches when it regains focus. */
export function useCommonQueryOptions({
  enabled = true,
  persist = false,
  keepPrevious,
}: CacheOptions): CommonQueryOptions {
  return {
    enabled,
    subscribed: useIsFocused(),
    meta: { persist },
    gcTime: persist ? Infinity : undefined,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Replaces the cached reply of a query, for example with data that a mutation returned. */
export function setEndpointData<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  reply: EndpointReply<E>,
  updatedAt?: number
): void {
  queryClient.setQueryData<unknown>([endpoint.path, input], reply, { updatedAt });
}

/** Changes the cached reply of a query, if there is one. */
export function updateEndpointData<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  update: (reply: EndpointReply<E>) => EndpointReply<E>
): void {
  const reply = queryClient.getQueryData<EndpointReply<E>>([endpoint.path, input]);
  if (reply !== undefined) setEndpointData(endpoint, input, update(reply));
}

export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { staleTime, getPollInterval, ...cacheOptions }: QueryOptions<EndpointReply<E>> = {}
): EndpointQuery<E> {
  return useQuery<unknown>({
    ...useCommonQueryOptions(cacheOptions),
    queryKey: [endpoint.path, input],
    queryFn: () => callEndpoint(endpoint, input),
    staleTime,
    refetchInterval:
      getPollInterval &&
      ((query) => getPollInterval(query.state.data as EndpointReply<E> | undefined)),
  }) as EndpointQuery<E>;
}
