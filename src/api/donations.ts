import { api, type QueryOf } from './client';
import { useApiMutation, useApiQuery, type PagedSource } from './hooks';
import { addListedRecord } from './listedRecords';
import type {
  DonationCreate,
  DonationMove,
  DonationPage,
  DonationRead,
  DonationReenter,
  DonationUpdate,
} from './schema';

export type LedgerFilter = Omit<QueryOf<'/donations'>, 'cursor' | 'limit'>;

export const getDonationKey = ({ id }: { id: string }) =>
  ['donation', 'detail', id] as const;

export const getLedgerSource = (
  filter: LedgerFilter,
): PagedSource<DonationPage> => ({
  key: ['donation', 'list', filter],
  changesWith: ['donor', 'campaign'],
  fetchPage: (page, signal) =>
    api.get('/donations', { query: { ...filter, ...page }, signal }),
});

export function useDonation(id: string, listedDonation?: DonationRead) {
  const query = useApiQuery(
    getDonationKey({ id }),
    signal => api.get('/donations/{id}', { path: { id }, signal }),
    { changesWith: ['donor', 'campaign'] },
  );
  return addListedRecord(query, listedDonation);
}

export const useDonationReplacement = ({ id, voided }: DonationRead) =>
  useApiQuery(
    ['donation', 'replacement', id],
    signal => api.get('/donations/{id}/replacement', { path: { id }, signal }),
    { enabled: voided },
  );

export const useCreateDonation = () =>
  useApiMutation(
    'donation',
    (body: DonationCreate) => api.post('/donations', { body }),
    getDonationKey,
  );

export const useUpdateDonation = () =>
  useApiMutation(
    'donation',
    ({ id, ...body }: DonationUpdate & { id: string }) =>
      api.patch('/donations/{id}', { path: { id }, body }),
    getDonationKey,
  );

export const useVoidDonation = () =>
  useApiMutation(
    'donation',
    ({ id, reason }: { id: string; reason: string }) =>
      api.post('/donations/{id}/void', { path: { id }, body: { reason } }),
    getDonationKey,
  );

export const useMoveDonation = () =>
  useApiMutation(
    'donation',
    ({ id, ...body }: DonationMove & { id: string }) =>
      api.post('/donations/{id}/move', { path: { id }, body }),
    getDonationKey,
  );

/** Voids the donation `replacesId` and creates its replacement in one transaction. */
export const useReenterDonation = () =>
  useApiMutation(
    'donation',
    ({ replacesId, ...body }: DonationReenter & { replacesId: string }) =>
      api.post('/donations/{id}/reenter', { path: { id: replacesId }, body }),
    getDonationKey,
  );
