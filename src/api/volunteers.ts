import { api, type QueryOf } from './client';
import {
  useApiMutation,
  useApiQuery,
  type Page,
  type PagedSource,
} from './hooks';
import { useRecordMutation, useRecordQuery } from './listedRecords';
import type { VolunteerCreate, VolunteerRead } from './schema';

export const getVolunteerSource = (
  filter: QueryOf<'/volunteers'>,
): PagedSource<Page<VolunteerRead>> => ({
  key: ['volunteer', 'list', filter],
  fetchPage: (page, signal) =>
    api.get('/volunteers', { query: { ...filter, ...page }, signal }),
});

export const useVolunteerCounts = (query: QueryOf<'/volunteers/counts'>) =>
  useApiQuery(['volunteer', 'counts', query], signal =>
    api.get('/volunteers/counts', { query, signal }),
  );

export const useVolunteer = (volunteer: VolunteerRead) =>
  useRecordQuery(
    'volunteer',
    volunteer.id,
    signal =>
      api.get('/volunteers/{id}', { path: { id: volunteer.id }, signal }),
    volunteer,
  );

export const useCreateVolunteer = () =>
  useApiMutation('volunteer', (body: VolunteerCreate) =>
    api.post('/volunteers', { body }),
  );

export const useApproveVolunteer = () =>
  useRecordMutation('volunteer', (id: string) =>
    api.post('/volunteers/{id}/approve', { path: { id } }),
  );

export const useRejectVolunteer = () =>
  useRecordMutation(
    'volunteer',
    ({ id, reason }: { id: string; reason: string }) =>
      api.post('/volunteers/{id}/reject', { path: { id }, body: { reason } }),
  );

export const useReopenVolunteer = () =>
  useRecordMutation('volunteer', (id: string) =>
    api.post('/volunteers/{id}/reopen', { path: { id } }),
  );
