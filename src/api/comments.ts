import { api, type QueryOf } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type { CommentCreate, CommentModeration, ReplyCreate } from './schema';

export type CommentFilter = QueryOf<'/comments'>;

export const useComments = (filter: CommentFilter) =>
  usePagedQuery({
    key: ['comment', 'list', filter],
    changesWith: ['thread'],
    fetchPage: (page, signal) =>
      api.get('/comments', { query: { ...filter, ...page }, signal }),
  });

export const useThreads = (search: string | undefined) =>
  usePagedQuery({
    key: ['thread', 'list', { search }],
    changesWith: ['comment'],
    fetchPage: (page, signal) =>
      api.get('/comments/threads', { query: { search, ...page }, signal }),
  });

export const useThread = (id: string) =>
  useApiQuery(
    ['thread', 'detail', id],
    signal => api.get('/comments/threads/{id}', { path: { id }, signal }),
    { changesWith: ['comment'] },
  );

export const useCreateComment = () =>
  useApiMutation('comment', (body: CommentCreate) =>
    api.post('/comments', { body }),
  );

export const useModerateComments = () =>
  useApiMutation('comment', (body: CommentModeration) =>
    api.post('/comments/moderate', { body }),
  );

export const useCreateReply = (id: string) =>
  useApiMutation('comment', (body: ReplyCreate) =>
    api.post('/comments/{id}/reply', { path: { id }, body }),
  );
