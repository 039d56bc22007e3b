import { useTranslation } from 'react-i18next';

import type { DonorRead } from '../../api/schema';
import { formatRupees } from '../../utils/numbers';
import { formatPhone } from '../../utils/phones';
import { Avatar, ListRow, Text } from '../ui';

export function DonorRow({
  donor,
  onPress,
}: {
  donor: DonorRead;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const contact = donor.phone
    ? formatPhone(donor.phone)
    : (donor.email ?? donor.address);
  return (
    <ListRow
      leading={<Avatar name={donor.name} />}
      title={donor.name}
      subtitle={contact ?? t('donors.noContact')}
      trailing={
        <>
          <Text
            weight="semibold"
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatRupees(donor.totalAmount)}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {t('donations.count', { count: donor.donationCount })}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}
