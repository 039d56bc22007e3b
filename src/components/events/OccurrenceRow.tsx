import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EventType, OccurrenceRead } from '../../api/schema';
import { radius, tones, useColors } from '../../constants/theme';
import { formatClockTime } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';
import { Badge, ListRow, Text } from '../ui';
import { EVENT_TYPE_TONES, formatRepeat, joinDetails } from './eventLabels';

const TIME_COLUMN_WIDTH = 60;
const MAX_TIME_SCALE = 1.3;

type Props = {
  occurrence: OccurrenceRead;
  /** The day under which the row appears, which is after the start for a multi-day event. */
  date: string;
};

export function OccurrenceRow({ occurrence, date }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { eventId, occurrenceDate, capacity, goingSeats } = occurrence;
  const start = splitInstant(occurrence.start);
  const dayIndex = differenceInCalendarDays(
    parseISO(date),
    parseISO(start.date),
  );
  const width = TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_SCALE);

  function getDetail() {
    if (capacity !== null) {
      return t('events.seatsTaken', { goingSeats, count: capacity });
    }
    return goingSeats > 0
      ? t('events.goingCount', { count: goingSeats })
      : formatRepeat(occurrence.repeat, occurrenceDate);
  }

  return (
    <ListRow
      title={occurrence.title}
      subtitle={joinDetails(occurrence.venue, getDetail())}
      leading={
        <>
          <Text
            variant="caption"
            color="textBody"
            maxFontSizeMultiplier={MAX_TIME_SCALE}
            style={{ width }}
          >
            {dayIndex === 0
              ? formatClockTime(start.time)
              : t('events.dayNumber', { number: dayIndex + 1 })}
          </Text>
          <TypeMarker type={occurrence.type} />
        </>
      }
      trailing={<OccurrenceBadge occurrence={occurrence} />}
      onPress={() =>
        navigation.navigate('EventDetail', {
          eventId,
          occurrenceDate,
          occurrence,
        })
      }
    />
  );
}

export function TypeMarker({ type }: { type: EventType }) {
  const backgroundColor = useColors()[tones[EVENT_TYPE_TONES[type]].text];
  return <View style={[styles.marker, { backgroundColor }]} />;
}

function OccurrenceBadge({ occurrence }: { occurrence: OccurrenceRead }) {
  const { t } = useTranslation();
  if (occurrence.cancelled) {
    return <Badge label={t('events.cancelled')} tone="error" />;
  }
  if (occurrence.seatsLeft === 0) {
    return <Badge label={t('events.full')} tone="warning" />;
  }
  return occurrence.isModified ? <Badge label={t('events.modified')} /> : null;
}

const styles = StyleSheet.create({
  marker: { width: 3, alignSelf: 'stretch', borderRadius: radius.pill },
});
