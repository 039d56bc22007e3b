import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  BroadcastSummary,
  EventSummary,
  OccurrenceRead,
} from '../../api/schema';
import { createStyles, radius } from '../../constants/theme';
import { formatDate, formatDayTime, formatTime } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';
import { useOpenModule } from '../../utils/useOpenModule';
import {
  ActionRow,
  Button,
  icons,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '../ui';

const TILE_SIZE = 44;

type Props = { events: EventSummary; nextBroadcast?: BroadcastSummary['next'] };

export function ComingUp({ events: { upcoming }, nextBroadcast }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModule = useOpenModule();
  return (
    <>
      <SectionHeader
        title={t('dashboard.comingUp')}
        trailing={
          <Button
            variant="link"
            label={t('dashboard.calendar')}
            onPress={() => openModule('Events')}
          />
        }
      />
      <RowGroup>
        {upcoming.map(occurrence => (
          <OccurrenceRow key={occurrence.eventId} occurrence={occurrence} />
        ))}
        {upcoming.length === 0 && (
          <ActionRow
            icon={icons.CalendarDays}
            label={t('dashboard.planEvent')}
            subtitle={t('dashboard.noEvents')}
            hasChevron
            requiresOnline
            onPress={() => navigation.navigate('EventForm', {})}
          />
        )}
        {nextBroadcast && (
          <ListRow
            leading={
              <IconTile icon={icons.Bell} tone="warning" size={TILE_SIZE} />
            }
            title={nextBroadcast.title}
            subtitle={t('dashboard.nextPush', {
              time: formatDayTime(nextBroadcast.nextRunAt),
            })}
            onPress={() =>
              navigation.navigate('BroadcastDetail', { id: nextBroadcast.id })
            }
          />
        )}
      </RowGroup>
    </>
  );
}

function OccurrenceRow({ occurrence }: { occurrence: OccurrenceRead }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { eventId, occurrenceDate, title, start, venue, capacity, goingSeats } =
    occurrence;
  const { date } = splitInstant(start);
  const detail =
    capacity === null ? venue : t('dashboard.seats', { goingSeats, capacity });
  return (
    <ListRow
      leading={
        <View style={styles.dateTile}>
          <Text
            variant="caption"
            weight="semibold"
            color="primaryText"
            maxFontSizeMultiplier={1}
            style={styles.month}
          >
            {formatDate(date, 'MMM')}
          </Text>
          <Text
            weight="bold"
            color="primaryText"
            maxFontSizeMultiplier={1}
            style={styles.day}
          >
            {formatDate(date, 'd')}
          </Text>
        </View>
      }
      title={title}
      subtitle={[formatTime(start), detail].filter(Boolean).join(' · ')}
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

const useStyles = createStyles(colors => ({
  dateTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
    backgroundColor: colors.primarySurface,
  },
  month: { textTransform: 'uppercase' },
  day: { lineHeight: 18 },
}));
