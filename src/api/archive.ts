import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type { ArchiveItemCreate, ArchiveItemUpdate } from './schema';

const getItemKey = (id: string) => ['archive_item', 'detail', id] as const;

export const useArchiveItems = (search: string | undefined) =>
  usePagedQuery({
    key: ['archive_item', 'list', { search }],
    fetchPage: (page, signal) =>
      api.get('/archive', { query: { ...page, search }, signal }),
  });

export const useArchiveItem = (id: string) =>
  useApiQuery(getItemKey(id), signal =>
    api.get('/archive/{id}', { path: { id }, signal }),
  );

export const useCreateArchiveItem = () =>
  useApiMutation('archive_item', (body: ArchiveItemCreate) =>
    api.post('/archive', { body }),
  );

export const useUpdateArchiveItem = () =>
  useApiMutation(
    'archive_item',
    ({ id, ...body }: ArchiveItemUpdate & { id: string }) =>
      api.patch('/archive/{id}', { path: { id }, body }),
    item => getItemKey(item.id),
  );

export const useDeleteArchiveItem = () =>
  useApiMutation('archive_item', (id: string) =>
    api.delete('/archive/{id}', { path: { id } }),
  );
