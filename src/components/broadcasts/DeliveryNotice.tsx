import { useTranslation } from 'react-i18next';

import { icons, Notice } from '../ui';

/** Says that the server has no push sender. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={icons.BellOff}
      title={t('broadcasts.notConnected.title')}
      message={t('broadcasts.notConnected.message')}
    />
  );
}
