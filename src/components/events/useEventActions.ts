import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  fetchAffectedRsvps,
  useCancelOccurrence,
  useCancelSeries,
  useDeleteEvent,
  useRestoreOccurrence,
  useRestoreSeries,
  type CalendarRange,
} from '../../api/events';
import type { OccurrenceRead } from '../../api/schema';
import { runAction, showErrorToast, useConfirm } from '../ui';
import { formatAffectedRsvps, formatEventDate } from './eventLabels';

type Question = {
  kind: 'cancel' | 'delete';
  title: string;
  confirmLabel: string;
  /** The occurrence dates whose RSVPs the action affects. */
  range: Partial<CalendarRange>;
};

/** Cancels, restores and deletes, after a confirmation that names the affected RSVPs. */
export function useEventActions(occurrence: OccurrenceRead) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const cancelOccurrence = useCancelOccurrence().mutateAsync;
  const restoreOccurrence = useRestoreOccurrence().mutateAsync;
  const cancelSeries = useCancelSeries().mutateAsync;
  const restoreSeries = useRestoreSeries().mutateAsync;
  const deleteEvent = useDeleteEvent().mutateAsync;
  const { eventId, occurrenceDate, title } = occurrence;
  const textValues = { title, date: formatEventDate(occurrenceDate) };

  async function confirmAction({ kind, range, ...question }: Question) {
    try {
      const affected = await fetchAffectedRsvps(eventId, range);
      return await confirm({
        ...question,
        message:
          affected.rsvpCount === 0
            ? t(`events.${kind}.withoutRsvps`)
            : t(`events.${kind}.withRsvps`, {
                rsvps: formatAffectedRsvps(affected),
              }),
        cancelLabel: t('events.keep'),
        isDestructive: true,
      });
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  async function cancelDate() {
    const isConfirmed = await confirmAction({
      kind: 'cancel',
      title: t('events.cancel.dateTitle', textValues),
      confirmLabel: t('events.cancel.confirm'),
      range: { dateFrom: occurrenceDate, dateTo: occurrenceDate },
    });
    if (isConfirmed) {
      await runAction(
        cancelOccurrence(occurrence),
        t('events.cancel.done'),
        () => restoreOccurrence(occurrence),
      );
    }
  }

  async function cancelFromDate() {
    const isConfirmed = await confirmAction({
      kind: 'cancel',
      title: t('events.cancel.seriesTitle', textValues),
      confirmLabel: t('events.cancel.confirm'),
      range: { dateFrom: occurrenceDate },
    });
    if (isConfirmed) {
      await runAction(cancelSeries(occurrence), t('events.cancel.done'));
    }
  }

  async function deleteAllDates() {
    const isSingle = occurrence.repeat === 'none';
    const isConfirmed = await confirmAction({
      kind: 'delete',
      title: t(`events.delete.${isSingle ? 'title' : 'seriesTitle'}`, {
        title,
      }),
      confirmLabel: t('common.delete'),
      range: {},
    });
    const isDeleted =
      isConfirmed &&
      (await runAction(deleteEvent(eventId), t('events.delete.done')));
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function restore() {
    const request = occurrence.isSeriesCancelled
      ? restoreSeries(eventId)
      : restoreOccurrence(occurrence);
    return runAction(request, t('events.restored'));
  }

  return { cancelDate, cancelFromDate, deleteAllDates, restore };
}
