import type { IconName } from '../models/icon';
import type { HueName } from './theme';

/** From the lowest `value` to the highest. */
export const MOODS = [
  { value: -2, name: 'tense', icon: 'emoticon-frown', hue: 'red' },
  { value: -1, name: 'low', icon: 'emoticon-sad', hue: 'orange' },
  { value: 0, name: 'calm', icon: 'emoticon-neutral', hue: 'blue' },
  { value: 1, name: 'upbeat', icon: 'emoticon-happy', hue: 'green' },
  { value: 2, name: 'joyful', icon: 'emoticon-excited', hue: 'green' },
] as const satisfies { value: number; name: string; icon: IconName; hue: HueName }[];

export type Mood = (typeof MOODS)[number];
