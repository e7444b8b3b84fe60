import { isScheduled } from '../../models/pin';
import type { Pin } from '../api/generated';

export type PinPhase = 'hidden' | 'expired' | 'scheduled' | 'live';

/** Compares the times with `now`, because a cached pin's `status` can be out of date. */
export function getPinPhase(pin: Pin, now: number): PinPhase {
  if (pin.status === 'hidden') return 'hidden';
  if (pin.status !== 'active' || Date.parse(pin.expiresAt) <= now) return 'expired';
  return isScheduled(pin, now) ? 'scheduled' : 'live';
}

/** A pin can be commented on, edited and ended until it expires or is hidden. */
export function isOpenPhase(phase: PinPhase): boolean {
  return phase === 'live' || phase === 'scheduled';
}

/** Whether this device can confirm or vote on a pin now, or else the reason why not. */
export type Reachability = 'ready' | 'offline' | 'noLocation' | 'tooFar';

export interface DeviceConditions {
  isOffline: boolean;
  hasLocationAccess: boolean;
  /** Null until the first fix. The request then waits for one, and the server checks the distance. */
  distanceM: number | null;
  confirmRadiusM: number;
}

export function getReachability(conditions: DeviceConditions): Reachability {
  const { isOffline, hasLocationAccess, distanceM, confirmRadiusM } = conditions;
  if (isOffline) return 'offline';
  if (!hasLocationAccess) return 'noLocation';
  return distanceM !== null && distanceM > confirmRadiusM ? 'tooFar' : 'ready';
}

export type ConfirmState = Exclude<PinPhase, 'live'> | 'own' | 'confirmed' | Reachability;

/** Gives the reasons that the user cannot change before those that they can. */
export function getConfirmState(
  { isMine, hasConfirmed }: Pin,
  phase: PinPhase,
  reachability: Reachability,
): ConfirmState {
  if (phase === 'hidden' || phase === 'expired') return phase;
  if (isMine) return 'own';
  if (hasConfirmed) return 'confirmed';
  return phase === 'live' ? reachability : phase;
}

/** The pin as it looks while the user's confirmation is on its way. */
export function applyPendingConfirmation(pin: Pin): Pin {
  if (pin.hasConfirmed) return pin;
  return {
    ...pin,
    hasConfirmed: true,
    confirmCount: pin.confirmCount + 1,
    isProbablyCleared: false,
  };
}
