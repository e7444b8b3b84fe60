import type { Point } from '../../models/geo';
import { calculateDistanceM } from '../../utils/geo';

export interface PrivateZone {
  id: string;
  name: string;
  center: Point;
  radiusM: number;
}

export function findPrivateZone(zones: PrivateZone[], point: Point): PrivateZone | undefined {
  return zones.find(({ center, radiusM }) => calculateDistanceM(center, point) <= radiusM);
}
