import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OccurrenceKey } from '../../api/events';
import { usePagedQuery } from '../../api/hooks';
import { getRsvpSource } from '../../api/rsvps';
import type { RsvpRead, RsvpStatus } from '../../api/schema';
import { icons } from '../ui';

/** The filter, rows and selection that the attendee list and the table each need. */
export function useAttendees(
  { eventId, occurrenceDate }: OccurrenceKey,
  { acceptsRsvps }: { acceptsRsvps: boolean },
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<RsvpStatus>();
  const [search, setSearch] = useState<string>();
  const [selectedId, setSelectedId] = useState<string>();
  const filter = { eventId, occurrenceDate, status, search };
  const query = usePagedQuery(getRsvpSource(filter));
  const addAction = acceptsRsvps
    ? {
        label: t('rsvps.add'),
        onPress: () =>
          navigation.navigate('RsvpForm', { eventId, occurrenceDate }),
      }
    : undefined;

  return {
    filter,
    addAction,
    selectRsvp: (rsvp: RsvpRead) => setSelectedId(rsvp.id),
    filterProps: { status, onStatusChange: setStatus, onSearch: setSearch },
    sheetProps: {
      rsvp: query.data?.find(rsvp => rsvp.id === selectedId),
      onClose: () => setSelectedId(undefined),
    },
    listProps: {
      query,
      getKey: (rsvp: RsvpRead) => rsvp.id,
      isFiltered: Boolean(status || search),
      empty: {
        icon: icons.Users,
        title: t('rsvps.empty'),
        message: acceptsRsvps ? t('rsvps.emptyHint') : undefined,
        action: addAction,
      },
    },
  };
}
