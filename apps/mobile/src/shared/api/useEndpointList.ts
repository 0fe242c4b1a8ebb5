import type { Endpoint, EndpointInput, EndpointReply, Page } from '@qamariya/contracts/http';
import { MINUTE_MS } from '@qamariya/contracts/time';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { callEndpoint } from './callEndpoint';
import { type CacheOptions, useCommonQueryOptions } from './useEndpointQuery';

/** A refetch reloads every page in turn, so a list longer than this refetches less eagerly. */
const EAGER_PAGE_COUNT = 3;

type PageItem<E extends Endpoint> = EndpointReply<E> extends Page<infer Item> ? Item : never;

/** `data` holds the items of all loaded pages. */
export type EndpointList<E extends Endpoint> = UseInfiniteQueryResult<PageItem<E>[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

interface ListOptions extends CacheOptions {
  pollIntervalMs?: number;
}

function usePages<E extends Endpoint, Selection>(
  endpoint: E,
  input: EndpointInput<E>,
  { pollIntervalMs, ...options }: ListOptions,
  select: (data: InfiniteData<Page<PageItem<E>>>) => Selection
): UseInfiniteQueryResult<Selection> {
  const { query } = input as { query?: object };
  return useInfiniteQuery({
    ...useCommonQueryOptions(options),
    queryKey: [endpoint.path, input, 'pages'],
    queryFn: ({ pageParam }) =>
      callEndpoint(endpoint, {
        ...input,
        query: { ...query, cursor: pageParam ?? undefined },
      }) as Promise<Page<PageItem<E>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select,
    refetchInterval: pollIntervalMs,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > EAGER_PAGE_COUNT ? 5 * MINUTE_MS : 0,
  });
}

/** Queries a paged endpoint. `PagedList` renders the result. */
export function useEndpointList<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: ListOptions = {}
): EndpointList<E> {
  return usePages(endpoint, input, options, flattenPages);
}

/** Returns the first page of a list, for its fields besides `items`. It shares the list's request. */
export function useFirstPage<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: CacheOptions = {}
): EndpointReply<E> | undefined {
  return usePages(endpoint, input, options, ({ pages }) => pages[0] as EndpointReply<E>).data;
}
