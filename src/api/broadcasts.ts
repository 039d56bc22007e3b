import { api, type QueryOf } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useRecordMutation, useRecordQuery } from './listedRecords';
import type { BroadcastCreate, BroadcastRead, BroadcastUpdate } from './schema';

export const usePendingBroadcasts = () =>
  usePagedQuery({
    key: ['broadcast', 'list'],
    changesWith: ['topic'],
    fetchPage: (page, signal) =>
      api.get('/broadcasts', { query: { ...page, pending: true }, signal }),
  });

export const useBroadcast = (id: string, listed?: BroadcastRead) =>
  useRecordQuery(
    'broadcast',
    id,
    signal => api.get('/broadcasts/{id}', { path: { id }, signal }),
    listed,
  );

export const useBroadcastLog = (filter: QueryOf<'/broadcasts/log'>) =>
  usePagedQuery({
    key: ['broadcast', 'log', filter],
    fetchPage: (page, signal) =>
      api.get('/broadcasts/log', { query: { ...page, ...filter }, signal }),
  });

export const useNextRuns = (query: QueryOf<'/broadcasts/next-runs'>) =>
  useApiQuery(['broadcast', 'nextRuns', query], signal =>
    api.get('/broadcasts/next-runs', { query, signal }),
  );

export const useDeliveryStatus = () =>
  useApiQuery(['broadcast', 'delivery'], signal =>
    api.get('/broadcasts/delivery', { signal }),
  );

export const useCreateBroadcast = () =>
  useRecordMutation('broadcast', (body: BroadcastCreate) =>
    api.post('/broadcasts', { body }),
  );

export const useUpdateBroadcast = () =>
  useRecordMutation(
    'broadcast',
    ({ id, ...body }: BroadcastUpdate & { id: string }) =>
      api.patch('/broadcasts/{id}', { path: { id }, body }),
  );

export const useBroadcastAction = (action: 'pause' | 'resume' | 'resend') =>
  useRecordMutation('broadcast', (id: string) =>
    api.post(`/broadcasts/{id}/${action}`, { path: { id } }),
  );

export const useDeleteBroadcast = () =>
  useApiMutation('broadcast', (id: string) =>
    api.delete('/broadcasts/{id}', { path: { id } }),
  );
