import type { IconName } from '../models/icon';
import type { PuzzleType, WorldStatus } from '../services/api/generated';
import type { HueName } from './theme';

export const WORLD_STATUS_STYLES: Record<WorldStatus, { icon: IconName; hue: HueName }> = {
  draft: { icon: 'pencil', hue: 'gray' },
  published: { icon: 'earth', hue: 'green' },
  hidden: { icon: 'eye-off', hue: 'red' },
};

export const PUZZLE_TYPES: PuzzleType[] = ['choice', 'text', 'photo'];
