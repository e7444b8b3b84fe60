import { round } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { Bounds, Point } from '../../utils/geo.js';
import { listCoveringTiles } from '../tiles/covering-tiles.rules.js';
import { calculateTileBounds, type TileAddress } from '../tiles/tile-grid.rules.js';
import { CENTROID_DECIMALS } from '../tiles/tiles.mappers.js';
import { selectHeatmapCells } from './heatmap.repository.js';
import type { Heatmap, HeatmapCell } from './heatmap.schemas.js';

const WEIGHT_DECIMALS = 3;

function roundCell({ lat, lng, weight }: HeatmapCell): HeatmapCell {
  return {
    lat: round(lat, CENTROID_DECIMALS),
    lng: round(lng, CENTROID_DECIMALS),
    weight: round(weight, WEIGHT_DECIMALS),
  };
}

function containsPoint({ west, south, east, north }: Bounds, { lat, lng }: Point): boolean {
  return west <= lng && lng <= east && south <= lat && lat <= north;
}

function getTileCells(context: Context, tile: TileAddress): Promise<HeatmapCell[]> {
  const now = context.clock.now();
  return context.mapCaches.heatmap.getOrBuild({ tile, now }, async () => {
    const cells = await selectHeatmapCells(context.database, calculateTileBounds(tile), now);
    return { value: cells.map(roundCell) };
  });
}

export async function getHeatmap(context: Context, bounds: Bounds): Promise<Heatmap> {
  const cellsByTile = await Promise.all(
    listCoveringTiles(bounds).map((tile) => getTileCells(context, tile)),
  );
  const cells = cellsByTile.flat().filter((cell) => containsPoint(bounds, cell));
  return { cells, maxWeight: Math.max(0, ...cells.map((cell) => cell.weight)) };
}
