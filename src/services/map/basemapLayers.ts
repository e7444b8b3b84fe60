import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from '../../constants/mapColors';

export const BASEMAP_SOURCE_ID = 'basemap';

interface RoadGroup {
  id: string;
  /** Values of `class` in the `road` layer of Mapbox Streets v8. */
  classes: string[];
  minzoom: number;
  color: 'street' | 'mainRoad';
  /** Line widths in points at zoom 11, 13, 15 and 18. */
  widths: [number, number, number, number];
}

/** From the lowest group to the topmost one. */
const ROAD_GROUPS: RoadGroup[] = [
  { id: 'service', classes: ['service'], minzoom: 14.5, color: 'street', widths: [0, 0, 1.2, 7] },
  {
    id: 'street',
    classes: ['street', 'street_limited', 'pedestrian'],
    minzoom: 12,
    color: 'street',
    widths: [0.1, 0.9, 2.8, 15],
  },
  {
    id: 'tertiary',
    classes: ['tertiary', 'tertiary_link', 'secondary_link', 'primary_link'],
    minzoom: 11,
    color: 'mainRoad',
    widths: [0.5, 1.8, 4.2, 21],
  },
  {
    id: 'secondary',
    classes: ['secondary', 'trunk_link', 'motorway_link'],
    minzoom: 10,
    color: 'mainRoad',
    widths: [1, 2.6, 5.4, 26],
  },
  {
    id: 'primary',
    classes: ['primary', 'trunk', 'motorway'],
    minzoom: 10,
    color: 'mainRoad',
    widths: [1.7, 3.6, 7.4, 34],
  },
];

/** Matches lines only: the `road` layer also holds points and polygons. */
export function buildLineFilter(classes: string[]): ExpressionSpecification {
  return [
    'all',
    ['match', ['geometry-type'], ['LineString', 'MultiLineString'], true, false],
    ['match', ['get', 'class'], classes, true, false],
  ];
}

function buildWidth([z11, z13, z15, z18]: RoadGroup['widths']): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 11, z11, 13, z13, 15, z15, 18, z18];
}

function buildRoadLayer(
  id: string,
  group: RoadGroup,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: BASEMAP_SOURCE_ID,
    'source-layer': 'road',
    minzoom: group.minzoom,
    filter: buildLineFilter(group.classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

export function buildRoadLayers(colors: MapColors): LayerSpecification[] {
  const paths: LayerSpecification = {
    id: 'road-path',
    type: 'line',
    source: BASEMAP_SOURCE_ID,
    'source-layer': 'road',
    minzoom: 14.5,
    filter: buildLineFilter(['path']),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.street,
      'line-opacity': 0.75,
      'line-width': buildWidth([0, 0, 1.2, 4]),
    },
  };
  // All casings lie under all surfaces, so that junctions have no seams.
  const casings = ROAD_GROUPS.filter(({ id }) => id !== 'service').map((group) => {
    const [z11, z13, z15, z18] = group.widths;
    return buildRoadLayer(`road-${group.id}-casing`, group, {
      'line-color': colors.casing,
      'line-width': buildWidth([z11 * 1.8, z13 + 1.2, z15 + 1.3, z18 + 2]),
    });
  });
  const surfaces = ROAD_GROUPS.map((group) =>
    buildRoadLayer(`road-${group.id}`, group, {
      'line-color': colors[group.color],
      'line-width': buildWidth(group.widths),
    }),
  );
  return [paths, ...casings, ...surfaces];
}

export function buildGroundLayers(colors: MapColors): LayerSpecification[] {
  const source = BASEMAP_SOURCE_ID;
  return [
    {
      id: 'park',
      type: 'fill',
      source,
      'source-layer': 'landuse',
      filter: ['match', ['get', 'class'], ['park', 'grass', 'wood', 'pitch'], true, false],
      paint: { 'fill-color': ['match', ['get', 'class'], 'pitch', colors.pitch, colors.park] },
    },
    {
      id: 'waterway',
      type: 'line',
      source,
      'source-layer': 'waterway',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.water, 'line-width': buildWidth([0.5, 1, 2.5, 10]) },
    },
    {
      id: 'water',
      type: 'fill',
      source,
      'source-layer': 'water',
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'building',
      type: 'fill',
      source,
      'source-layer': 'building',
      minzoom: 13.5,
      paint: {
        'fill-color': colors.building,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 13.5, 0, 14.8, 1],
        'fill-outline-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          15.5,
          colors.building,
          17,
          colors.buildingOutline,
        ],
      },
    },
  ];
}
