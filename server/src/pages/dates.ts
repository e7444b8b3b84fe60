import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { Locale } from '../utils/locales.js';

/** The day precedes the month in both languages, as it does in the app. */
const DATE_PATTERNS = {
  en: { date: 'd MMMM yyyy', dateTime: 'd MMM, HH:mm' },
  vi: { date: 'd/M/yyyy', dateTime: "HH:mm 'ngày' d/M" },
};

/** Takes an instant, or an ISO 8601 day with the default `timeZone`. */
export function formatDate(date: Date | string, locale: Locale, timeZone = 'UTC'): string {
  return format(new Date(date), DATE_PATTERNS[locale].date, { in: tz(timeZone) });
}

export function formatTime(time: Date, timeZone: string): string {
  return format(time, 'HH:mm', { in: tz(timeZone) });
}

export function formatDateTime(time: Date, locale: Locale, timeZone: string): string {
  return format(time, DATE_PATTERNS[locale].dateTime, { in: tz(timeZone) });
}
