import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_COLORS, MUTED_MAP_COLORS } from '../../constants/mapColors';
import type { ColorScheme } from '../../constants/theme';
import type { Locale } from '../api/generated';
import { BASEMAP_SOURCE_ID, buildGroundLayers, buildRoadLayers } from './basemapLayers';
import { buildLabelLayers } from './labelLayers';

/** URL templates of vector tiles in the Mapbox Streets v8 schema, and of their glyphs. */
export interface BasemapUrls {
  tileUrl: string;
  glyphUrl: string;
}

export interface MapStyleOptions {
  /** `null` gives a plain background that makes no request. */
  basemap: BasemapUrls | null;
  scheme: ColorScheme;
  locale: Locale;
  /** Selects the greyed offline look. */
  isMuted: boolean;
}

const MAPBOX_API_URL = 'https://api.mapbox.com';
const MAX_TILE_ZOOM = 16;

export function buildMapboxUrls(token: string): BasemapUrls {
  const query = `access_token=${encodeURIComponent(token)}`;
  return {
    tileUrl: `${MAPBOX_API_URL}/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.mvt?${query}`,
    glyphUrl: `${MAPBOX_API_URL}/fonts/v1/mapbox/{fontstack}/{range}.pbf?${query}`,
  };
}

export function buildMapStyle({
  basemap,
  scheme,
  locale,
  isMuted,
}: MapStyleOptions): StyleSpecification {
  const colors = (isMuted ? MUTED_MAP_COLORS : MAP_COLORS)[scheme];
  const land: LayerSpecification = {
    id: 'land',
    type: 'background',
    paint: { 'background-color': colors.land },
  };
  if (!basemap) return { version: 8, sources: {}, layers: [land] };

  return {
    version: 8,
    glyphs: basemap.glyphUrl,
    sources: {
      [BASEMAP_SOURCE_ID]: { type: 'vector', tiles: [basemap.tileUrl], maxzoom: MAX_TILE_ZOOM },
    },
    layers: [
      land,
      ...buildGroundLayers(colors),
      ...buildRoadLayers(colors),
      ...buildLabelLayers(colors, locale),
    ],
  };
}
