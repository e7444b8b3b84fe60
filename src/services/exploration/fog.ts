import { decode } from 'ngeohash';
import type { Bounds } from '../../models/geo';

/** Geohash-7 cells form a square grid: 17 bits of latitude and 18 bits of longitude. */
const CELL_DEGREES = 180 / 2 ** 17;
/** The fog reaches the limits of the map projection, so that a pan never shows its edge. */
const MAX_COLUMN = 2 ** 17;
const MAX_ROW = Math.floor(85 / CELL_DEGREES);

/** Explored cells by row from south to north, each row with its columns from west to east. */
export type CellGrid = { row: number; columns: number[] }[];

function toGridIndex(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

export function buildCellGrid(cellIds: string[]): CellGrid {
  const columnsByRow = new Map<number, number[]>();
  for (const cellId of cellIds) {
    const { latitude, longitude } = decode(cellId);
    const row = toGridIndex(latitude);
    const columns = columnsByRow.get(row) ?? [];
    columns.push(toGridIndex(longitude));
    columnsByRow.set(row, columns);
  }
  return Array.from(columnsByRow, ([row, columns]) => ({
    row,
    columns: columns.sort((a, b) => a - b),
  })).sort((a, b) => a.row - b.row);
}

/** Keeps the cells in `viewport` and within one viewport of it, which a pan reaches next. */
function clipGrid(grid: CellGrid, { west, south, east, north }: Bounds): CellGrid {
  const [minRow, maxRow] = [toGridIndex(2 * south - north), toGridIndex(2 * north - south)];
  const [minColumn, maxColumn] = [toGridIndex(2 * west - east), toGridIndex(2 * east - west)];
  return grid
    .filter(({ row }) => row >= minRow && row <= maxRow)
    .map(({ row, columns }) => ({
      row,
      columns: columns.filter((column) => column >= minColumn && column <= maxColumn),
    }));
}

/**
 * Covers everything but the explored cells around `viewport` with rectangles that do not overlap.
 * One polygon with a hole for each cell would not do: MapLibre keeps 500 holes per tile.
 */
export function buildFogRectangles(grid: CellGrid, viewport: Bounds): Bounds[] {
  const rectangles: Bounds[] = [];
  const lastRectangleByColumn = new Map<number, Bounds>();

  /** The end indexes are exclusive. Extends the rectangle directly south, if it is as wide. */
  function coverArea(column: number, endColumn: number, row: number, endRow: number): void {
    if (column >= endColumn || row >= endRow) return;
    const east = endColumn * CELL_DEGREES;
    const south = row * CELL_DEGREES;
    const north = endRow * CELL_DEGREES;
    const neighbor = lastRectangleByColumn.get(column);
    if (neighbor?.east === east && neighbor.north === south) {
      neighbor.north = north;
      return;
    }
    const rectangle = { west: column * CELL_DEGREES, south, east, north };
    rectangles.push(rectangle);
    lastRectangleByColumn.set(column, rectangle);
  }

  let nextRow = -MAX_ROW;
  for (const { row, columns } of clipGrid(grid, viewport)) {
    coverArea(-MAX_COLUMN, MAX_COLUMN, nextRow, row);
    let nextColumn = -MAX_COLUMN;
    for (const column of columns) {
      coverArea(nextColumn, column, row, row + 1);
      nextColumn = column + 1;
    }
    coverArea(nextColumn, MAX_COLUMN, row, row + 1);
    nextRow = row + 1;
  }
  coverArea(-MAX_COLUMN, MAX_COLUMN, nextRow, MAX_ROW);
  return rectangles;
}
