import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Locale } from '../services/api/generated';
import { toIsoDate, toIsoTime, type Instant } from '../utils/isoDate';

/** Dates and times are shown in the city's time zone. */
export interface Formatter {
  /** "1,250" or "1.250" */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** "180 m", "1.4 km" */
  formatDistance: (distanceM: number) => string;
  /** "5 h 36 min", "3 days" */
  formatDuration: (durationMs: number) => string;
  /** "now", "24 min", "2 h" */
  formatShortAge: (instant: Instant, now: number) => string;
  /** "just now", "24 min ago" */
  formatAge: (instant: Instant, now: number) => string;
  /** "18:00" */
  formatTime: (instant: Instant) => string;
  /** "31 March 2027" */
  formatDate: (instant: Instant) => string;
  /** "Tue 5 Jan, 18:00", or "Today, 18:00" when `now` is given and on the same day. */
  formatDateTime: (instant: Instant, now?: number) => string;
}

const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

const DATE_FORMATS = {
  en: { locale: enGB, date: 'd MMMM yyyy', day: 'EEE d MMM' },
  vi: { locale: vi, date: 'd/M/yyyy', day: 'EEE, d/M' },
};

export function createFormatter({
  t,
  locale,
  utcOffsetMinutes,
}: {
  t: TFunction;
  locale: Locale;
  utcOffsetMinutes: number;
}): Formatter {
  const formats = DATE_FORMATS[locale];

  const formatNumber: Formatter['formatNumber'] = (value, maximumFractionDigits = 0) =>
    value.toLocaleString(locale, { maximumFractionDigits });

  const formatTime: Formatter['formatTime'] = (instant) => toIsoTime(instant, utcOffsetMinutes);

  const formatDay = (instant: Instant, pattern: string): string =>
    format(parseISO(toIsoDate(instant, utcOffsetMinutes)), pattern, { locale: formats.locale });

  function formatLargestUnit(minuteCount: number): string {
    if (minuteCount < HOUR_MINUTES) return t('units.minutes', { count: minuteCount });
    if (minuteCount < DAY_MINUTES)
      return t('units.hours', { count: Math.floor(minuteCount / HOUR_MINUTES) });
    return t('units.days', { count: Math.floor(minuteCount / DAY_MINUTES) });
  }

  const countMinutesSince = (instant: Instant, now: number): number =>
    Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);

  return {
    formatNumber,
    formatTime,
    formatDate: (instant) => formatDay(instant, formats.date),
    formatDistance(distanceM) {
      const roundedM = Math.round(distanceM / 10) * 10;
      return roundedM < 1000
        ? `${roundedM}\u00a0m`
        : `${formatNumber(distanceM / 1000, distanceM < 10_000 ? 1 : 0)}\u00a0km`;
    },
    formatDuration(durationMs) {
      const minuteCount = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
      if (minuteCount >= DAY_MINUTES)
        return t('units.days', { count: Math.round(minuteCount / DAY_MINUTES) });
      const remainder = minuteCount > HOUR_MINUTES ? minuteCount % HOUR_MINUTES : 0;
      const largestUnit = formatLargestUnit(minuteCount);
      return remainder > 0 ? `${largestUnit} ${formatLargestUnit(remainder)}` : largestUnit;
    },
    formatShortAge(instant, now) {
      const minuteCount = countMinutesSince(instant, now);
      return minuteCount < 1 ? t('units.now') : formatLargestUnit(minuteCount);
    },
    formatAge(instant, now) {
      const minuteCount = countMinutesSince(instant, now);
      return minuteCount < 1
        ? t('units.justNow')
        : t('units.ago', { age: formatLargestUnit(minuteCount) });
    },
    formatDateTime(instant, now) {
      const isToday =
        now !== undefined &&
        toIsoDate(instant, utcOffsetMinutes) === toIsoDate(now, utcOffsetMinutes);
      return `${isToday ? t('units.today') : formatDay(instant, formats.day)}, ${formatTime(instant)}`;
    },
  };
}
