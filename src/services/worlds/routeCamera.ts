import type { Point } from '../../models/geo';
import { calculateBounds } from '../../utils/geo';
import type { CameraTarget } from '../map/MapRenderer';

const EDGE_PADDING = 36;
/** The bounds of one point have no area, and would be fitted at the maximum zoom. */
const SINGLE_POINT_ZOOM = 16;

/** Fits `points` below `topInset`. Without points, centres on `city`. */
export function buildRouteCamera(points: Point[], city: Point, topInset: number): CameraTarget {
  const [firstPoint] = points;
  if (!firstPoint) return { center: { lat: city.lat, lng: city.lng } };
  const padding = {
    top: topInset + EDGE_PADDING,
    right: EDGE_PADDING,
    bottom: EDGE_PADDING,
    left: EDGE_PADDING,
  };
  if (points.length > 1) return { bounds: calculateBounds(points), padding };
  return { center: { lat: firstPoint.lat, lng: firstPoint.lng }, zoom: SINGLE_POINT_ZOOM, padding };
}
