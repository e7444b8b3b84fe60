import type { IconName } from '../models/icon';
import type { AchievementKey } from '../services/api/generated';
import type { ColorScheme, HueName } from './theme';

export const LEVEL_UP_DURATION_MS = 4000;

/** `tint` lies under the fog and lightens the dark basemap, which a fog alone cannot set apart. */
export const FOG_COLORS: Record<ColorScheme, { fog: string; tint: string }> = {
  light: { fog: 'rgba(24,31,52,0.82)', tint: 'transparent' },
  dark: { fog: 'rgba(3,5,12,0.79)', tint: 'rgba(130,185,255,0.3)' },
};

export const LOCKED_BADGE_COLORS: Record<ColorScheme, string> = {
  light: '#B4B4BC',
  dark: '#3D4153',
};

export const ACHIEVEMENT_STYLES: Record<AchievementKey, { icon: IconName; hue: HueName }> = {
  first_pin: { icon: 'map-marker', hue: 'red' },
  first_confirmation: { icon: 'eye-check', hue: 'cyan' },
  first_memory: { icon: 'heart', hue: 'pink' },
  memories_10: { icon: 'book-open-page-variant', hue: 'purple' },
  first_checkpoint: { icon: 'key-variant', hue: 'teal' },
  checkpoints_20: { icon: 'puzzle', hue: 'indigo' },
  first_world: { icon: 'flag-checkered', hue: 'amber' },
  worlds_3: { icon: 'trophy', hue: 'orange' },
  cells_10: { icon: 'shoe-print', hue: 'green' },
  cells_100: { icon: 'compass', hue: 'blue' },
  cells_1000: { icon: 'map', hue: 'brown' },
  level_5: { icon: 'star', hue: 'purple' },
};
