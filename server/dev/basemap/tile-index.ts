import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FeatureCollection } from 'geojson';
import geojsonvt from 'geojson-vt';
import vtpbf from 'vt-pbf';
import { expandStreetGrids, type Layers } from './street-grid.js';

/** As in Mapbox Streets v8. The app enlarges these tiles for higher zooms. */
export const MAX_TILE_ZOOM = 16;
/** Mapbox Streets v8 has no buildings below this zoom either. */
const MIN_BUILDING_ZOOM = 13;

type EncoderLayers = Parameters<typeof vtpbf.fromGeojsonVt>[0];

export interface TileIndex {
  encodeTile(z: number, x: number, y: number): Buffer;
}

/** A file's name up to the first dot is its layer, so several files can make up one layer. */
async function readLayers(directory: string): Promise<Layers> {
  const layers: Layers = {};
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.geojson')) continue;
    const layerName = fileName.slice(0, fileName.indexOf('.'));
    const text = await readFile(path.join(directory, fileName), 'utf8');
    const { features } = JSON.parse(text) as FeatureCollection;
    layers[layerName] = [...(layers[layerName] ?? []), ...features];
  }
  return layers;
}

export async function loadTileIndex(directory: string): Promise<TileIndex> {
  const layers = expandStreetGrids(await readLayers(directory));
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: geojsonvt({ type: 'FeatureCollection', features }, { maxZoom: MAX_TILE_ZOOM }),
  }));
  return {
    encodeTile(z, x, y) {
      const tiles = indexes
        .filter(({ name }) => name !== 'building' || z >= MIN_BUILDING_ZOOM)
        .flatMap(({ name, index }) => {
          const tile = index.getTile(z, x, y);
          return tile ? [[name, tile] as const] : [];
        });
      // @types/vt-pbf declares whole indexes here, but the function takes one tile of each.
      const tileLayers = Object.fromEntries<object>(tiles) as EncoderLayers;
      return Buffer.from(vtpbf.fromGeojsonVt(tileLayers, { version: 2 }));
    },
  };
}
