import { fileURLToPath } from 'node:url';
import { once } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';
import { loadTileIndex, MAX_TILE_ZOOM } from './tile-index.js';

const SCHEMATIC_DIRECTORY = fileURLToPath(new URL('./saigon', import.meta.url));

const indexSchema = z.string().regex(/^\d+$/).transform(Number);
const tileSchema = z
  .object({ z: indexSchema, x: indexSchema, y: indexSchema })
  .refine((tile) => tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z);

/** Stands in for Mapbox. `directory` holds GeoJSON files named after Streets v8 layers. */
export function createBasemapRouter(directory = SCHEMATIC_DIRECTORY): Router {
  const getTileIndex = once(() => loadTileIndex(directory));
  const router = Router();

  router.get('/dev/basemap/tiles/:z/:x/:y.mvt', async (request, response) => {
    const { data: tile } = tileSchema.safeParse(request.params);
    if (!tile) {
      response.sendStatus(404);
      return;
    }
    const tileIndex = await getTileIndex();
    response
      .type('application/vnd.mapbox-vector-tile')
      .send(tileIndex.encodeTile(tile.z, tile.x, tile.y));
  });

  // An empty glyph range is valid: a phone draws the tiles without labels, where a failed request
  // would blank them. The browser preview draws its own glyphs.
  router.get('/dev/basemap/fonts/:fontstack/:range.pbf', (_request, response) => {
    response.type('application/x-protobuf').send(Buffer.alloc(0));
  });

  return router;
}
