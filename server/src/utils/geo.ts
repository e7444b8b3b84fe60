import { distance } from '@turf/distance';
import { ApiError } from '../http/api-error.js';

export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The radius that Turf uses, so that SQL, the server and the app agree on a distance. */
export const EARTH_RADIUS_M = 6_371_008.8;

export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function calculateDistanceM(from: Point, to: Point): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** Returns a box that contains the circle. */
export function calculateBounds({ lat, lng }: Point, radiusM: number): Bounds {
  const latDelta = radiusM / METERS_PER_DEGREE;
  const outermostLat = Math.min(Math.abs(lat) + latDelta, 89.99);
  const lngDelta = latDelta / Math.cos((outermostLat * Math.PI) / 180);
  return {
    west: lng - lngDelta,
    south: lat - latDelta,
    east: lng + lngDelta,
    north: lat + latDelta,
  };
}

export function assertWithinRadius(point: Point, center: Point, radiusM: number): void {
  const distanceM = calculateDistanceM(point, center);
  if (distanceM > radiusM) {
    throw new ApiError(
      'distance_exceeded',
      `distanceM=${Math.ceil(distanceM)} exceeds radiusM=${radiusM}`,
    );
  }
}
