import { api, type QueryOf } from './client';
import {
  useApiMutation,
  useApiQuery,
  type Page,
  type PagedSource,
} from './hooks';
import { addListedRecord } from './listedRecords';
import type { DonorRead, DonorUpdate } from './schema';

export type DonorFilter = Omit<QueryOf<'/donors'>, 'cursor' | 'limit'>;
type DonorPair = { id: string; duplicateId: string };

// Donations create donors and change their totals.
const changesWith = ['donation'];

const getDonorKey = ({ id }: { id: string }) =>
  ['donor', 'detail', id] as const;

export const getDonorSource = (
  filter: DonorFilter,
): PagedSource<Page<DonorRead>> => ({
  key: ['donor', 'list', filter],
  changesWith,
  fetchPage: (page, signal) =>
    api.get('/donors', { query: { ...filter, ...page }, signal }),
});

export function useDonor(id: string, listedDonor?: DonorRead) {
  const query = useApiQuery(
    getDonorKey({ id }),
    signal => api.get('/donors/{id}', { path: { id }, signal }),
    { changesWith },
  );
  return addListedRecord(query, listedDonor);
}

export const useDonorTaxYears = (id: string) =>
  useApiQuery(
    ['donor', 'taxYears', id],
    signal => api.get('/donors/{id}/tax-years', { path: { id }, signal }),
    { changesWith },
  );

export const useUpdateDonor = () =>
  useApiMutation(
    'donor',
    ({ id, ...body }: DonorUpdate & { id: string }) =>
      api.patch('/donors/{id}', { path: { id }, body }),
    getDonorKey,
  );

export const useMergeDonors = () =>
  useApiMutation(
    'donor',
    ({ id, ...body }: DonorPair) =>
      api.post('/donors/{id}/merge', { path: { id }, body }),
    getDonorKey,
  );

export const useMarkDonorsDistinct = () =>
  useApiMutation('donor', ({ id, ...body }: DonorPair) =>
    api.post('/donors/{id}/mark-distinct', { path: { id }, body }),
  );
