import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';
import { Badge, Button, ListSectionHeader, Row } from '../ui';
import { OccurrenceRow } from './OccurrenceRow';
import type { CalendarDay } from './useCalendarDays';

export function DayHeader({ day }: { day: CalendarDay }) {
  const styles = useStyles();
  return (
    <ListSectionHeader
      title={formatDate(day.date, 'EEEE d MMMM')}
      trailing={
        <Row gap="xs" wrap style={styles.holidays}>
          {day.holidayNames.map(name => (
            <Badge key={name} label={name} tone="warning" />
          ))}
        </Row>
      }
    />
  );
}

/** A day's occurrences. Cancelled ones appear on request, so that they can be restored. */
export function DayOccurrences({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsCancelled, setShowsCancelled] = useRecyclingState(false, [
    day.date,
  ]);
  const { occurrences, cancelledOccurrences } = day;
  const shownOccurrences = showsCancelled
    ? [...occurrences, ...cancelledOccurrences]
    : occurrences;

  return (
    <>
      {shownOccurrences.map((occurrence, index) => (
        <View
          key={occurrence.eventId + occurrence.occurrenceDate}
          style={index > 0 && styles.separated}
        >
          <OccurrenceRow occurrence={occurrence} date={day.date} />
        </View>
      ))}
      {cancelledOccurrences.length > 0 && !showsCancelled && (
        <Button
          variant="link"
          label={t('events.showCancelled', {
            count: cancelledOccurrences.length,
          })}
          onPress={() => setShowsCancelled(true)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  holidays: { flexShrink: 1, minHeight: spacing.xl },
  separated: { borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
}));
