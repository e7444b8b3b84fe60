import type { Point } from '../../models/geo';
import { calculateDistanceM } from '../../utils/geo';

/** The server never receives a zone, so these limits are the app's own. */
export const PRIVATE_ZONE_RULES = {
  maxZoneCount: 10,
  maxNameLength: 40,
  minRadiusM: 100,
  maxRadiusM: 1000,
  defaultRadiusM: 250,
  radiusStepM: 50,
};

export interface PrivateZone {
  id: string;
  name: string;
  center: Point;
  radiusM: number;
}

export function isInPrivateZone(zones: PrivateZone[], point: Point): boolean {
  return zones.some(({ center, radiusM }) => calculateDistanceM(center, point) <= radiusM);
}
