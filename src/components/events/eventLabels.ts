import { t } from 'i18next';

import type {
  AffectedRsvps,
  EventRepeat,
  EventType,
  OccurrenceRead,
} from '../../api/schema';
import type { Tone } from '../../constants/theme';
import { formatClockTime, formatDate } from '../../utils/dateFormats';
import { getToday, splitInstant } from '../../utils/dates';

export const EVENT_TYPE_TONES: Record<EventType, Tone> = {
  arti: 'primary',
  chalisa: 'violet',
  satsang: 'pink',
  community: 'success',
  other: 'cyan',
};

/** "Thu 14 Jan", with the year unless that is this year. */
export function formatEventDate(date: string): string {
  const isThisYear = date.slice(0, 4) === getToday().slice(0, 4);
  return formatDate(date, isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Thu 14 Jan, 11:00 am to 2:00 pm" */
export function formatEventTimes(occurrence: OccurrenceRead): string {
  const start = splitInstant(occurrence.start);
  const end = splitInstant(occurrence.end);
  const formatMoment = ({ date, time }: typeof start) =>
    `${formatEventDate(date)}, ${formatClockTime(time)}`;
  return t('common.periods.range', {
    from: formatMoment(start),
    to: end.date === start.date ? formatClockTime(end.time) : formatMoment(end),
  });
}

/** "Every Tuesday" for a weekly series that includes `date`, or null without a repeat. */
export function formatRepeat(repeat: EventRepeat, date: string): string | null {
  return repeat === 'none'
    ? null
    : t(`events.repeatSummaries.${repeat}`, {
        weekday: formatDate(date, 'EEEE'),
      });
}

/** "12 RSVPs: Pooja Menon, Harish Gupta, Divya Shah and 9 more" */
export function formatAffectedRsvps({
  rsvpCount,
  names,
}: Pick<AffectedRsvps, 'rsvpCount' | 'names'>): string {
  const shownNames = names.join(', ');
  const otherCount = rsvpCount - names.length;
  return t('events.affected.rsvps', {
    count: rsvpCount,
    names:
      otherCount > 0
        ? t('events.affected.andMore', { names: shownNames, count: otherCount })
        : shownNames,
  });
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
