import { circle } from '@turf/circle';
import { distance } from '@turf/distance';
import type { Bounds, Point, Viewport } from '../models/geo';

/** Three decimals of a degree are about 110 m. */
const ROUNDING_FACTOR = 1000;

export function toCoordinates({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

export function calculateDistanceM(from: Point, to: Point): number {
  return distance(toCoordinates(from), toCoordinates(to), { units: 'meters' });
}

export function roundPoint({ lat, lng }: Point): Point {
  return {
    lat: Math.round(lat * ROUNDING_FACTOR) / ROUNDING_FACTOR,
    lng: Math.round(lng * ROUNDING_FACTOR) / ROUNDING_FACTOR,
  };
}

export function isInBounds({ lat, lng }: Point, { west, south, east, north }: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function calculateBounds(points: Point[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}

export function createCircle(center: Point, radiusM: number): GeoJSON.Feature<GeoJSON.Polygon> {
  return circle(toCoordinates(center), radiusM, { units: 'meters' });
}

export function calculateCircleBounds(center: Point, radiusM: number): Bounds {
  const ring = createCircle(center, radiusM).geometry.coordinates.flat();
  return calculateBounds(ring.map(([lng = 0, lat = 0]) => ({ lat, lng })));
}

export function createPointFeature<Properties extends GeoJSON.GeoJsonProperties>(
  point: Point,
  properties: Properties,
): GeoJSON.Feature<GeoJSON.Point, Properties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(point) },
    properties,
  };
}

export function createFeatureCollection(features: GeoJSON.Feature[]): GeoJSON.FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Widens `bounds` to the nearest multiples of `step` degrees. */
export function expandBoundsToGrid(bounds: Bounds, step: number): Bounds {
  return {
    west: Math.floor(bounds.west / step) * step,
    south: Math.floor(bounds.south / step) * step,
    east: Math.ceil(bounds.east / step) * step,
    north: Math.ceil(bounds.north / step) * step,
  };
}

/** Widens the viewport's bounds to a grid of about a third of a screen's width at its zoom. */
export function snapBounds({ zoom, bounds }: Viewport): Bounds {
  return expandBoundsToGrid(bounds, 360 / 2 ** (Math.floor(zoom) + 2));
}

export function toPolygonCoordinates({ west, south, east, north }: Bounds): GeoJSON.Position[][] {
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}
