import type { Position } from 'geojson';

/** Metres along a grid's bearing, and metres across it to the left. */
export type GridPoint = [along: number, across: number];

export interface GridFrame {
  toGridPoint: (position: Position) => GridPoint;
  toPosition: (point: GridPoint) => Position;
}

const METERS_PER_DEGREE_LAT = 110_600;
const EQUATOR_METERS_PER_DEGREE_LNG = 111_320;

/** Returns a flat, rotated frame, which is accurate to a metre within a city. */
export function createGridFrame([lng0 = 0, lat0 = 0]: Position, bearing: number): GridFrame {
  const metersPerDegreeLng = EQUATOR_METERS_PER_DEGREE_LNG * Math.cos((lat0 * Math.PI) / 180);
  const sine = Math.sin((bearing * Math.PI) / 180);
  const cosine = Math.cos((bearing * Math.PI) / 180);
  return {
    toGridPoint: ([lng = 0, lat = 0]) => {
      const east = (lng - lng0) * metersPerDegreeLng;
      const north = (lat - lat0) * METERS_PER_DEGREE_LAT;
      return [east * sine + north * cosine, north * sine - east * cosine];
    },
    toPosition: ([along, across]) => [
      lng0 + (along * sine - across * cosine) / metersPerDegreeLng,
      lat0 + (along * cosine + across * sine) / METERS_PER_DEGREE_LAT,
    ],
  };
}

/** Returns each pair of consecutive items. */
export function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Returns a test of whether a point lies inside the closed `ring`, by the even-odd rule. */
export function createRingTest(ring: GridPoint[]): (point: GridPoint) => boolean {
  const edges = listPairs(ring);
  const isInBox = createBoxTest(ring, 0);
  return (point) => {
    if (!isInBox(point)) return false;
    const [x, y] = point;
    const crossings = edges.filter(
      ([a, b]) => a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]),
    );
    return crossings.length % 2 === 1;
  };
}

/** Returns a test of whether a point lies within `distanceM` of `line`. */
export function createLineTest(
  line: GridPoint[],
  distanceM: number,
): (point: GridPoint) => boolean {
  const segments = listPairs(line);
  const isInBox = createBoxTest(line, distanceM);
  return (point) =>
    isInBox(point) && segments.some(([a, b]) => calculateDistanceM(point, a, b) < distanceM);
}

function createBoxTest(points: GridPoint[], marginM: number): (point: GridPoint) => boolean {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [minX, maxX] = [Math.min(...xs) - marginM, Math.max(...xs) + marginM];
  const [minY, maxY] = [Math.min(...ys) - marginM, Math.max(...ys) + marginM];
  return (point) => point[0] >= minX && point[0] <= maxX && point[1] >= minY && point[1] <= maxY;
}

function calculateDistanceM(point: GridPoint, start: GridPoint, end: GridPoint): number {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const x = point[0] - start[0];
  const y = point[1] - start[1];
  const share = Math.min(Math.max((x * dx + y * dy) / (dx * dx + dy * dy), 0), 1);
  return Math.hypot(x - share * dx, y - share * dy);
}
