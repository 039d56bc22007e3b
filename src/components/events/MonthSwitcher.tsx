import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';
import { getToday, transformDate } from '../../utils/dates';
import { Button, IconButton, icons, Row, Text } from '../ui';

export type DateSelection = { date: string; onChange(date: string): void };

export function MonthSwitcher({ date, onChange }: DateSelection) {
  const { t } = useTranslation();
  const today = getToday();
  const isCurrentMonth = (day: string) => day.slice(0, 7) === today.slice(0, 7);

  function shiftMonth(monthCount: number) {
    const firstDate = transformDate(date, day =>
      startOfMonth(addMonths(day, monthCount)),
    );
    onChange(isCurrentMonth(firstDate) ? today : firstDate);
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Text
        role="heading"
        aria-live="polite"
        variant="subheading"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {formatDate(date, 'LLLL yyyy')}
      </Text>
      {!isCurrentMonth(date) && (
        <Button
          variant="link"
          label={t('common.today')}
          onPress={() => onChange(today)}
        />
      )}
      <IconButton
        icon={icons.ChevronLeft}
        label={t('events.previousMonth')}
        onPress={() => shiftMonth(-1)}
      />
      <IconButton
        icon={icons.ChevronRight}
        label={t('events.nextMonth')}
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
