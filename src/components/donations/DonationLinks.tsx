import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDonationReplacement } from '../../api/donations';
import type { DonationRead } from '../../api/schema';
import { formatRupees } from '../../utils/numbers';
import { ActionRow, icons, RowGroup } from '../ui';

/** Opens the records that belong to a donation: its donor, its corrections and its history. */
export function DonationLinks({ donation }: { donation: DonationRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replacement = useDonationReplacement(donation).data;
  const { donorId, replacesId } = donation;
  const openDonation = (id: string) =>
    navigation.dispatch(StackActions.push('DonationDetail', { id }));
  return (
    <RowGroup>
      {replacement && (
        <ActionRow
          icon={icons.ArrowRight}
          label={t('donations.reenter.replacement')}
          subtitle={formatRupees(replacement.amount)}
          hasChevron
          onPress={() => openDonation(replacement.id)}
        />
      )}
      {replacesId && (
        <ActionRow
          icon={icons.Undo2}
          label={t('donations.reenter.original')}
          hasChevron
          onPress={() => openDonation(replacesId)}
        />
      )}
      {donorId && (
        <ActionRow
          icon={icons.User}
          label={t('donations.viewDonor')}
          hasChevron
          onPress={() => navigation.navigate('DonorDetail', { id: donorId })}
        />
      )}
      <ActionRow
        icon={icons.History}
        label={t('donations.history')}
        hasChevron
        onPress={() =>
          navigation.navigate('AuditLog', { entityId: donation.id })
        }
      />
    </RowGroup>
  );
}
