import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVoidDonation } from '../../api/donations';
import fieldLimits from '../../api/fieldLimits.json';
import type { DonationRead } from '../../api/schema';
import {
  ActionRow,
  icons,
  Note,
  ReasonSheet,
  RowGroup,
  showToast,
} from '../ui';

/** The ways to correct a donation that is not voided. */
export function DonationActions({ donation }: { donation: DonationRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const voidDonation = useVoidDonation();
  const [isVoiding, setIsVoiding] = useState(false);

  async function submitVoid(reason: string) {
    await voidDonation.mutateAsync({ id: donation.id, reason });
    showToast(t('donations.void.done'));
  }

  return (
    <>
      {donation.receiptNo && (
        <Note icon={icons.Lock} message={t('errors.donation_has_receipt')} />
      )}
      <RowGroup>
        {donation.donorId && (
          <ActionRow
            icon={icons.ArrowLeftRight}
            label={t('donors.move.action')}
            requiresOnline
            onPress={() => navigation.navigate('DonationMove', { donation })}
          />
        )}
        {donation.receiptNo && (
          <ActionRow
            icon={icons.RotateCcw}
            label={t('donations.reenter.action')}
            subtitle={t('donations.reenter.hint')}
            requiresOnline
            onPress={() =>
              navigation.navigate('DonationForm', { donation, isReentry: true })
            }
          />
        )}
        <ActionRow
          icon={icons.Ban}
          tone="error"
          label={t('donations.void.action')}
          requiresOnline
          onPress={() => setIsVoiding(true)}
        />
      </RowGroup>
      <ReasonSheet
        title={t('donations.void.title', { amount: donation.amount })}
        message={t('donations.void.message')}
        label={t('donations.void.reason')}
        limits={fieldLimits.DonationVoid.reason}
        confirmLabel={t('donations.void.confirm')}
        isVisible={isVoiding}
        onClose={() => setIsVoiding(false)}
        onSubmit={submitVoid}
      />
    </>
  );
}
