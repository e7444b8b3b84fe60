interface PinTimes {
  createdAt: string;
  expiresAt: string;
  eventAt?: string | null;
}

/** The share of the pin's lifetime that is left at `now`, from 0 to 1. */
export function calculateFreshness(
  { createdAt, expiresAt, eventAt }: PinTimes,
  now: number,
): number {
  const endsAt = Date.parse(expiresAt);
  if (endsAt <= now) return 0;
  const startsAt = Math.min(now, Date.parse(eventAt ?? createdAt));
  return (endsAt - now) / (endsAt - startsAt);
}

/** Before its event time a pin looks scheduled and cannot be confirmed. */
export function isScheduled({ eventAt }: Pick<PinTimes, 'eventAt'>, now: number): boolean {
  return !!eventAt && Date.parse(eventAt) > now;
}
