import type { ReactNode } from 'react';

import { ScrollContent } from '../layout';
import {
  getVisibleData,
  QueryRefreshControl,
  QueryState,
  type DataQuery,
} from './QueryState';

type Props<T> = { query: DataQuery<T>; children(data: T): ReactNode };

/** Renders `children` with the query's data, or else its loading, failed or offline state. */
export function QueryView<T>({ query, children }: Props<T>) {
  const data = getVisibleData(query);
  return data === undefined ? <QueryState query={query} /> : children(data);
}

/** A `QueryView` that scrolls and refreshes on pull: the body of a detail screen. */
export function QueryScrollView<T>({ query, children }: Props<T>) {
  return (
    <QueryView query={query}>
      {data => (
        <ScrollContent refreshControl={<QueryRefreshControl query={query} />}>
          {children(data)}
        </ScrollContent>
      )}
    </QueryView>
  );
}
