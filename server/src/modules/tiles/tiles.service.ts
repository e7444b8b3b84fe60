import { differenceInDays } from 'date-fns';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import { compressJson, type CompressedBody } from '../../http/compressed-body.js';
import type { BuiltValue } from './tile-cache.js';
import { calculateCenter, calculateTileBounds, type TileAddress } from './tile-grid.rules.js';
import { toClusterTile, toMarkerTile } from './tiles.mappers.js';
import { selectMarkers, selectPinGroups, type TileQuery } from './tiles.repository.js';
import { resolveTimeMachineView, TILE_RULES, type TileView } from './tiles.rules.js';
import type { Tile } from './tiles.schemas.js';

function resolveView(tile: TileAddress, timestamp: Date | undefined, now: Date): TileView {
  if (!timestamp) return { kind: 'live' };
  const { timeMachineRangeDays } = TILE_RULES;
  // Counts whole days, so that a slider left at its end stays valid while time passes.
  if (Math.abs(differenceInDays(timestamp, now)) > timeMachineRangeDays) {
    throw new ApiError(
      'validation_failed',
      `timestamp is more than timeMachineRangeDays=${timeMachineRangeDays} from now`,
      { fields: ['timestamp'] },
    );
  }
  return resolveTimeMachineView(calculateCenter(calculateTileBounds(tile)), timestamp, now);
}

async function loadTile(
  executor: Executor,
  query: TileQuery,
): Promise<{ content: Tile; expiryTimes: Date[] }> {
  const markers = await selectMarkers(executor, query, TILE_RULES.maxMarkersPerTile + 1);
  if (markers.length <= TILE_RULES.maxMarkersPerTile) {
    return {
      content: toMarkerTile(markers, query.view),
      expiryTimes: markers.map((marker) => marker.expiresAt),
    };
  }
  const groups = await selectPinGroups(executor, query);
  return {
    content: toClusterTile(groups, query.view),
    expiryTimes: groups.map((group) => group.earliestExpiresAt),
  };
}

async function buildTileBody(
  executor: Executor,
  query: TileQuery,
): Promise<BuiltValue<CompressedBody>> {
  const { content, expiryTimes } = await loadTile(executor, query);
  const validUntilMs =
    query.view.kind === 'past' ? undefined : Math.min(...expiryTimes.map(Number));
  return { value: compressJson(content), validUntilMs };
}

export function getTileBody(
  { database, clock, mapCaches }: Context,
  tile: TileAddress,
  timestamp: Date | undefined,
): Promise<CompressedBody> {
  const now = clock.now();
  const view = resolveView(tile, timestamp, now);
  return mapCaches.tiles.getOrBuild({ tile, variant: JSON.stringify(view), now }, () =>
    buildTileBody(database, { bounds: calculateTileBounds(tile), view, now }),
  );
}
