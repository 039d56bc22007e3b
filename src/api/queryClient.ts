import { QueryClient, type Query } from '@tanstack/react-query';

import { CACHE_LIFETIME_MS } from '../offline/queryPersistence';
import { hasErrorCode } from './errors';

/** Marks a query that changes with every resource, or a change that affects every query. */
export const ANY_RESOURCE = '*';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { changesWith?: string[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Live events invalidate what changes; this bounds the age when the socket is blocked.
        staleTime: 30_000,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          hasErrorCode(error, 'unreachable', 'database_unavailable'),
      },
      // The default would queue an offline mutation and replay it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the queries whose key starts with one of `resources`, or that change with one. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: string[],
): void {
  const isAffected = (query: Query) =>
    resources.includes(ANY_RESOURCE) ||
    [String(query.queryKey[0]), ...(query.meta?.changesWith ?? [])].some(
      resource => resource === ANY_RESOURCE || resources.includes(resource),
    );

  for (const query of queryClient
    .getQueryCache()
    .findAll({ predicate: isAffected })) {
    const invalidate = () =>
      queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    // A running fetch may predate the change. Cancelling it could starve a slow connection
    // during a stream of changes, so the refetch follows it.
    if (query.state.fetchStatus === 'fetching' && query.promise) {
      query.promise.then(invalidate, invalidate);
    } else {
      invalidate();
    }
  }
}
