import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRead, OccurrenceRead } from '../../api/schema';
import { ActionSheet, IconButton, icons } from '../ui';
import { formatEventDate } from './eventLabels';
import { useEventActions } from './useEventActions';

type EditProps = { occurrence: OccurrenceRead; event: EventRead | undefined };

/** Opens the form, after asking which dates of a series to change. */
export function EditEventButton({ occurrence, event }: EditProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const needsScope = occurrence.repeat !== 'none' || occurrence.isModified;
  const editEvent = () => navigation.navigate('EventForm', { event });

  return (
    <>
      <IconButton
        icon={icons.Pencil}
        label={t('events.edit')}
        requiresOnline
        disabled={!event}
        onPress={needsScope ? () => setIsOpen(true) : editEvent}
      />
      <ActionSheet
        title={t('events.editScope.title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: icons.Calendar,
            label: t('events.editScope.date'),
            subtitle: formatEventDate(occurrence.occurrenceDate),
            requiresOnline: true,
            onPress: () => navigation.navigate('EventForm', { occurrence }),
          },
          {
            icon: icons.Repeat,
            label: t('events.editScope.series'),
            subtitle: t('events.editScope.seriesHint'),
            requiresOnline: true,
            onPress: editEvent,
          },
        ]}
      />
    </>
  );
}

export function EventMenuButton({
  occurrence,
}: {
  occurrence: OccurrenceRead;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useEventActions(occurrence);
  const isSeries = occurrence.repeat !== 'none';

  return (
    <>
      <IconButton
        icon={icons.Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={occurrence.title}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          !occurrence.cancelled && {
            icon: icons.CalendarX,
            label: t(isSeries ? 'events.cancel.date' : 'events.cancel.event'),
            tone: 'warning',
            requiresOnline: true,
            onPress: actions.cancelDate,
          },
          isSeries &&
            !occurrence.isSeriesCancelled && {
              icon: icons.Ban,
              label: t('events.cancel.series'),
              tone: 'warning',
              requiresOnline: true,
              onPress: actions.cancelFromDate,
            },
          {
            icon: icons.Trash2,
            label: t(isSeries ? 'events.delete.series' : 'events.delete.event'),
            tone: 'error',
            requiresOnline: true,
            onPress: actions.deleteAllDates,
          },
        ]}
      />
    </>
  );
}
