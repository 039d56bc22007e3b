import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '../../api/errors';
import {
  useCreateEvent,
  useUpdateEvent,
  useUpdateOccurrence,
} from '../../api/events';
import type { EventRead, OccurrenceRead } from '../../api/schema';
import { splitInstant } from '../../utils/dates';
import { showToast, useConfirm } from '../ui';
import { formatAffectedRsvps } from './eventLabels';
import type { EventFormTarget, EventFormValues } from './useEventForm';

const affectedRsvpsSchema = z.object({
  rsvpCount: z.number(),
  dateCount: z.number(),
  names: z.array(z.string()),
});

function getScheduleKey({ start, repeat, repeatUntil }: EventRead): string {
  return [splitInstant(start).date, repeat, repeatUntil].join();
}

/** Returns the event form's `save` and `onSaved`. */
export function useSaveEvent({ event, occurrence }: EventFormTarget) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const createEvent = useCreateEvent().mutateAsync;
  const updateEvent = useUpdateEvent().mutateAsync;
  const updateOccurrence = useUpdateOccurrence().mutateAsync;

  async function saveSeries(id: string, values: EventFormValues) {
    try {
      return await updateEvent({ ...values, id });
    } catch (error) {
      if (!hasErrorCode(error, 'schedule_change_affects_rsvps')) {
        throw error;
      }
      const affected = affectedRsvpsSchema.parse(error.params);
      const isConfirmed = await confirm({
        title: t('events.reschedule.title', { count: affected.dateCount }),
        message: t('events.reschedule.message', {
          rsvps: formatAffectedRsvps(affected),
        }),
        confirmLabel: t('events.reschedule.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      return isConfirmed
        ? updateEvent({ ...values, id, cancelAffectedOccurrences: true })
        : null;
    }
  }

  function save(
    values: EventFormValues,
    newId: string,
  ): Promise<EventRead | OccurrenceRead | null> {
    if (occurrence) {
      const { title, start, end, venue, capacity, description } = values;
      const body = { title, start, end, venue, capacity, description };
      return updateOccurrence({ key: occurrence, body });
    }
    return event
      ? saveSeries(event.id, values)
      : createEvent({ ...values, id: newId });
  }

  function onSaved(saved: EventRead | OccurrenceRead) {
    showToast(t('events.saved'));
    if (
      'occurrenceDate' in saved ||
      (event && getScheduleKey(event) === getScheduleKey(saved))
    ) {
      navigation.goBack();
      return;
    }
    // The date from which the form was opened may no longer be in the schedule.
    const params = {
      eventId: saved.id,
      occurrenceDate: saved.currentOccurrenceDate,
    };
    const openDetail = event ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(openDetail('EventDetail', params));
  }

  return { save, onSaved };
}
