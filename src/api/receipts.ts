import { api } from './client';
import { getDonationKey, type LedgerFilter } from './donations';
import { useApiMutation, useApiQuery, type PagedSource } from './hooks';
import type {
  DonationPage,
  DonationRead,
  ReceiptSettingsRead,
  ReceiptSettingsUpdate,
} from './schema';

// The server waits up to 10 s for each step of the SMTP exchange.
const EMAIL_TIMEOUT_MS = 60_000;

const getSettingsKey = () => ['receipt_settings'] as const;

export const hasTrustDetails = ({
  trustName,
  regNumber,
}: ReceiptSettingsRead) => trustName !== null && regNumber !== null;

export const canGetReceipt = (donation: DonationRead) =>
  !(
    donation.receiptNo ||
    donation.paperReceiptNo ||
    donation.isDonationBox ||
    donation.voided
  );

export const fetchReceiptSettings = (signal?: AbortSignal) =>
  api.get('/settings/receipt', { signal });

export const useReceiptSettings = () =>
  useApiQuery(getSettingsKey(), fetchReceiptSettings, {
    changesWith: ['donation'],
  });

export const useUpdateReceiptSettings = () =>
  useApiMutation(
    'receipt_settings',
    (body: ReceiptSettingsUpdate) => api.patch('/settings/receipt', { body }),
    getSettingsKey,
  );

export const useConfirmReceiptSequence = () =>
  useApiMutation(
    'receipt_settings',
    (nextSeq: number) =>
      api.post('/settings/receipt/confirm-sequence', { body: { nextSeq } }),
    getSettingsKey,
  );

export const generateReceipt = (id: string) =>
  api.post('/donations/{id}/receipt', { path: { id } });

export const useGenerateReceipt = () =>
  useApiMutation('donation', generateReceipt, getDonationKey);

export const useEmailReceipt = () =>
  useApiMutation(
    'donation',
    ({ id, email }: { id: string; email: string }) =>
      api.post('/donations/{id}/email-receipt', {
        path: { id },
        body: { email },
        timeout: EMAIL_TIMEOUT_MS,
      }),
    getDonationKey,
  );

export const getMissingReceiptSource = (
  filter: LedgerFilter,
): PagedSource<DonationPage> => ({
  key: ['donation', 'missingReceipts', filter],
  changesWith: ['donor', 'campaign'],
  fetchPage: (page, signal) =>
    api.get('/donations/missing-receipts', {
      query: { ...filter, ...page },
      signal,
    }),
});
