import { addHours } from 'date-fns';
import { ApiError } from '../../http/api-error.js';
import { assertWithinRadius, type Point } from '../../utils/geo.js';
import {
  calculateExpiresAt,
  PIN_RULES,
  type FloodDepth,
  type PinCategory,
  type PinTiming,
} from './pins.rules.js';

export function assertTimingValid(pin: PinTiming, now: Date): void {
  const { eventAt } = pin;
  const expiresAt = calculateExpiresAt(pin);
  const createError = (message: string): ApiError =>
    new ApiError('event_time_invalid', message, { fields: ['eventAt'] });

  if (expiresAt <= now) throw createError(`expiresAt=${expiresAt.toISOString()} is in the past`);
  if (!eventAt) return;
  if (eventAt > addHours(now, PIN_RULES.maxEventLeadDays * 24)) {
    throw createError(`eventAt exceeds maxEventLeadDays=${PIN_RULES.maxEventLeadDays}`);
  }
  if (eventAt >= expiresAt) {
    throw createError(`eventAt must precede expiresAt=${expiresAt.toISOString()}`);
  }
}

export function assertFloodDepthAllowed(
  category: PinCategory,
  floodDepth: FloodDepth | undefined,
): void {
  if (floodDepth && category !== 'flooding') {
    throw new ApiError('validation_failed', `floodDepth is invalid for category=${category}`, {
      fields: ['floodDepth'],
    });
  }
}

export function assertNotExpired({ expiresAt }: { expiresAt: Date }, now: Date): void {
  if (expiresAt <= now) {
    throw new ApiError('pin_expired', `expiresAt=${expiresAt.toISOString()} is in the past`);
  }
}

/** The conditions that a confirmation and a gone vote share: the pin is current and nearby. */
export function assertObservable(
  pin: Point & { eventAt: Date | null; expiresAt: Date },
  devicePosition: Point,
  now: Date,
): void {
  assertNotExpired(pin, now);
  if (pin.eventAt && pin.eventAt > now) {
    throw new ApiError('pin_scheduled', `eventAt=${pin.eventAt.toISOString()} is in the future`);
  }
  assertWithinRadius(devicePosition, pin, PIN_RULES.confirmRadiusM);
}
