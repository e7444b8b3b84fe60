import { addHours, clamp, subHours } from 'date-fns';
import geohash from 'ngeohash';
import { METERS_PER_DEGREE } from '../../utils/geo.js';

export const EXPLORATION_RULES = {
  geohashPrecision: 7,
  maxAccuracyM: 50,
  maxCellsPerRequest: 500,
  maxCellsPerDay: 5000,
  maxCellCount: 50_000,
  maxBacklogDays: 30,
};

// A geohash-7 cell has 17 bits of latitude and is as wide as it is high in degrees.
const CELL_HEIGHT_KM = ((180 / 2 ** 17) * METERS_PER_DEGREE) / 1000;
const MAX_UTC_OFFSET_HOURS = 14;

/** Moves a day from a wrong phone clock or a long time offline into range, so no cell is lost. */
export function clampExploredDay(day: string, now: Date): string {
  const range = {
    start: subHours(now, EXPLORATION_RULES.maxBacklogDays * 24),
    end: addHours(now, MAX_UTC_OFFSET_HOURS),
  };
  return clamp(new Date(day), range).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** The area of one geohash-7 cell inside the larger geohash `regionId`. */
export function calculateCellAreaKm2(regionId: string): number {
  const { latitude } = geohash.decode(regionId);
  return CELL_HEIGHT_KM ** 2 * Math.cos((latitude * Math.PI) / 180);
}
