import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateDonation, useUpdateDonation } from '../../api/donations';
import { useReenterDonation } from '../../api/reentry';
import { hasErrorCode } from '../../api/errors';
import type { DonationRead } from '../../api/schema';
import { getErrorText } from '../../i18n/errorText';
import { useConfirm } from '../ui';
import { buildDonationBody, type DonationValues } from './schema';

/** Returns the function that creates a donation, or edits or replaces `donation`. */
export function useSaveDonation(donation: DonationRead | undefined) {
  const { t } = useTranslation();
  const confirm = useConfirm();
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

  return async (
    values: DonationValues,
    newId: string,
  ): Promise<DonationRead | null> => {
    try {
      return await sendRequest(values, newId);
    } catch (error) {
      if (!hasErrorCode(error, 'cash_limit_exceeded')) {
        throw error;
      }
      const isAcknowledged = await confirm({
        title: t('donationForm.cashLimitTitle'),
        message: getErrorText(error),
        confirmLabel: t('donationForm.cashLimitConfirm'),
        isDestructive: true,
      });
      if (!isAcknowledged) {
        return null;
      }
      acknowledgedValues.current = JSON.stringify(values);
      return sendRequest(values, newId);
    }
  };
}
