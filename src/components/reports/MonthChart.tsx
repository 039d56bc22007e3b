import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthTotals } from '../../api/schema';
import { createStyles, spacing } from '../../constants/theme';
import { formatDate, formatTaxYear } from '../../utils/dateFormats';
import { Row, Text, useColumnCount } from '../ui';
import { formatAxisAmount, getAxisTop } from './chartScale';

const PLOT_HEIGHT = 132;
const AXIS_WIDTH = 36;
const AXIS_LABEL_HEIGHT = 18;
const MIN_BAR_HEIGHT = 2;
// The width in which twelve month names fit; below it, every second one is shown.
const WIDTH_FOR_ALL_LABELS = 280;

type Props = { months: MonthTotals[]; taxYear: number };

/** A pair of bars for each month: the year before, then `taxYear`. */
export function MonthChart({ months, taxYear }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelStep = useColumnCount(WIDTH_FOR_ALL_LABELS) > 1 ? 1 : 2;
  const axisTop = getAxisTop(
    Math.max(
      ...months.flatMap(month => [
        month.totalAmount,
        month.previousYear.totalAmount,
      ]),
    ),
  );
  const getBarSize = (amount: number) => ({
    height:
      amount && Math.max(MIN_BAR_HEIGHT, (amount / axisTop) * PLOT_HEIGHT),
  });

  return (
    <View>
      <View style={styles.plot}>
        <View aria-hidden style={styles.grid}>
          {[axisTop, axisTop / 2, 0].map(amount => (
            <View key={amount} style={styles.gridRow}>
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1}
                numberOfLines={1}
                style={styles.axisLabel}
              >
                {formatAxisAmount(amount)}
              </Text>
              <View style={styles.gridLine} />
            </View>
          ))}
        </View>
        {months.map(({ month, totalAmount, previousYear }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={t('reports.months.description', {
              month: formatDate(month, 'MMMM'),
              amount: totalAmount,
              previousAmount: previousYear.totalAmount,
            })}
            style={styles.month}
          >
            <View
              style={[
                styles.bar,
                styles.previous,
                getBarSize(previousYear.totalAmount),
              ]}
            />
            <View
              style={[styles.bar, styles.current, getBarSize(totalAmount)]}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.monthLabels}>
        {months
          .filter((_, index) => index % labelStep === 0)
          .map(({ month }) => (
            <Text
              key={month}
              variant="caption"
              color="textSecondary"
              align={labelStep === 1 ? 'center' : 'left'}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              style={styles.monthLabel}
            >
              {formatDate(month, 'MMM')}
            </Text>
          ))}
      </View>
      <Row aria-hidden justify="center" wrap>
        <View style={[styles.swatch, styles.previous]} />
        <Text variant="caption" color="textBody" style={styles.legendLabel}>
          {formatTaxYear(taxYear - 1)}
        </Text>
        <View style={[styles.swatch, styles.current]} />
        <Text variant="caption" color="textBody">
          {formatTaxYear(taxYear)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  plot: {
    flexDirection: 'row',
    height: PLOT_HEIGHT,
    marginTop: spacing.md,
    paddingLeft: AXIS_WIDTH,
  },
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -AXIS_LABEL_HEIGHT / 2,
    bottom: -AXIS_LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  gridRow: {
    flexDirection: 'row',
    alignItems: 'center',
    height: AXIS_LABEL_HEIGHT,
  },
  axisLabel: { width: AXIS_WIDTH },
  gridLine: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
  },
  bar: { width: '36%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  previous: { backgroundColor: colors.inputBorder },
  current: { backgroundColor: colors.primaryText },
  monthLabels: {
    flexDirection: 'row',
    paddingLeft: AXIS_WIDTH,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  monthLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  legendLabel: { marginRight: spacing.sm },
}));
