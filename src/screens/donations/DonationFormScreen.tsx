import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DonationRead } from '../../api/schema';
import { Screen } from '../../components/ui';

export function DonationFormScreen(
  _: StaticScreenProps<{ donation?: DonationRead }>,
) {
  const { t } = useTranslation();
  return <Screen title={t('donations.add')} leading="close" />;
}
