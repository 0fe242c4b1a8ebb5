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

/** Queries a paged endpoint. `PagedList` renders the result. */
export function useEndpointList<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: CacheOptions = {}
): EndpointList<E> {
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
    select: flattenPages,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > EAGER_PAGE_COUNT ? 5 * MINUTE_MS : 0,
  });
}
