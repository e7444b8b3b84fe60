import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { compressJson, type CompressedBody } from '../../http/compressed-body.js';
import type { BuiltValue } from './tile-cache.js';
import { calculateCenter, calculateTileBounds, type TileAddress } from './tile-grid.rules.js';
import { toTile } from './tiles.mappers.js';
import { selectPinGroups, type TileQuery } from './tiles.repository.js';
import { resolveTimeMachineView, type TileView } from './tiles.rules.js';

function resolveView(tile: TileAddress, timestamp: Date | undefined, now: Date): TileView {
  if (!timestamp) return { kind: 'live' };
  return resolveTimeMachineView(calculateCenter(calculateTileBounds(tile)), timestamp, now);
}

async function buildTileBody(
  executor: Executor,
  query: TileQuery,
): Promise<BuiltValue<CompressedBody>> {
  const groups = await selectPinGroups(executor, query);
  const earliestExpiresAtMs = Math.min(...groups.map((group) => group.earliestExpiresAtMs));
  return {
    value: compressJson(toTile(groups, query.view)),
    validUntilMs: query.view.kind === 'past' ? undefined : earliestExpiresAtMs,
  };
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
