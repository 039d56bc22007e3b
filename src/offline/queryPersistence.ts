/** Keeps recent query results in an encrypted store, one row each, for offline use. */
import {
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import type { EncryptedStore } from './EncryptedStore';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
// Lengths are in JSON characters. A row stays under Android's 2 MB limit even in Devanagari,
// at 3 bytes a character, after base64.
const MAX_ENTRY_LENGTH = 400_000;
export const MAX_CACHE_LENGTH = 2_000_000;
const MAX_STORED_PAGES = 6;

type StoredQuery = DehydratedState['queries'][number];

export class QueryPersistence {
  // In order of last update, oldest first.
  private readonly lengthByHash = new Map<string, number>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: EncryptedStore,
  ) {}

  async restore(): Promise<void> {
    const queries = await this.store.getAll<StoredQuery>();
    queries.sort(
      (first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt,
    );
    for (const query of queries) {
      this.lengthByHash.set(query.queryHash, JSON.stringify(query).length);
    }
    hydrate(this.queryClient, { queries, mutations: [] });
  }

  /** Stores each successful result until the returned function is called. */
  subscribe(): () => void {
    return this.queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        // The cache is disposable: on a full disk the app works on without it.
        this.saveQuery(event.query).catch(() => {});
      }
    });
  }

  private async saveQuery({
    queryKey,
    queryHash,
    state,
  }: Query): Promise<void> {
    const storedQuery: StoredQuery = {
      queryKey,
      queryHash,
      dehydratedAt: state.dataUpdatedAt,
      state: {
        ...state,
        data: keepFirstPages(state.data),
        isInvalidated: true,
      },
    };
    const length = JSON.stringify(storedQuery).length;
    this.lengthByHash.delete(queryHash);
    if (length > MAX_ENTRY_LENGTH) {
      return this.store.remove(queryHash);
    }
    this.lengthByHash.set(queryHash, length);
    await Promise.all([
      this.store.set(queryHash, storedQuery),
      ...this.evictOldest(),
    ]);
  }

  private evictOldest(): Promise<void>[] {
    let totalLength = [...this.lengthByHash.values()].reduce(
      (sum, length) => sum + length,
      0,
    );
    const removals = [];
    for (const [queryHash, length] of this.lengthByHash) {
      if (totalLength <= MAX_CACHE_LENGTH) {
        break;
      }
      totalLength -= length;
      this.lengthByHash.delete(queryHash);
      removals.push(this.store.remove(queryHash));
    }
    return removals;
  }
}

function keepFirstPages(data: unknown): unknown {
  const isPaged =
    data instanceof Object && 'pages' in data && 'pageParams' in data;
  if (isPaged && Array.isArray(data.pages) && Array.isArray(data.pageParams)) {
    return {
      pages: data.pages.slice(0, MAX_STORED_PAGES),
      pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
    };
  }
  return data;
}
