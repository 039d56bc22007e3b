import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import i18next, { t } from 'i18next';

import { getCurrentInstant, getToday, shiftDate, splitInstant } from './dates';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const getLocale = () => (i18next.language === 'hi' ? hi : enIN);

/** Formats a date with a date-fns pattern, in the app's language: "10 Jan 2027". */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern, { locale: getLocale() });
}

/** "Today", "Yesterday", "Tomorrow", or the date, with its year unless that is this year. */
export function formatDay(date: string): string {
  const today = getToday();
  const names = {
    [shiftDate(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [shiftDate(today, 1)]: t('common.tomorrow'),
  };
  return (
    names[date] ??
    formatDate(
      date,
      date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : undefined,
    )
  );
}

/** Formats an `HH:mm` time: "6:30 pm". */
export function formatClockTime(time: string): string {
  return formatDate(`2001-01-15T${time}`, 'h:mm aaa');
}

export function formatTime(instant: string): string {
  return formatClockTime(splitInstant(instant).time);
}

/** "10 Jan 2027, 9:38 am" */
export function formatDateTime(instant: string): string {
  const { date, time } = splitInstant(instant);
  return `${formatDate(date)}, ${formatClockTime(time)}`;
}

/** "Tomorrow, 5:30 am" */
export function formatDayTime(instant: string | number): string {
  const { date, time } = splitInstant(instant);
  return `${formatDay(date)}, ${formatClockTime(time)}`;
}

/** "2 hours ago" within a week, and the date after that. */
export function formatTimeAgo(instant: string): string {
  const age = getCurrentInstant().getTime() - Date.parse(instant);
  if (age < MINUTE_MS) {
    return t('common.justNow');
  }
  if (age < HOUR_MS) {
    return t('common.minutesAgo', { count: Math.floor(age / MINUTE_MS) });
  }
  if (age < DAY_MS) {
    return t('common.hoursAgo', { count: Math.floor(age / HOUR_MS) });
  }
  if (age < 7 * DAY_MS) {
    return t('common.daysAgo', { count: Math.floor(age / DAY_MS) });
  }
  return formatDay(splitInstant(instant).date);
}

/** "2026-27" */
export function formatTaxYear(taxYear: number): string {
  return `${taxYear}-${String(taxYear + 1).slice(2)}`;
}
