import { range } from 'es-toolkit';
import type { Feature, Position } from 'geojson';
import { z } from 'zod';
import {
  createGridFrame,
  createLineTest,
  createRingTest,
  type GridFrame,
  type GridPoint,
  listPairs,
} from './grid-frame.js';

export type Layers = Record<string, Feature[]>;
type PointTest = (point: GridPoint) => boolean;
type Span = [start: number, end: number];

/** The properties of a polygon in the `street_grid` layer. Offsets are those of its streets. */
const gridSchema = z.object({
  origin: z.array(z.number()),
  bearing: z.number(),
  lotSizeM: z.number().positive(),
  alongOffsetsM: z.array(z.number()),
  acrossOffsetsM: z.array(z.number()),
});
type Grid = z.infer<typeof gridSchema>;

const STREET_SAMPLE_M = 8;
const MIN_STREET_SAMPLE_COUNT = 6;
const STREET_SETBACK_M = 9;
const ROAD_CLEARANCE_M = 7;
const LOT_GAP_M = 1.3;
const VACANT_LOT_SHARE = 0.24;

/** Returns a number from 0 to 1 that looks random and depends only on the arguments. */
function calculateNoise(x: number, y: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;
}

/** Returns a test of whether a point is inside a polygon, or on a line, of `features`. */
function createCoverageTest(features: Feature[], frame: GridFrame): PointTest {
  const project = (positions: Position[] = []): GridPoint[] => positions.map(frame.toGridPoint);
  const tests = features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return createRingTest(project(geometry.coordinates[0]));
    if (geometry.type !== 'LineString') return [];
    return createLineTest(project(geometry.coordinates), ROAD_CLEARANCE_M);
  });
  return (point) => tests.some((test) => test(point));
}

/** Returns the parts of a straight, sampled street that lie on free ground. */
function clipStreet(samples: GridPoint[], isFree: PointTest): GridPoint[][] {
  const runs: GridPoint[][] = [[]];
  for (const sample of samples) {
    if (isFree(sample)) runs.at(-1)?.push(sample);
    else runs.push([]);
  }
  return runs
    .filter((run) => run.length >= MIN_STREET_SAMPLE_COUNT)
    .map((run) => [...run.slice(0, 1), ...run.slice(-1)]);
}

function buildStreets({ alongOffsetsM, acrossOffsetsM }: Grid, isFree: PointTest): GridPoint[][] {
  const sampleRange = (offsets: number[]): number[] =>
    range(Math.min(...offsets), Math.max(...offsets), STREET_SAMPLE_M);
  return [
    ...alongOffsetsM.map((x) => sampleRange(acrossOffsetsM).map((y): GridPoint => [x, y])),
    ...acrossOffsetsM.map((y) => sampleRange(alongOffsetsM).map((x): GridPoint => [x, y])),
  ].flatMap((samples) => clipStreet(samples, isFree));
}

/** Divides one side of a block into lots of uneven width. */
function splitSpan([start, end]: Span, lotSizeM: number, seed: number): Span[] {
  const lengthM = end - start - 2 * STREET_SETBACK_M;
  const lotCount = Math.max(Math.round(lengthM / lotSizeM), 1);
  const cuts = range(lotCount + 1).map((index) => {
    const shift = index % lotCount === 0 ? 0 : (calculateNoise(start + index, seed) - 0.5) * 0.8;
    return start + STREET_SETBACK_M + (lengthM * (index + shift)) / lotCount;
  });
  return listPairs(cuts).map(([from, to]) => [from + LOT_GAP_M, to - LOT_GAP_M]);
}

function buildBlockLots(alongSpan: Span, acrossSpan: Span, lotSizeM: number): GridPoint[][] {
  return splitSpan(alongSpan, lotSizeM, acrossSpan[0]).flatMap(([x0, x1]) =>
    splitSpan(acrossSpan, lotSizeM * (0.7 + calculateNoise(x1, acrossSpan[1]) * 0.8), x0)
      .filter(([y0]) => calculateNoise(x0, y0) > VACANT_LOT_SHARE)
      .map(([y0, y1]): GridPoint[] => [
        [x0, y0],
        [x1, y0],
        [x1, y1],
        [x0, y1],
        [x0, y0],
      ]),
  );
}

function buildLots(grid: Grid, isFree: PointTest): GridPoint[][] {
  return listPairs(grid.alongOffsetsM)
    .flatMap((alongSpan) =>
      listPairs(grid.acrossOffsetsM).flatMap((acrossSpan) =>
        buildBlockLots(alongSpan, acrossSpan, grid.lotSizeM),
      ),
    )
    .filter((ring) => ring.every(isFree));
}

/**
 * Fills each polygon of the `street_grid` layer with side streets and buildings, so that a
 * schematic stores only what was drawn. Where polygons overlap, the first one applies.
 */
export function expandStreetGrids({ street_grid: areas = [], ...layers }: Layers): Layers {
  const { water = [], landuse = [], road = [], building = [] } = layers;
  const streets: Feature[] = [];
  const lots: Feature[] = [];

  for (const [index, area] of areas.entries()) {
    const grid = gridSchema.parse(area.properties);
    const frame = createGridFrame(grid.origin, grid.bearing);
    const isInArea = createCoverageTest([area], frame);
    const obstacles = [...areas.slice(0, index), ...water, ...landuse, ...building];
    const isOnObstacle = createCoverageTest(obstacles, frame);
    const isOnRoad = createCoverageTest(road, frame);
    const isFree: PointTest = (point) => isInArea(point) && !isOnObstacle(point);

    for (const line of buildStreets(grid, isFree)) {
      const geometry = { type: 'LineString' as const, coordinates: line.map(frame.toPosition) };
      streets.push({ type: 'Feature', properties: { class: 'street' }, geometry });
    }
    for (const ring of buildLots(grid, (point) => isFree(point) && !isOnRoad(point))) {
      const geometry = { type: 'Polygon' as const, coordinates: [ring.map(frame.toPosition)] };
      lots.push({ type: 'Feature', properties: {}, geometry });
    }
  }
  return { ...layers, road: [...road, ...streets], building: [...building, ...lots] };
}
