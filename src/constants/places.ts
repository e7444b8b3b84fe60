import type { IconName } from '../models/icon';
import type { PlaceType } from '../services/api/generated';
import type { HueName } from './theme';

/** In the order of the type picker. The icons are those of the map's place markers. */
export const PLACE_STYLES: Record<PlaceType, { hue: HueName; icon: IconName }> = {
  temple: { hue: 'red', icon: 'temple-buddhist' },
  market: { hue: 'teal', icon: 'storefront' },
  cafe: { hue: 'amber', icon: 'coffee' },
  park: { hue: 'green', icon: 'tree' },
  other: { hue: 'indigo', icon: 'bank' },
};

export const PLACE_TYPES = Object.keys(PLACE_STYLES) as PlaceType[];
