import { api } from './client';
import { getDonationKey } from './donations';
import { useApiMutation } from './hooks';
import type { DonationReenter } from './schema';

/** Voids the donation `replacesId` and creates its replacement in one transaction. */
export const useReenterDonation = () =>
  useApiMutation(
    'donation',
    ({ replacesId, ...body }: DonationReenter & { replacesId: string }) =>
      api.post('/donations/{id}/reenter', { path: { id: replacesId }, body }),
    getDonationKey,
  );
