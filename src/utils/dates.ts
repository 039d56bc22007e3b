/**
 * Dates and times in the trust's zone, whatever the phone's. A date is `YYYY-MM-DD`, a time is
 * `HH:mm`, and an instant is an ISO 8601 string with an offset.
 */
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

type Instant = string | number | Date;

let getNow = () => new Date();
let zoneFormat = createZoneFormat('Asia/Kolkata');

function createZoneFormat(timeZone: string) {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

export function configureDates(options: {
  timeZone?: string;
  getNow?: () => Date;
}): void {
  getNow = options.getNow ?? getNow;
  zoneFormat = options.timeZone
    ? createZoneFormat(options.timeZone)
    : zoneFormat;
}

export function getCurrentInstant(): Date {
  return getNow();
}

/** Returns the trust's calendar date and clock time at `instant`. */
export function splitInstant(instant: Instant): { date: string; time: string } {
  // Hermes formats in any zone, but does not report a zone's offset on both platforms.
  const text = zoneFormat.format(new Date(instant));
  const [day, month, year, hour, minute] = text.split(/\D+/);
  // iOS applies the user's 12-hour setting even to a format that asks for 24 hours.
  const hourCycle = /[ap]m/i.test(text) ? 12 : 24;
  const hourOfDay = (Number(hour) % hourCycle) + (/pm/i.test(text) ? 12 : 0);
  return {
    date: `${year}-${month}-${day}`,
    time: `${String(hourOfDay).padStart(2, '0')}:${minute}`,
  };
}

/** Returns the instant at which the trust's calendar and clock show `date` and `time`. */
export function joinInstant(date: string, time: string): string {
  const readAsUtc = (local: { date: string; time: string }) =>
    Date.parse(`${local.date}T${local.time}:00Z`);
  const getOffset = (instant: number) =>
    readAsUtc(splitInstant(instant)) - instant;
  const localTime = readAsUtc({ date, time });
  // The second lookup corrects the offset when a daylight saving change lies in between.
  return new Date(
    localTime - getOffset(localTime - getOffset(localTime)),
  ).toISOString();
}

export function getToday(): string {
  return splitInstant(getNow()).date;
}

/** Applies a date-fns function to a date: `transformDate(date, startOfMonth)`. */
export function transformDate(
  date: string,
  transform: (day: Date) => Date,
): string {
  return format(transform(parseISO(date)), 'yyyy-MM-dd');
}

export function shiftDate(date: string, dayCount: number): string {
  return transformDate(date, day => addDays(day, dayCount));
}

/** Returns the calendar year in which the tax year of `date` starts. */
export function getTaxYear(date: string): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= '04-01' ? year : year - 1;
}

export function getTaxYearRange(taxYear: number): {
  dateFrom: string;
  dateTo: string;
} {
  return { dateFrom: `${taxYear}-04-01`, dateTo: `${taxYear + 1}-03-31` };
}
