import { range, sumBy } from 'es-toolkit';
import {
  calculateBounds,
  calculateDistanceM,
  METERS_PER_DEGREE,
  type Bounds,
  type Point,
} from '../../utils/geo.js';

export const RADAR_RULES = {
  radiusM: 1000,
  cellSizeM: 200,
  minUsersPerCell: 3,
  minMoodCount: 3,
  minMood: -2,
  maxMood: 2,
  activeMinutes: 15,
  retentionMinutes: 60,
  presenceIntervalSeconds: 60,
};

export interface GridCell extends Point {
  id: string;
  bounds: Bounds;
}

export interface MoodTotals {
  moodCount: number;
  moodSum: number;
}

const CELL_HEIGHT_DEGREES = RADAR_RULES.cellSizeM / METERS_PER_DEGREE;

/** The width follows the whole degree of latitude, so that the columns of a city line up. */
function calculateCellWidthDegrees(row: number): number {
  const lat = Math.round(row * CELL_HEIGHT_DEGREES);
  return CELL_HEIGHT_DEGREES / Math.cos((lat * Math.PI) / 180);
}

function buildGridCell(row: number, column: number): GridCell {
  const width = calculateCellWidthDegrees(row);
  const south = row * CELL_HEIGHT_DEGREES;
  const west = column * width;
  return {
    id: `${row}:${column}`,
    lat: south + CELL_HEIGHT_DEGREES / 2,
    lng: west + width / 2,
    bounds: { west, south, east: west + width, north: south + CELL_HEIGHT_DEGREES },
  };
}

function listIndexes(start: number, end: number, cellSize: number): number[] {
  return range(Math.floor(start / cellSize), Math.floor(end / cellSize) + 1);
}

export function getGridCell({ lat, lng }: Point): GridCell {
  const row = Math.floor(lat / CELL_HEIGHT_DEGREES);
  return buildGridCell(row, Math.floor(lng / calculateCellWidthDegrees(row)));
}

/** Lists the cells whose centre is within `radiusM` of `center`. */
export function listRadarCells(center: Point): GridCell[] {
  const { west, south, east, north } = calculateBounds(center, RADAR_RULES.radiusM);
  return listIndexes(south, north, CELL_HEIGHT_DEGREES)
    .flatMap((row) =>
      listIndexes(west, east, calculateCellWidthDegrees(row)).map((column) =>
        buildGridCell(row, column),
      ),
    )
    .filter((cell) => calculateDistanceM(center, cell) <= RADAR_RULES.radiusM);
}

/** The mean mood to one decimal, or null with so few values that one could be attributed. */
export function calculateMoodScore(cells: MoodTotals[]): number | null {
  const moodCount = sumBy(cells, (cell) => cell.moodCount);
  if (moodCount < RADAR_RULES.minMoodCount) return null;
  return Math.round((sumBy(cells, (cell) => cell.moodSum) / moodCount) * 10) / 10;
}
