import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type {
  BioUpdate,
  CounterKey,
  CounterUpdate,
  MoveBody,
  TrusteeCreate,
  TrusteeUpdate,
} from './schema';

const BIO_KEY = ['bio'] as const;

export const useCounters = () =>
  useApiQuery(
    ['impact_counter'],
    signal => api.get('/impact/counters', { signal }),
    { changesWith: ['donation', 'volunteer'] },
  );

export const useUpdateCounter = () =>
  useApiMutation(
    'impact_counter',
    ({ key, ...body }: CounterUpdate & { key: CounterKey }) =>
      api.patch('/impact/counters/{key}', { path: { key }, body }),
  );

export const useBio = () =>
  useApiQuery(BIO_KEY, signal => api.get('/impact/bio', { signal }));

export const useUpdateBio = () =>
  useApiMutation(
    'bio',
    (body: BioUpdate) => api.patch('/impact/bio', { body }),
    () => BIO_KEY,
  );

export const useTrustees = () =>
  usePagedQuery({
    key: ['trustee', 'list'],
    fetchPage: (query, signal) =>
      api.get('/impact/trustees', { query, signal }),
  });

export const useCreateTrustee = () =>
  useApiMutation('trustee', (body: TrusteeCreate) =>
    api.post('/impact/trustees', { body }),
  );

export const useUpdateTrustee = () =>
  useApiMutation('trustee', ({ id, ...body }: TrusteeUpdate & { id: string }) =>
    api.patch('/impact/trustees/{id}', { path: { id }, body }),
  );

export const useMoveTrustee = () =>
  useApiMutation('trustee', ({ id, ...body }: MoveBody & { id: string }) =>
    api.post('/impact/trustees/{id}/move', { path: { id }, body }),
  );

export const useDeleteTrustee = () =>
  useApiMutation('trustee', (id: string) =>
    api.delete('/impact/trustees/{id}', { path: { id } }),
  );
