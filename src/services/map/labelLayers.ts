import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from '../../constants/mapColors';
import type { Locale } from '../api/generated';
import { BASEMAP_SOURCE_ID, buildLineFilter } from './basemapLayers';

/** The `text-font` of every label: a font that Mapbox serves and that covers Vietnamese. */
export const LABEL_FONT_STACK: [string] = ['Roboto Medium'];

const STREET_LABEL_GROUPS = [
  { id: 'street', classes: ['street', 'street_limited', 'pedestrian'], minzoom: 15 },
  { id: 'tertiary', classes: ['tertiary'], minzoom: 14 },
  { id: 'primary', classes: ['secondary', 'primary', 'trunk', 'motorway'], minzoom: 13.5 },
];

function buildLocalizedName(locale: Locale): ExpressionSpecification {
  return ['coalesce', ['get', `name_${locale}`], ['get', 'name']];
}

function buildStreetLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  return STREET_LABEL_GROUPS.map(({ id, classes, minzoom }) => ({
    id: `road-${id}-label`,
    type: 'symbol',
    source: BASEMAP_SOURCE_ID,
    'source-layer': 'road',
    minzoom,
    filter: buildLineFilter(classes),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 140,
      // Streets keep the name on their signs in every locale.
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT_STACK,
      'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10, 15, 11, 18, 13.5],
      'text-max-angle': 30,
      'text-padding': 1,
    },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
  }));
}

/** Omits countries, seas and islands: Mapbox has no Vietnamese worldview. */
export function buildLabelLayers(colors: MapColors, locale: Locale): SymbolLayerSpecification[] {
  const source = BASEMAP_SOURCE_ID;
  const text = { 'text-field': buildLocalizedName(locale), 'text-font': LABEL_FONT_STACK };
  const areaPaint = {
    'text-color': colors.districtLabel,
    'text-halo-color': colors.land,
    'text-halo-width': 1.6,
  };
  return [
    {
      id: 'river-label',
      type: 'symbol',
      source,
      'source-layer': 'natural_label',
      minzoom: 12,
      filter: buildLineFilter(['river', 'canal']),
      layout: {
        ...text,
        'symbol-placement': 'line',
        'symbol-spacing': 600,
        'text-size': ['interpolate', ['linear'], ['zoom'], 12, 10, 17, 13],
        'text-letter-spacing': 0.08,
      },
      paint: {
        'text-color': colors.waterLabel,
        'text-halo-color': colors.water,
        'text-halo-width': 1,
      },
    },
    ...buildStreetLabelLayers(colors),
    {
      id: 'district-label',
      type: 'symbol',
      source,
      'source-layer': 'place_label',
      minzoom: 11,
      maxzoom: 14.5,
      filter: ['==', ['get', 'type'], 'suburb'],
      layout: {
        ...text,
        'text-size': ['interpolate', ['linear'], ['zoom'], 11, 9.5, 14, 12],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-max-width': 7,
        'text-padding': 14,
      },
      paint: areaPaint,
    },
    {
      id: 'city-label',
      type: 'symbol',
      source,
      'source-layer': 'place_label',
      maxzoom: 12.5,
      filter: ['==', ['get', 'type'], 'city'],
      layout: { ...text, 'text-size': 17, 'text-max-width': 8 },
      paint: areaPaint,
    },
  ];
}
