import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Point } from '../../models/geo';
import { createFeatureCollection, createPointFeature, toCoordinates } from '../../utils/geo';
import type { CheckpointState } from '../api/generated';
import { getCheckpointImage, MARKER_ICON_SIZE } from '../map/markerImages';

export const ROUTE_SOURCE_ID = 'route';
export const ROUTE_LINE_SOURCE_ID = 'route-line';

export interface RoutePoint extends Point {
  /** Left out, the marker shows the number. */
  state?: CheckpointState;
  /** Starts at 1. Defaults to the position in the list. */
  order?: number;
}

export function buildRouteFeatures(points: RoutePoint[]): GeoJSON.FeatureCollection {
  const markers = points.map((point, index) => {
    const { state = 'next', order = index + 1 } = point;
    return createPointFeature(point, {
      image: getCheckpointImage(state === 'next' ? order : state),
      sortKey: state === 'next' ? 1 : 0,
    });
  });
  // A LineString with fewer than two positions is invalid GeoJSON.
  if (points.length < 2) return createFeatureCollection(markers);
  const geometry = { type: 'LineString' as const, coordinates: points.map(toCoordinates) };
  return createFeatureCollection([{ type: 'Feature', geometry, properties: {} }, ...markers]);
}

export function buildRouteLineLayers(lineColor: string): LayerSpecification[] {
  return [
    {
      id: 'route-line',
      type: 'line',
      source: ROUTE_LINE_SOURCE_ID,
      filter: ['==', ['geometry-type'], 'LineString'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': lineColor, 'line-width': 4, 'line-dasharray': [0.1, 2] },
    },
  ];
}

export const ROUTE_MARKER_LAYERS: LayerSpecification[] = [
  {
    id: 'route-markers',
    type: 'symbol',
    source: ROUTE_SOURCE_ID,
    filter: ['==', ['geometry-type'], 'Point'],
    layout: {
      'icon-image': ['get', 'image'],
      'icon-size': MARKER_ICON_SIZE,
      'icon-allow-overlap': true,
      'symbol-sort-key': ['get', 'sortKey'],
    },
  },
];
