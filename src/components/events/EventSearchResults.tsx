import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEventSearch } from '../../api/events';
import type { EventRead } from '../../api/schema';
import { Badge, icons, ListRow, QueryList } from '../ui';
import { formatEventDate, formatRepeat, joinDetails } from './eventLabels';
import { TypeMarker } from './OccurrenceRow';

export function EventSearchResults({ search }: { search: string }) {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useEventSearch(search)}
      getKey={event => event.id}
      renderItem={event => <EventRow event={event} />}
      empty={{
        icon: icons.SearchX,
        tone: 'neutral',
        title: t('common.states.noResults'),
        message: t('events.searchHint'),
      }}
    />
  );
}

function EventRow({ event }: { event: EventRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const occurrenceDate = event.currentOccurrenceDate;
  const isCancelled =
    event.cancelledFrom !== null && event.cancelledFrom <= occurrenceDate;
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails(
        formatEventDate(occurrenceDate),
        event.venue,
        formatRepeat(event.repeat, occurrenceDate),
      )}
      leading={<TypeMarker type={event.type} />}
      trailing={
        isCancelled && <Badge label={t('events.cancelled')} tone="error" />
      }
      onPress={() =>
        navigation.navigate('EventDetail', {
          eventId: event.id,
          occurrenceDate,
        })
      }
    />
  );
}
