import { endOfMonth } from 'date-fns/endOfMonth';

import {
  getTaxYear,
  getTaxYearRange,
  getToday,
  shiftDate,
  transformDate,
} from './dates';

export const PERIOD_NAMES = [
  'today',
  'thisMonth',
  'lastMonth',
  'thisTaxYear',
  'lastTaxYear',
  'allTime',
] as const;

export type DateRange = { dateFrom?: string; dateTo?: string };
export type PeriodName = (typeof PERIOD_NAMES)[number];
/** A named period moves with today's date; a range stays. */
export type Period = PeriodName | Required<DateRange>;

export function getMonthRange(date: string): Required<DateRange> {
  return {
    dateFrom: `${date.slice(0, 7)}-01`,
    dateTo: transformDate(date, endOfMonth),
  };
}

export function getPeriodRange(period: Period): DateRange {
  if (typeof period !== 'string') {
    return period;
  }
  const today = getToday();
  const thisMonth = getMonthRange(today);
  return {
    today: { dateFrom: today, dateTo: today },
    thisMonth,
    lastMonth: getMonthRange(shiftDate(thisMonth.dateFrom, -1)),
    thisTaxYear: getTaxYearRange(getTaxYear(today)),
    lastTaxYear: getTaxYearRange(getTaxYear(today) - 1),
    allTime: {},
  }[period];
}
