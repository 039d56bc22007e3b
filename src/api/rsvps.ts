import { api, type QueryOf } from './client';
import { useApiMutation, type Page, type PagedSource } from './hooks';
import type { RsvpCreate, RsvpRead } from './schema';

export type RsvpFilter = Omit<QueryOf<'/rsvps'>, 'cursor' | 'limit'>;

export function getRsvpSource(filter: RsvpFilter): PagedSource<Page<RsvpRead>> {
  return {
    key: ['rsvp', 'list', filter],
    changesWith: ['event'],
    fetchPage: (page, signal) =>
      api.get('/rsvps', { query: { ...filter, ...page }, signal }),
  };
}

export const useCreateRsvp = () =>
  useApiMutation('rsvp', (body: RsvpCreate) => api.post('/rsvps', { body }));

export const useCancelRsvp = () =>
  useApiMutation('rsvp', (id: string) =>
    api.post('/rsvps/{id}/cancel', { path: { id } }),
  );
