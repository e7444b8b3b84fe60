import type { IconName } from '../models/icon';
import type { AchievementKey } from '../services/api/generated';
import type { ColorScheme, HueName } from './theme';

export const LEVEL_UP_DURATION_MS = 4000;

export const FOG_COLORS: Record<ColorScheme, string> = {
  light: 'rgba(24,31,52,0.82)',
  dark: 'rgba(3,4,10,0.8)',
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
