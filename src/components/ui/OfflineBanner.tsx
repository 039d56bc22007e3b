import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '../../constants/theme';
import { useIsOnline } from '../../offline/connectivity';
import { getLastSyncTime } from '../../offline/lastSync';
import { formatDayTime } from '../../utils/dateFormats';
import { Icon } from './Icon';
import * as icons from './icons';
import { Text } from './Text';

/** `message` replaces the line about the last sync, where nothing synced is shown. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  const lastSyncTime = getLastSyncTime();
  const syncMessage = lastSyncTime
    ? t('common.offline.lastSync', { time: formatDayTime(lastSyncTime) })
    : t('common.offline.actionDisabled');
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={icons.CloudOff} size={16} color="warningText" />
      <Text variant="small" color="warningText" maxFontSizeMultiplier={1.3}>
        <Text
          variant="small"
          weight="bold"
          color="warningText"
          maxFontSizeMultiplier={1.3}
        >
          {t('common.offline.title')}
        </Text>{' '}
        {message ?? syncMessage}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningSurface,
  },
}));
