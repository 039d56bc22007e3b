import { api, type QueryOf } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type { BroadcastCreate, BroadcastRead, BroadcastUpdate } from './schema';

const getBroadcastKey = ({ id }: Pick<BroadcastRead, 'id'>) =>
  ['broadcast', 'detail', id] as const;

export const usePendingBroadcasts = () =>
  usePagedQuery({
    key: ['broadcast', 'pending'],
    changesWith: ['topic'],
    fetchPage: (page, signal) =>
      api.get('/broadcasts', { query: { ...page, pending: true }, signal }),
  });

export const useBroadcast = (id: string) =>
  useApiQuery(
    getBroadcastKey({ id }),
    signal => api.get('/broadcasts/{id}', { path: { id }, signal }),
    { changesWith: ['topic'] },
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
  useApiMutation(
    'broadcast',
    (body: BroadcastCreate) => api.post('/broadcasts', { body }),
    getBroadcastKey,
  );

export const useUpdateBroadcast = () =>
  useApiMutation(
    'broadcast',
    ({ id, ...body }: BroadcastUpdate & { id: string }) =>
      api.patch('/broadcasts/{id}', { path: { id }, body }),
    getBroadcastKey,
  );

export const useBroadcastAction = (action: 'pause' | 'resume' | 'resend') =>
  useApiMutation(
    'broadcast',
    (id: string) => api.post(`/broadcasts/{id}/${action}`, { path: { id } }),
    getBroadcastKey,
  );

export const useDeleteBroadcast = () =>
  useApiMutation('broadcast', (id: string) =>
    api.delete('/broadcasts/{id}', { path: { id } }),
  );
