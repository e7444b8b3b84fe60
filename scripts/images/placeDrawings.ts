import { MARKER_COLORS } from '../../src/constants/mapColors';
import { HUES } from '../../src/constants/theme';
import type { IconName } from '../../src/models/icon';
import { getPlaceImage, type PlaceMarkerType } from '../../src/services/map/markerImages';
import { drawIcon, type Drawing } from './drawing';

function drawPlace(type: PlaceMarkerType, icon: IconName): Drawing {
  const content = `<rect x="-10" y="-10" width="20" height="20" rx="6.5" fill="${HUES.brown.solid}"
    stroke="${MARKER_COLORS.outline}" stroke-width="1.2"/>${drawIcon(icon, 13, MARKER_COLORS.outline)}`;
  return { name: getPlaceImage(type), width: 22, height: 22, content };
}

export function drawPlaceImages(): Drawing[] {
  return [
    drawPlace('temple', 'temple-buddhist'),
    drawPlace('market', 'storefront'),
    drawPlace('cafe', 'coffee'),
    drawPlace('park', 'tree'),
    drawPlace('other', 'bank'),
  ];
}
