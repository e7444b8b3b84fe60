// Hermes cannot resolve an IANA zone without large polyfills, so city times use a fixed offset.
const MINUTE_MS = 60_000;

/** An ISO 8601 string, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

function toShiftedIsoString(instant: Instant, utcOffsetMinutes: number): string {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
}

/** The calendar day of `instant` at `utcOffsetMinutes`, such as "2027-03-31". */
export function toIsoDate(instant: Instant, utcOffsetMinutes: number): string {
  return toShiftedIsoString(instant, utcOffsetMinutes).slice(0, 10);
}

/** The time of day of `instant` at `utcOffsetMinutes`, such as "18:00". */
export function toIsoTime(instant: Instant, utcOffsetMinutes: number): string {
  return toShiftedIsoString(instant, utcOffsetMinutes).slice(11, 16);
}

/** The start of the day `isoDate` at `utcOffsetMinutes`. */
export function parseIsoDate(isoDate: string, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(isoDate) - utcOffsetMinutes * MINUTE_MS);
}
