import { useRef } from 'react';

import {
  useCreateDonation,
  useReenterDonation,
  useUpdateDonation,
} from '../../api/donations';
import type { DonationRead } from '../../api/schema';
import { useCashLimitPrompt } from '../donations/useCashLimitPrompt';
import { buildDonationBody, type DonationValues } from './schema';

/** Returns the function that creates a donation, or edits or replaces `donation`. */
export function useSaveDonation(donation: DonationRead | undefined) {
  const sendWithCashPrompt = useCashLimitPrompt();
  const createDonation = useCreateDonation();
  const updateDonation = useUpdateDonation();
  const reenterDonation = useReenterDonation();
  // A retry of acknowledged values must repeat the same request to be recognised as a replay.
  const acknowledgedValues = useRef<string | null>(null);

  function sendRequest(values: DonationValues, newId: string) {
    const cashLimitAcknowledged =
      acknowledgedValues.current === JSON.stringify(values);
    const body = { ...buildDonationBody(values), cashLimitAcknowledged };
    if (!donation) {
      return createDonation.mutateAsync({ ...body, id: newId });
    }
    if (!values.isReentry) {
      return updateDonation.mutateAsync({ ...body, id: donation.id });
    }
    return reenterDonation.mutateAsync({
      ...body,
      id: newId,
      replacesId: donation.id,
      voidReason: values.voidReason,
    });
  }

  return (values: DonationValues, newId: string) =>
    sendWithCashPrompt(isAcknowledged => {
      if (isAcknowledged) {
        acknowledgedValues.current = JSON.stringify(values);
      }
      return sendRequest(values, newId);
    });
}
