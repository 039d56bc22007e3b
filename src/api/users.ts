import { api, type QueryOf } from './client';
import {
  useApiMutation,
  useApiQuery,
  type Page,
  type PagedSource,
} from './hooks';
import { useRecordMutation, useRecordQuery } from './listedRecords';
import type { UserCreate, UserRead, UserUpdate } from './schema';

export const getUserSource = (
  filter: QueryOf<'/users'>,
): PagedSource<Page<UserRead>> => ({
  key: ['user', 'list', filter],
  fetchPage: (page, signal) =>
    api.get('/users', { query: { ...filter, ...page }, signal }),
});

export const useUserCounts = (query: QueryOf<'/users/counts'>) =>
  useApiQuery(['user', 'counts', query], signal =>
    api.get('/users/counts', { query, signal }),
  );

export const useUser = (id: string, listedUser?: UserRead) =>
  useRecordQuery(
    'user',
    id,
    signal => api.get('/users/{id}', { path: { id }, signal }),
    listedUser,
  );

export const useCreateUser = () =>
  useApiMutation('user', (body: UserCreate) => api.post('/users', { body }));

export const useUpdateUser = () =>
  useRecordMutation('user', ({ id, ...body }: UserUpdate & { id: string }) =>
    api.patch('/users/{id}', { path: { id }, body }),
  );
