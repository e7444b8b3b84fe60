import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { HUES, type ColorScheme } from '../../constants/theme';
import type { Point } from '../../models/geo';
import { createCircle, createFeatureCollection, toPolygonCoordinates } from '../../utils/geo';
import type { RadarCell } from '../api/generated';

export const RADAR_SOURCE_ID = 'radar';

const RING_RATIOS = [1 / 3, 2 / 3, 1];

function toCellFeature(
  { id, bounds, userCount }: RadarCell,
  maxUserCount: number,
): GeoJSON.Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: toPolygonCoordinates(bounds) },
    properties: { kind: 'cell', cellId: id, userCount, density: userCount / maxUserCount },
  };
}

/** The range rings around `center`, and a square for each cell. */
export function buildRadarFeatures(
  center: Point | null,
  radiusM: number,
  cells: RadarCell[],
): GeoJSON.FeatureCollection {
  if (!center) return createFeatureCollection([]);
  const maxUserCount = Math.max(...cells.map(({ userCount }) => userCount));
  return createFeatureCollection([
    ...RING_RATIOS.map((ratio) => ({
      ...createCircle(center, radiusM * ratio),
      properties: { kind: 'ring' },
    })),
    ...cells.map((cell) => toCellFeature(cell, maxUserCount)),
  ]);
}

export function buildRadarLayers(scheme: ColorScheme): LayerSpecification[] {
  const color = scheme === 'dark' ? HUES.green.ink.dark : HUES.green.solid;
  const source = RADAR_SOURCE_ID;
  return [
    {
      id: 'radar-range',
      type: 'fill',
      source,
      filter: ['==', ['get', 'kind'], 'ring'],
      paint: { 'fill-color': color, 'fill-opacity': 0.035 },
    },
    {
      id: 'radar-cell',
      type: 'fill',
      source,
      filter: ['==', ['get', 'kind'], 'cell'],
      paint: {
        'fill-color': color,
        'fill-opacity': ['interpolate', ['linear'], ['get', 'density'], 0, 0.12, 1, 0.68],
      },
    },
    {
      id: 'radar-outline',
      type: 'line',
      source,
      paint: { 'line-color': color, 'line-width': 1, 'line-opacity': 0.55 },
    },
  ];
}
