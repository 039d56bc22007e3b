import { api, type QueryOf } from './client';
import {
  useApiMutation,
  useApiQuery,
  type Page,
  type PagedSource,
} from './hooks';
import { useRecordMutation } from './listedRecords';
import type {
  Programme,
  RegistrationCreate,
  RegistrationRead,
  RegistrationStatus,
} from './schema';

const ACTION_BY_STATUS = {
  new: 'reopen',
  confirmed: 'confirm',
  waitlisted: 'waitlist',
  cancelled: 'cancel',
} as const;

export const getRegistrationSource = (
  filter: QueryOf<'/registrations'>,
): PagedSource<Page<RegistrationRead>> => ({
  key: ['registration', 'list', filter],
  fetchPage: (page, signal) =>
    api.get('/registrations', { query: { ...filter, ...page }, signal }),
});

export const useRegistrationCounts = (
  query: QueryOf<'/registrations/counts'>,
) =>
  useApiQuery(['registration', 'counts', query], signal =>
    api.get('/registrations/counts', { query, signal }),
  );

/** The distinct labels of recent sessions, latest first. */
export function useSessionLabels(programme: Programme | undefined): string[] {
  const { data } = useApiQuery(
    ['registration', 'sessions', { programme }],
    signal =>
      api.get('/registrations/sessions', { query: { programme }, signal }),
  );
  return [...new Set(data?.items.map(item => item.sessionLabel))];
}

export const useCreateRegistration = () =>
  useApiMutation('registration', (body: RegistrationCreate) =>
    api.post('/registrations', { body }),
  );

export const useSetRegistrationStatus = () =>
  useRecordMutation(
    'registration',
    ({ id, status }: { id: string; status: RegistrationStatus }) =>
      api.post(`/registrations/{id}/${ACTION_BY_STATUS[status]}`, {
        path: { id },
      }),
  );
