import { api } from './client';
import { useApiMutation, usePagedQuery } from './hooks';
import { useRecordMutation, useRecordQuery } from './listedRecords';
import type {
  ArchiveItemCreate,
  ArchiveItemRead,
  ArchiveItemUpdate,
} from './schema';

export const useArchiveItems = (search: string | undefined) =>
  usePagedQuery({
    key: ['archive_item', 'list', { search }],
    fetchPage: (page, signal) =>
      api.get('/archive', { query: { ...page, search }, signal }),
  });

export const useArchiveItem = (listedItem: ArchiveItemRead) =>
  useRecordQuery(
    'archive_item',
    listedItem.id,
    signal => api.get('/archive/{id}', { path: { id: listedItem.id }, signal }),
    listedItem,
  );

export const useCreateArchiveItem = () =>
  useApiMutation('archive_item', (body: ArchiveItemCreate) =>
    api.post('/archive', { body }),
  );

export const useUpdateArchiveItem = () =>
  useRecordMutation(
    'archive_item',
    ({ id, ...body }: ArchiveItemUpdate & { id: string }) =>
      api.patch('/archive/{id}', { path: { id }, body }),
  );

export const useDeleteArchiveItem = () =>
  useApiMutation('archive_item', (id: string) =>
    api.delete('/archive/{id}', { path: { id } }),
  );
