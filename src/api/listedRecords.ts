/** For resources whose list rows are whole records, so that a row and its detail are the same. */
import {
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiMutation, useApiQuery, type Page } from './hooks';

type Identified = { id: string };

const getDetailKey = (resource: string, id: string) =>
  [resource, 'detail', id] as const;

export function useRecordQuery<Item extends Identified>(
  resource: string,
  id: string,
  fetchRecord: (signal: AbortSignal) => Promise<Item>,
  listedRecord?: Item,
) {
  return addListedRecord(
    useApiQuery(getDetailKey(resource, id), fetchRecord),
    listedRecord,
  );
}

/** Shows `listedRecord` until the server answers, so a detail opens at once and offline. */
export function addListedRecord<Item>(
  query: UseQueryResult<Item>,
  listedRecord?: Item,
) {
  const {
    data,
    error,
    isFetching,
    isPaused,
    isStale,
    isFetchedAfterMount,
    refetch,
  } = query;
  // A detail that was cached earlier can be older than the row that was just pressed.
  const isCurrent = isFetchedAfterMount || !isStale;
  return {
    data: isCurrent ? (data ?? listedRecord) : (listedRecord ?? data),
    error,
    isFetching,
    isPaused,
    refetch,
  };
}

/** Puts the returned record into cached lists, which show it without waiting for their refetch. */
export function useRecordMutation<Variables, Item extends Identified>(
  resource: string,
  mutate: (variables: Variables) => Promise<Item>,
) {
  const queryClient = useQueryClient();

  async function mutateAndCache(variables: Variables) {
    const record = await mutate(variables);
    const isRecord = (item: Item) => item.id === record.id;
    queryClient.setQueriesData<InfiniteData<Page<Item>>>(
      { queryKey: [resource, 'list'] },
      data =>
        data?.pages.some(page => page.items.some(isRecord))
          ? {
              ...data,
              pages: data.pages.map(page => ({
                ...page,
                items: page.items.map(item => (isRecord(item) ? record : item)),
              })),
            }
          : undefined,
    );
    return record;
  }

  return useApiMutation(resource, mutateAndCache, ({ id }) =>
    getDetailKey(resource, id),
  );
}
