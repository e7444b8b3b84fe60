import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { CATEGORIES } from '../../constants/categories';
import { MARKER_COLORS } from '../../constants/mapColors';
import { SIZES } from '../../constants/theme';
import type { FloodDepth, Locale, PinCategory } from '../api/generated';
import { MAX_ZOOM } from './camera';
import type { MapOverlayProps } from './MapRenderer';
import { getPendingImage, MARKER_ICON_SIZE, MARKER_PIXEL_RATIO } from './markerImages';
import {
  BADGE_IMAGE,
  CATEGORY_COLOR,
  CATEGORY_IMAGE,
  COUNT_IMAGE,
  getCategoryCountKey,
  HAS_BADGE,
  matchVariant,
  PIN_COUNT,
  RING_IMAGE,
} from './pinExpressions';

/** What the layers read from each point of a pin source. Add flat properties, such as an id. */
export interface PinMarkerProperties {
  /** The pin's category, or the leading category of a server cluster. */
  category: PinCategory;
  /** 1 draws a pin; more draws a cluster, which ignores the properties below. */
  pinCount: number;
  /** The remaining share of the pin's lifetime, from 0 to 1. Defaults to 1. */
  freshness?: number;
  /**
   * `scheduled` has a dashed ring and a clock, `cleared` is dimmed and has a check mark, and
   * `pending` has a label and keeps its colour on a muted map. Defaults to `live`.
   */
  variant?: 'live' | 'scheduled' | 'cleared' | 'pending';
  floodDepth?: FloodDepth | null;
  isSelected?: boolean;
}

export interface PinLayerOptions {
  /** The overlay's id. It prefixes the layer ids, so that one map can hold several pin sources. */
  sourceId: string;
  locale: Locale;
  /** Greys the markers, as cached pins are while offline. */
  isMuted: boolean;
}

type Expression = ExpressionSpecification;

const PIN_RADIUS = SIZES.pin / 2;
const OUTLINE_WIDTH = 1.5;
const SELECTED_SCALE = 1.36;

const IS_PIN: Expression = ['<=', PIN_COUNT, 1];
const IS_CLUSTER: Expression = ['>', PIN_COUNT, 1];
const OPACITY: Expression = ['case', matchVariant('cleared'), 0.5, 1];

/** iOS accepts only this long form of a cluster property, with an explicit reducer. */
function buildSum(key: string, term: Expression): [Expression, Expression] {
  return [['+', ['accumulated'], ['get', key]], term];
}

/** Merges at every zoom, so markers never overlap. Draw a selected pin from its own source. */
export const PIN_CLUSTERING: MapOverlayProps['clustering'] = {
  clusterRadius: SIZES.pin + 4,
  clusterMaxZoom: MAX_ZOOM,
  clusterProperties: {
    pinCount: buildSum('pinCount', PIN_COUNT),
    ...Object.fromEntries(
      CATEGORIES.map((category) => {
        const key = getCategoryCountKey(category);
        return [key, buildSum(key, ['case', ['==', ['get', 'category'], category], PIN_COUNT, 0])];
      }),
    ),
  },
};

function scaleBySelection(size: number): Expression {
  return ['case', ['==', ['get', 'isSelected'], true], size * SELECTED_SCALE, size];
}

function scaleByPinCount(radius: number): Expression {
  return ['step', PIN_COUNT, radius, 10, radius + 2, 100, radius + 5];
}

/** Converts points to the image pixels that `icon-offset` takes. */
function toIconOffset(x: number, y: number): [number, number] {
  return [x * MARKER_PIXEL_RATIO, y * MARKER_PIXEL_RATIO];
}

/** Has no `text-field`: on a phone, a failed glyph request would blank the source's tiles. */
export function buildPinLayers({
  sourceId,
  locale,
  isMuted,
}: PinLayerOptions): LayerSpecification[] {
  const color: Expression = isMuted
    ? ['case', matchVariant('pending'), CATEGORY_COLOR, MARKER_COLORS.muted]
    : CATEGORY_COLOR;

  const buildCircle = (
    name: string,
    filter: Expression,
    paint: CircleLayerSpecification['paint'],
  ): LayerSpecification => ({
    id: `${sourceId}-${name}`,
    type: 'circle',
    source: sourceId,
    filter,
    paint,
  });

  const buildSymbol = (
    name: string,
    filter: Expression,
    layout: SymbolLayerSpecification['layout'],
  ): LayerSpecification => ({
    id: `${sourceId}-${name}`,
    type: 'symbol',
    source: sourceId,
    filter,
    layout: {
      'icon-size': scaleBySelection(MARKER_ICON_SIZE),
      'icon-allow-overlap': true,
      ...layout,
    },
  });

  return [
    buildCircle('cluster-halo', IS_CLUSTER, {
      'circle-radius': scaleByPinCount(21.5),
      'circle-color': color,
      'circle-opacity': 0.26,
    }),
    buildCircle('cluster', IS_CLUSTER, {
      'circle-radius': scaleByPinCount(14.5),
      'circle-color': color,
      'circle-stroke-width': 2,
      'circle-stroke-color': MARKER_COLORS.outline,
    }),
    buildSymbol('count', IS_CLUSTER, { 'icon-image': COUNT_IMAGE, 'icon-size': MARKER_ICON_SIZE }),
    buildCircle('shadow', IS_PIN, {
      'circle-radius': scaleBySelection(PIN_RADIUS + 5),
      'circle-color': MARKER_COLORS.shadow,
      'circle-opacity': ['case', matchVariant('cleared'), 0, 0.3],
      'circle-blur': 0.5,
      'circle-translate': [0, 2],
    }),
    buildCircle('disc', IS_PIN, {
      'circle-radius': scaleBySelection(PIN_RADIUS - OUTLINE_WIDTH),
      'circle-color': color,
      'circle-opacity': OPACITY,
      'circle-stroke-width': scaleBySelection(OUTLINE_WIDTH),
      'circle-stroke-color': MARKER_COLORS.outline,
    }),
    // The ring's square box is much larger than the disc, and would remove most street names.
    buildSymbol('ring', IS_PIN, { 'icon-image': RING_IMAGE, 'icon-ignore-placement': true }),
    buildSymbol('icon', IS_PIN, { 'icon-image': CATEGORY_IMAGE }),
    buildSymbol('badge', ['all', IS_PIN, HAS_BADGE], {
      'icon-image': BADGE_IMAGE,
      'icon-offset': toIconOffset(15, 13),
    }),
    buildSymbol('pending', ['all', IS_PIN, matchVariant('pending')], {
      'icon-image': getPendingImage(locale),
      'icon-anchor': 'top',
      'icon-offset': toIconOffset(0, PIN_RADIUS + 4),
    }),
  ];
}
