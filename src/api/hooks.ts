import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { invalidateResources } from './queryClient';

/** The first element is the resource, named as in live events: "donation" for "donation.created". */
export type ResourceKey = readonly [resource: string, ...details: unknown[]];

type QueryOptions = {
  /** Other resources whose changes alter the result. */
  changesWith?: string[];
  enabled?: boolean;
};

export function useApiQuery<T>(
  key: ResourceKey,
  fetchData: (signal: AbortSignal) => Promise<T>,
  { changesWith, enabled }: QueryOptions = {},
) {
  return useQuery({
    queryKey: key,
    queryFn: ({ signal }) => fetchData(signal),
    meta: { changesWith },
    enabled,
  });
}

export type Page<Item = unknown> = { items: Item[]; nextCursor: string | null };
export type PageParams = { cursor?: string; limit?: number };

/** A filtered list on the server. A screen and its export read the same source. */
export type PagedSource<P extends Page> = QueryOptions & {
  key: ResourceKey;
  fetchPage(params: PageParams, signal: AbortSignal): Promise<P>;
};

export function usePagedQuery<P extends Page>(source: PagedSource<P>) {
  const firstPageParams: PageParams = {};
  const query = useInfiniteQuery({
    queryKey: source.key,
    queryFn: ({ pageParam, signal }) => source.fetchPage(pageParam, signal),
    initialPageParam: firstPageParams,
    getNextPageParam: (page): PageParams | null =>
      page.nextCursor ? { cursor: page.nextCursor } : null,
    meta: { changesWith: source.changesWith },
    enabled: source.enabled,
  });
  const pages = query.data?.pages;
  const items = useMemo<P['items'] | undefined>(
    () => pages?.flatMap(page => page.items),
    [pages],
  );
  return {
    /** Undefined until the first page is known. */
    data: items,
    firstPage: pages?.[0],
    error: query.error,
    isPaused: query.isPaused,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}

/**
 * A change to `resource`, whose queries refetch afterwards. They do after a failure too, which
 * often means that someone else changed the record. `getRecordKey` caches the returned record.
 */
export function useApiMutation<Variables = void, Result = unknown>(
  resource: string,
  mutate: (variables: Variables) => Promise<Result>,
  getRecordKey?: (result: Result) => QueryKey,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: mutate,
    onSuccess(result) {
      if (getRecordKey) {
        queryClient.setQueryData(getRecordKey(result), result);
      }
    },
    onSettled: () => invalidateResources(queryClient, [resource]),
  });
}
