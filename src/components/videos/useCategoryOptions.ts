import { useTranslation } from 'react-i18next';

import { videoCategoryValues } from '../../api/schema';

export function useCategoryOptions() {
  const { t } = useTranslation();
  return videoCategoryValues.map(value => ({
    value,
    label: t(`videos.categories.${value}`),
  }));
}
