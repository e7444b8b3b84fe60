import { bearing } from '@turf/bearing';
import { SPACING } from '../../constants/theme';
import type { Point } from '../../models/geo';
import { calculateCircleBounds, calculateDistanceM, toCoordinates } from '../../utils/geo';
import type { CameraTarget } from '../map/MapRenderer';

export type Area = Point & { radiusM: number };

/** Shows the whole circle, clear of the `top` and `bottom` insets of the map. */
export function buildAreaCamera(area: Area, { top = 0, bottom = 0 } = {}): CameraTarget {
  const margin = SPACING.xl;
  return {
    bounds: calculateCircleBounds(area, area.radiusM),
    padding: { top: margin + top, right: margin, bottom: margin + bottom, left: margin },
  };
}

/** The offset of `point` from the area's centre in radii, with `x` to the east and `y` to the south. */
export function calculateAreaOffset(area: Area, point: Point): { x: number; y: number } {
  const length = calculateDistanceM(area, point) / area.radiusM;
  const angle = (bearing(toCoordinates(area), toCoordinates(point)) * Math.PI) / 180;
  return { x: length * Math.sin(angle), y: -length * Math.cos(angle) };
}
