import { splitInstant } from '../../utils/dates';

/** "2027-01-10 09:38" in the trust's zone, which a spreadsheet sorts correctly. */
export function formatExportTime(instant: string | null): string | null {
  if (instant === null) {
    return null;
  }
  const { date, time } = splitInstant(instant);
  return `${date} ${time}`;
}
