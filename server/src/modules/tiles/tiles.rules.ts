import { tz } from '@date-fns/tz';
import { addDays, differenceInDays, startOfDay } from 'date-fns';
import { ApiError } from '../../http/api-error.js';
import type { Point } from '../../utils/geo.js';
import { findNearestCity } from '../config/cities.rules.js';

export const TILE_RULES = {
  minZoom: 8,
  maxZoom: 18,
  timeMachineRangeDays: 30,
  // These two keep the six tiles of a viewport under 12,000 bytes; a marker compresses to about 75.
  maxMarkersPerTile: 25,
  clusterGridSize: 6,
  maxSubscribedTiles: 32,
};

/** From this zoom a tile is cheap to build, so its rebuilds are not throttled. */
export const STREET_ZOOM = 16;

/** Which pins a tile shows. */
export type TileView =
  | { kind: 'live' }
  | { kind: 'past'; timestamp: Date }
  | { kind: 'future'; dayStart: Date; dayEnd: Date };

/** Returns the midnight `dayOffset` days after the day of `time`, in the city nearest to `point`. */
export function calculateDayStart(point: Point, time: Date, dayOffset: number): Date {
  const options = { in: tz(findNearestCity(point).timeZone) };
  return new Date(addDays(startOfDay(time, options), dayOffset).getTime());
}

export function resolveTimeMachineView(point: Point, timestamp: Date, now: Date): TileView {
  const { timeMachineRangeDays } = TILE_RULES;
  // Counts whole days, so that a slider left at its end stays valid while time passes.
  if (Math.abs(differenceInDays(timestamp, now)) > timeMachineRangeDays) {
    throw new ApiError(
      'validation_failed',
      `timestamp is more than timeMachineRangeDays=${timeMachineRangeDays} from now`,
      { fields: ['timestamp'] },
    );
  }
  if (timestamp <= now) return { kind: 'past', timestamp };
  return {
    kind: 'future',
    dayStart: calculateDayStart(point, timestamp, 0),
    dayEnd: calculateDayStart(point, timestamp, 1),
  };
}
