import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DonorRead } from '../../api/schema';
import { DonorPicker } from '../../components/donors/DonorPicker';

export function DonorMergeSearchScreen({
  route,
}: StaticScreenProps<{ donor: DonorRead }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { donor } = route.params;
  return (
    <DonorPicker
      title={t('donors.merge.searchTitle')}
      excludedId={donor.id}
      onPick={other =>
        navigation.navigate('DonorMerge', { donors: [donor, other] })
      }
    />
  );
}
