import { bearing } from '@turf/bearing';
import type { Bounds, Point } from '../../models/geo';
import {
  calculateBounds,
  calculateCircleBounds,
  calculateDistanceM,
  toCoordinates,
} from '../../utils/geo';
import type { DevicePosition } from '../api/generated';

/** How long a fix inside the radius still counts, so that GPS drift cannot undo an arrival. */
const MAX_ARRIVAL_AGE_MS = 60_000;
/** `accuracyM` is a 68% confidence radius, so a fix is rarely off by more than twice that. */
const MAX_ERROR_FACTOR = 2;
/** Beyond this distance the walking time is omitted and the map shows only the checkpoint. */
export const MAX_WALKING_DISTANCE_M = 5000;
const WALKING_METERS_PER_MINUTE = 70;

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type Direction = (typeof DIRECTIONS)[number];
export type FixStatus = 'locating' | 'inaccurate' | 'tooFar' | 'arrived';

export interface UnlockArea extends Point {
  radiusM: number;
  maxAccuracyM: number;
}

/** An accurate fix inside the radius, and when it was received. */
export interface Arrival {
  position: DevicePosition;
  receivedAt: number;
}

export function getFixStatus(position: DevicePosition | null, area: UnlockArea): FixStatus {
  if (!position) return 'locating';
  const distanceM = calculateDistanceM(position, area);
  if (position.accuracyM <= area.maxAccuracyM)
    return distanceM <= area.radiusM ? 'arrived' : 'tooFar';
  // An inaccurate fix far from the checkpoint is still good enough for directions.
  const maxErrorM = position.accuracyM * MAX_ERROR_FACTOR;
  return distanceM - maxErrorM > area.radiusM ? 'tooFar' : 'inaccurate';
}

export function calculateArrivalExpiresAt({ receivedAt }: Arrival): number {
  return receivedAt + MAX_ARRIVAL_AGE_MS;
}

export function calculateDirection(from: Point, to: Point): Direction {
  const degrees = bearing(toCoordinates(from), toCoordinates(to)) + 360;
  return DIRECTIONS[Math.round(degrees / 45) % DIRECTIONS.length] ?? 'north';
}

/** The checkpoint's circle, and `position` too while it is within walking distance. */
export function calculateApproachBounds(
  checkpoint: Point & { radiusM: number },
  position: Point | null,
): Bounds {
  const circle = calculateCircleBounds(checkpoint, checkpoint.radiusM);
  if (!position || calculateDistanceM(position, checkpoint) > MAX_WALKING_DISTANCE_M) return circle;
  return calculateBounds([
    { lat: circle.south, lng: circle.west },
    { lat: circle.north, lng: circle.east },
    position,
  ]);
}

export function estimateWalkingMinutes(distanceM: number): number {
  return Math.max(1, Math.round(distanceM / WALKING_METERS_PER_MINUTE));
}
