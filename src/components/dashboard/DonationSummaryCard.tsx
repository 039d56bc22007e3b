import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DonationSummary } from '../../api/schema';
import { createStyles, radius, spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';
import { getToday } from '../../utils/dates';
import { formatRupees } from '../../utils/numbers';
import { useOpenModule } from '../../utils/useOpenModule';
import { Column, Icon, icons, Row, Text, Touchable } from '../ui';

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

export function DonationSummaryCard({ summary }: { summary: DonationSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openModule = useOpenModule();
  const { recentDays } = summary;
  // A cached summary describes the day on which it was fetched.
  const summaryDate = recentDays.at(-1)?.date ?? getToday();
  const maxAmount = Math.max(1, ...recentDays.map(day => day.totalAmount));

  return (
    <Touchable style={styles.card} onPress={() => openModule('Donations')}>
      <Row justify="space-between">
        <Text variant="small" weight="medium" color="onFill">
          {t('dashboard.monthTitle', {
            month: formatDate(summaryDate, 'MMMM'),
          })}
        </Text>
        <Icon icon={icons.ChevronRight} color="onFill" />
      </Row>
      <Text
        variant="display"
        color="onFill"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatRupees(summary.monthAmount)}
      </Text>
      <Row align="flex-end">
        <Column grow>
          <Text variant="small" color="onFill">
            {t('donations.count', { count: summary.monthDonationCount })}
          </Text>
          <Text variant="small" color="onFill">
            {summaryDate === getToday()
              ? t('dashboard.todayAmount', { amount: summary.todayAmount })
              : t('dashboard.dayAmount', {
                  amount: summary.todayAmount,
                  date: formatDate(summaryDate, 'd MMM'),
                })}
          </Text>
        </Column>
        <Row aria-hidden gap="xs" align="flex-end">
          {recentDays.map(({ date, totalAmount }) => (
            <View
              key={date}
              style={[
                styles.bar,
                date === summaryDate && styles.lastBar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (totalAmount / maxAmount) * CHART_HEIGHT,
                  ),
                },
              ]}
            />
          ))}
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryFill,
  },
  bar: { width: 14, borderRadius: 3, backgroundColor: colors.onFillMuted },
  lastBar: { backgroundColor: colors.onFill },
}));
