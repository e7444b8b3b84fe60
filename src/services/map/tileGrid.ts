import type { Viewport } from '../../models/geo';
import type { AppConfig } from '../api/generated';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

function toTileX(lng: number, tileCount: number): number {
  return Math.floor(((lng + 180) / 360) * tileCount);
}

function toTileY(lat: number, tileCount: number): number {
  return Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * tileCount);
}

/** The `z/x/y` keys of the server's tiles that cover `viewport`. */
export function listTileKeys({ zoom, bounds }: Viewport, rules: AppConfig['tile']): string[] {
  const z = Math.min(rules.maxZoom, Math.max(rules.minZoom, Math.floor(zoom)));
  const tileCount = 2 ** z;
  const lastX = Math.min(tileCount - 1, toTileX(bounds.east, tileCount));
  const lastY = Math.min(tileCount - 1, toTileY(bounds.south, tileCount));
  const tileKeys: string[] = [];
  for (let y = Math.max(0, toTileY(bounds.north, tileCount)); y <= lastY; y++) {
    for (let x = Math.max(0, toTileX(bounds.west, tileCount)); x <= lastX; x++)
      tileKeys.push(`${z}/${x}/${y}`);
  }
  return tileKeys.slice(0, rules.maxSubscribedTiles);
}

export function parseTileKey(tileKey: string): TileAddress {
  const [z = 0, x = 0, y = 0] = tileKey.split('/').map(Number);
  return { z, x, y };
}
