import { clamp, range } from 'es-toolkit';
import type { Bounds, Point } from '../../utils/geo.js';

/** A Web Mercator tile. `x` grows to the east and `y` to the south. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

// No tile lies east of lng=180, so the last column extends past it by this margin.
const ANTIMERIDIAN_MARGIN_DEGREES = 1e-9;

export function formatTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

function calculateWestEdge(z: number, x: number): number {
  return x === 2 ** z ? 180 + ANTIMERIDIAN_MARGIN_DEGREES : (x / 2 ** z) * 360 - 180;
}

function calculateNorthEdge(z: number, y: number): number {
  return (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;
}

/** A tile owns its west and north edges, so every point lies in exactly one tile of a zoom. */
export function calculateTileBounds({ z, x, y }: TileAddress): Bounds {
  return {
    west: calculateWestEdge(z, x),
    south: calculateNorthEdge(z, y + 1),
    east: calculateWestEdge(z, x + 1),
    north: calculateNorthEdge(z, y),
  };
}

export function calculateCenter({ west, south, east, north }: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function findTileAt({ lat, lng }: Point, z: number): TileAddress {
  const tileCount = 2 ** z;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  // The projection has rounding errors, so the nearest edge decides, by the SQL filter's comparison.
  const edgeX = Math.round(((lng + 180) / 360) * tileCount);
  const edgeY = Math.round(((1 - mercatorY / Math.PI) / 2) * tileCount);
  return {
    z,
    x: lng >= calculateWestEdge(z, edgeX) ? edgeX : edgeX - 1,
    y: lat <= calculateNorthEdge(z, edgeY) ? edgeY : edgeY - 1,
  };
}

export function listTilesInBounds({ west, south, east, north }: Bounds, z: number): TileAddress[] {
  const first = findTileAt({ lat: north, lng: west }, z);
  const last = findTileAt({ lat: south, lng: east }, z);
  return range(first.y, last.y + 1).flatMap((y) =>
    range(first.x, last.x + 1).map((x) => ({ z, x, y })),
  );
}

/** Returns the highest zoom in `zoomRange` at which `bounds` is at most `tileSpan` tiles long. */
export function calculateCoveringZoom(
  bounds: Bounds,
  tileSpan: number,
  zoomRange: { minZoom: number; maxZoom: number },
): number {
  const latitudeScale = Math.cos((calculateCenter(bounds).lat * Math.PI) / 180);
  const spanDegrees = Math.max(
    bounds.east - bounds.west,
    (bounds.north - bounds.south) / latitudeScale,
  );
  const zoom = Math.floor(Math.log2((360 * tileSpan) / spanDegrees));
  return clamp(zoom, zoomRange.minZoom, zoomRange.maxZoom);
}
