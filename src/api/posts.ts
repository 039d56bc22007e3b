import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, type QueryOf } from './client';
import { useApiQuery, usePagedQuery } from './hooks';
import { invalidateResources } from './queryClient';
import type { PostRead, PostSummary } from './schema';

export type PostFilter = QueryOf<'/posts'>;

const getPostKey = (id: string) => ['post', 'detail', id] as const;

const fetchPost = (id: string, signal: AbortSignal) =>
  api.get('/posts/{id}', { path: { id }, signal });

export const usePosts = (filter: PostFilter) =>
  usePagedQuery({
    key: ['post', 'list', filter],
    fetchPage: (page, signal) =>
      api.get('/posts', { query: { ...filter, ...page }, signal }),
  });

export const usePost = (id: string, enabled = true) =>
  useApiQuery(getPostKey(id), signal => fetchPost(id, signal), { enabled });

/** Downloads the body of a listed draft, so that the draft can be edited offline. */
export function usePrefetchDraft({ id, status, version }: PostSummary): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const queryKey = getPostKey(id);
    const cachedVersion = queryClient.getQueryData<PostRead>(queryKey)?.version;
    if (status === 'draft' && (cachedVersion ?? 0) < version) {
      queryClient.prefetchQuery({
        queryKey,
        queryFn: ({ signal }) => fetchPost(id, signal),
        staleTime: 0,
      });
    }
  }, [id, status, version, queryClient]);
}

/** Refetches the lists after a change, and caches the post that the change returned. */
export function refreshPosts(queryClient: QueryClient, post?: PostRead): void {
  if (post) {
    queryClient.setQueryData(getPostKey(post.id), post);
  }
  invalidateResources(queryClient, ['post']);
}
