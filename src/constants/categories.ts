import type { IconName } from '../models/icon';
import type { PinCategory } from '../services/api/generated';
import type { HueName } from './theme';

/** In the order of the category picker. */
export const CATEGORY_STYLES: Record<PinCategory, { hue: HueName; icon: IconName }> = {
  traffic: { hue: 'orange', icon: 'motorbike' },
  flooding: { hue: 'cyan', icon: 'waves' },
  alert: { hue: 'red', icon: 'alert' },
  food: { hue: 'amber', icon: 'noodles' },
  deal: { hue: 'green', icon: 'tag' },
  event: { hue: 'purple', icon: 'calendar-star' },
  meetup: { hue: 'pink', icon: 'account-group' },
  market: { hue: 'teal', icon: 'shopping' },
  property: { hue: 'indigo', icon: 'home-city' },
  question: { hue: 'gray', icon: 'help' },
};

export const CATEGORIES = Object.keys(CATEGORY_STYLES) as PinCategory[];
