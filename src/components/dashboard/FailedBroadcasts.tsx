import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BroadcastSummary } from '../../api/schema';
import { useOpenModule } from '../../utils/useOpenModule';
import { ActionRow, icons, RowGroup } from '../ui';

export function FailedBroadcasts({
  summary: { failed, failedCount },
}: {
  summary: BroadcastSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModule = useOpenModule();
  const [first] = failed;
  if (!first) {
    return null;
  }
  return (
    <RowGroup>
      <ActionRow
        icon={icons.BellOff}
        tone="error"
        label={t('dashboard.failedBroadcasts', { count: failedCount })}
        subtitle={failed.map(broadcast => broadcast.title).join(', ')}
        hasChevron
        onPress={() =>
          failedCount === 1
            ? navigation.navigate('BroadcastDetail', { id: first.id })
            : openModule('Broadcasts')
        }
      />
    </RowGroup>
  );
}
