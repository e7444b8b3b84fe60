import type { Point, Viewport } from '../../models/geo';
import type { CameraTarget, MapPadding } from './MapRenderer';

export const MIN_ZOOM = 10;
export const MAX_ZOOM = 19;
/** MapLibre clusters only below a source's maximum zoom, so that lies above the camera's. */
export const OVERLAY_MAX_ZOOM = MAX_ZOOM + 1;
/** The zoom of an initial camera that gives none. */
export const DEFAULT_ZOOM = 15;
export const TILE_SIZE = 512;

const MAX_FIT_ZOOM = 18;
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export interface CanvasSize {
  width: number;
  height: number;
}

export interface CameraPosition {
  center: Point;
  zoom: number;
}

/** Web Mercator coordinates in points at zoom 0, from the north-west corner. */
interface WorldPoint {
  x: number;
  y: number;
}

function projectPoint({ lat, lng }: Point): WorldPoint {
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: (lng / 360 + 0.5) * TILE_SIZE, y: (0.5 - northing) * TILE_SIZE };
}

/** Returns the point that lies `offsetX` and `offsetY` screen points from `origin` at `zoom`. */
function unprojectOffset(
  origin: WorldPoint,
  offsetX: number,
  offsetY: number,
  zoom: number,
): Point {
  const x = (origin.x + offsetX / 2 ** zoom) / TILE_SIZE;
  const y = (origin.y + offsetY / 2 ** zoom) / TILE_SIZE;
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

function locateTarget(
  target: CameraTarget,
  visibleSize: CanvasSize,
  currentZoom: number,
): { focus: WorldPoint; zoom: number } {
  if ('center' in target) {
    return { focus: projectPoint(target.center), zoom: target.zoom ?? currentZoom };
  }
  const northWest = projectPoint({ lat: target.bounds.north, lng: target.bounds.west });
  const southEast = projectPoint({ lat: target.bounds.south, lng: target.bounds.east });
  const scale = Math.min(
    visibleSize.width / (southEast.x - northWest.x),
    visibleSize.height / (southEast.y - northWest.y),
  );
  return {
    focus: { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 },
    zoom: Math.min(Math.log2(scale), MAX_FIT_ZOOM),
  };
}

/**
 * Returns the camera that shows `target` in the part of the canvas that its padding leaves.
 * MapLibre's own padding is not used: it outlives the move and shrinks the reported bounds.
 */
export function calculateCamera(
  target: CameraTarget,
  size: CanvasSize,
  currentZoom: number,
): CameraPosition {
  const { top, right, bottom, left } = target.padding ?? NO_PADDING;
  const visibleSize = {
    width: Math.max(size.width - left - right, 1),
    height: Math.max(size.height - top - bottom, 1),
  };
  const located = locateTarget(target, visibleSize, currentZoom);
  const zoom = Math.min(Math.max(located.zoom, MIN_ZOOM), MAX_ZOOM);
  return {
    center: unprojectOffset(located.focus, (right - left) / 2, (bottom - top) / 2, zoom),
    zoom,
  };
}

export function calculateViewport({ center, zoom }: CameraPosition, size: CanvasSize): Viewport {
  const origin = projectPoint(center);
  const northWest = unprojectOffset(origin, -size.width / 2, -size.height / 2, zoom);
  const southEast = unprojectOffset(origin, size.width / 2, size.height / 2, zoom);
  return {
    center,
    zoom,
    bounds: {
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
      north: northWest.lat,
    },
  };
}
