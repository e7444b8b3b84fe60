import type {
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS, type ColorScheme } from '../../constants/theme';
import { LABEL_FONT_STACK } from '../map/labelLayers';
import { MARKER_ICON_SIZE } from '../map/markerImages';

export const PLACE_SOURCE_ID = 'places';
export const SUGGESTED_PLACE_SOURCE_ID = 'suggested-place';

function buildMarkerLayer(
  sourceId: string,
  scheme: ColorScheme,
  layout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id: `${sourceId}-marker`,
    type: 'symbol',
    source: sourceId,
    layout: {
      'icon-image': ['get', 'image'],
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT_STACK,
      'text-line-height': 1.15,
      ...layout,
    },
    paint: {
      'text-color': COLORS[scheme].text,
      'text-halo-color': MAP_COLORS[scheme].land,
      'text-halo-width': 1.6,
    },
  };
}

/** MapLibre places upper layers first, so a place that collides with a pin is not drawn. */
export function buildPlaceLayers(scheme: ColorScheme): LayerSpecification[] {
  return [
    buildMarkerLayer(PLACE_SOURCE_ID, scheme, {
      'symbol-sort-key': ['get', 'rank'],
      'icon-size': MARKER_ICON_SIZE,
      'text-size': 11.5,
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-justify': 'auto',
      'text-radial-offset': 1.15,
      'text-max-width': 10,
      // The margin thins out the names, so that pins stay the subject of the map.
      'text-padding': 9,
    }),
  ];
}

export function buildSuggestedPlaceLayers(scheme: ColorScheme): LayerSpecification[] {
  const { accent } = COLORS[scheme];
  return [
    {
      id: `${SUGGESTED_PLACE_SOURCE_ID}-halo`,
      type: 'circle',
      source: SUGGESTED_PLACE_SOURCE_ID,
      paint: {
        'circle-radius': 29,
        'circle-color': accent,
        'circle-opacity': 0.22,
        'circle-stroke-color': accent,
        'circle-stroke-width': 2,
      },
    },
    buildMarkerLayer(SUGGESTED_PLACE_SOURCE_ID, scheme, {
      'icon-size': MARKER_ICON_SIZE * 1.6,
      'icon-allow-overlap': true,
      'text-allow-overlap': true,
      'text-size': 13,
      'text-anchor': 'top',
      'text-offset': [0, 2.6],
      'text-max-width': 14,
    }),
  ];
}
