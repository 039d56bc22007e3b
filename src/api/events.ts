import { api, type QueryOf } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { addListedRecord } from './listedRecords';
import type {
  EventCreate,
  EventUpdate,
  OccurrenceRead,
  OccurrenceUpdate,
} from './schema';

export type OccurrenceKey = Pick<OccurrenceRead, 'eventId' | 'occurrenceDate'>;
export type CalendarRange = { dateFrom: string; dateTo: string };

function getOccurrencePath({ eventId, occurrenceDate }: OccurrenceKey) {
  return { id: eventId, occurrenceDate };
}

async function fetchOccurrences(range: CalendarRange, signal: AbortSignal) {
  const occurrences: OccurrenceRead[] = [];
  let cursor: string | null = null;
  do {
    const query: QueryOf<'/events/occurrences'> = {
      ...range,
      includeCancelled: true,
      cursor,
    };
    const page = await api.get('/events/occurrences', { query, signal });
    occurrences.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return occurrences;
}

export const useOccurrences = (range: CalendarRange) =>
  useApiQuery(
    ['event', 'occurrences', range],
    signal => fetchOccurrences(range, signal),
    { changesWith: ['rsvp'] },
  );

export const useHolidays = (query: QueryOf<'/events/holidays'>) =>
  useApiQuery(['holiday', query], signal =>
    api.get('/events/holidays', { query, signal }),
  );

export const useEventSearch = (search: string) =>
  usePagedQuery({
    key: ['event', 'search', search],
    fetchPage: (page, signal) =>
      api.get('/events', { query: { ...page, search }, signal }),
  });

export const useEvent = (id: string) =>
  useApiQuery(['event', 'detail', id], signal =>
    api.get('/events/{id}', { path: { id }, signal }),
  );

export function useOccurrence(
  key: OccurrenceKey,
  listedOccurrence?: OccurrenceRead,
) {
  const path = getOccurrencePath(key);
  const query = useApiQuery(
    ['event', 'occurrence', path],
    signal =>
      api.get('/events/{id}/occurrences/{occurrenceDate}', { path, signal }),
    { changesWith: ['rsvp'] },
  );
  return addListedRecord(query, listedOccurrence);
}

/** Never cached: a confirmation must name the RSVPs of this moment. */
export const fetchAffectedRsvps = (id: string, query: Partial<CalendarRange>) =>
  api.get('/events/{id}/affected-rsvps', { path: { id }, query });

export const useCreateEvent = () =>
  useApiMutation('event', (body: EventCreate) => api.post('/events', { body }));

export const useUpdateEvent = () =>
  useApiMutation('event', ({ id, ...body }: EventUpdate & { id: string }) =>
    api.patch('/events/{id}', { path: { id }, body }),
  );

export const useDeleteEvent = () =>
  useApiMutation('event', (id: string) =>
    api.delete('/events/{id}', { path: { id } }),
  );

/** Cancels the given occurrence and all later ones. */
export const useCancelSeries = () =>
  useApiMutation('event', ({ eventId, occurrenceDate }: OccurrenceKey) =>
    api.post('/events/{id}/cancel', {
      path: { id: eventId },
      body: { dateFrom: occurrenceDate },
    }),
  );

export const useRestoreSeries = () =>
  useApiMutation('event', (id: string) =>
    api.post('/events/{id}/restore', { path: { id } }),
  );

export const useUpdateOccurrence = () =>
  useApiMutation(
    'event',
    ({ key, body }: { key: OccurrenceKey; body: OccurrenceUpdate }) =>
      api.patch('/events/{id}/occurrences/{occurrenceDate}', {
        path: getOccurrencePath(key),
        body,
      }),
  );

export const useCancelOccurrence = () =>
  useApiMutation('event', (key: OccurrenceKey) =>
    api.post('/events/{id}/occurrences/{occurrenceDate}/cancel', {
      path: getOccurrencePath(key),
    }),
  );

export const useRestoreOccurrence = () =>
  useApiMutation('event', (key: OccurrenceKey) =>
    api.post('/events/{id}/occurrences/{occurrenceDate}/restore', {
      path: getOccurrencePath(key),
    }),
  );
