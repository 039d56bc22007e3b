import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useHolidays,
  useOccurrences,
  type CalendarRange,
} from '../../api/events';
import type { HolidayRead, OccurrenceRead } from '../../api/schema';
import { shiftDate, splitInstant } from '../../utils/dates';
import { getMonthRange } from '../../utils/periods';

export type CalendarDay = {
  date: string;
  holidayNames: string[];
  occurrences: OccurrenceRead[];
  cancelledOccurrences: OccurrenceRead[];
};

/** Returns every day of the month of `date`. The days are empty until `query` has data. */
export function useCalendarDays(date: string) {
  const { i18n } = useTranslation();
  const range = getMonthRange(date);
  const { dateFrom, dateTo } = range;
  const language = i18n.language === 'hi' ? 'hi' : 'en';
  const query = useOccurrences(range);
  const occurrences = query.data;
  const holidays = useHolidays({ ...range, language }).data?.items;
  const days = useMemo(
    () => groupByDay({ dateFrom, dateTo }, occurrences ?? [], holidays ?? []),
    [dateFrom, dateTo, occurrences, holidays],
  );

  /** Builds the query of a list that shows `shownDays`. */
  const buildListQuery = (shownDays: CalendarDay[]) => ({
    data: occurrences && shownDays,
    error: query.error,
    isPaused: query.isPaused,
    refetch: query.refetch,
  });

  return { days, buildListQuery };
}

export function hasOccurrences(day: CalendarDay): boolean {
  return day.occurrences.length + day.cancelledOccurrences.length > 0;
}

/** An occurrence is listed on each day that it lasts into. */
function groupByDay(
  { dateFrom, dateTo }: CalendarRange,
  occurrences: OccurrenceRead[],
  holidays: HolidayRead[],
): CalendarDay[] {
  const spans = occurrences.map(occurrence => ({
    occurrence,
    firstDate: splitInstant(occurrence.start).date,
    lastDate: splitInstant(Date.parse(occurrence.end) - 1).date,
  }));

  function buildDay(date: string): CalendarDay {
    const dayOccurrences = spans
      .filter(span => span.firstDate <= date && date <= span.lastDate)
      .map(span => span.occurrence);
    return {
      date,
      holidayNames: holidays
        .filter(holiday => holiday.date === date)
        .map(holiday => holiday.name),
      occurrences: dayOccurrences.filter(item => !item.cancelled),
      cancelledOccurrences: dayOccurrences.filter(item => item.cancelled),
    };
  }

  const days: CalendarDay[] = [];
  for (let date = dateFrom; date <= dateTo; date = shiftDate(date, 1)) {
    days.push(buildDay(date));
  }
  return days;
}
