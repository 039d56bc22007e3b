import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../constants/theme';
import { Column } from './layout';

const LINE_WIDTHS = ['70%', '55%', '80%', '60%', '75%', '50%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-label={t('common.loading')} aria-busy>
      {LINE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <Column grow gap="sm">
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </Column>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    width: 48,
    height: 48,
    borderRadius: radius.control,
    backgroundColor: colors.border,
    opacity: 0.6,
  },
  line: {
    width: '35%',
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    opacity: 0.6,
  },
}));
