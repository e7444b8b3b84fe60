import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { AppConfig, PinCategory } from '../api/generated';

const SUGGESTION_STEP_MS = minutesToMilliseconds(30);

export interface PinTiming {
  category: PinCategory;
  /** Epoch milliseconds. The current time for a pin that is not posted yet. */
  createdAt: number;
  eventAt: string | null;
}

export interface EventTimeError {
  code: 'alreadyOver' | 'tooFarAhead' | 'afterExpiry';
  /** The span that the time exceeds. */
  limitMs: number;
}

/** The expiry before any confirmation, in epoch milliseconds. */
export function calculateDefaultExpiry(
  { category, createdAt, eventAt }: PinTiming,
  config: AppConfig,
): number {
  const startsAtEvent = eventAt !== null && config.scheduledCategories.includes(category);
  return (startsAtEvent ? Date.parse(eventAt) : createdAt) + config.pinBaseSpanMs[category];
}

/** Applies the server's rule, so that a pin written offline is not refused later. */
export function findEventTimeError(
  timing: PinTiming,
  config: AppConfig,
  now: number,
): EventTimeError | null {
  if (timing.eventAt === null) return null;
  const eventAt = Date.parse(timing.eventAt);
  const expiresAt = calculateDefaultExpiry(timing, config);
  const baseSpanMs = config.pinBaseSpanMs[timing.category];
  const maxLeadMs = hoursToMilliseconds(config.pin.maxEventLeadDays * 24);
  if (expiresAt <= now) return { code: 'alreadyOver', limitMs: baseSpanMs };
  if (eventAt > now + maxLeadMs) return { code: 'tooFarAhead', limitMs: maxLeadMs };
  return eventAt >= expiresAt ? { code: 'afterExpiry', limitMs: baseSpanMs } : null;
}

/** The first half hour that is at least 30 minutes ahead. */
export function suggestEventTime(now: number): string {
  return new Date((Math.ceil(now / SUGGESTION_STEP_MS) + 1) * SUGGESTION_STEP_MS).toISOString();
}
