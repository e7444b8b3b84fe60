import { tz } from '@date-fns/tz';
import { formatISO, parseISO } from 'date-fns';

/** The calendar day of `instant` in `timeZone`, such as "2027-03-31". */
export function toIsoDate(instant: number | Date, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}

/** The start of the day `isoDate` in `timeZone`. */
export function parseIsoDate(isoDate: string, timeZone: string): Date {
  return new Date(parseISO(isoDate, { in: tz(timeZone) }).getTime());
}
