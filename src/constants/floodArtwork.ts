import type { FloodDepth } from '../services/api/generated';
import type { ColorScheme } from './theme';

/** From shallow to deep. */
export const FLOOD_DEPTHS: FloodDepth[] = ['ankle', 'exhaust', 'seat', 'impassable'];

/** The water's surface in the 64-point drawing, from its top. */
export const WATERLINES: Record<FloodDepth, number> = {
  ankle: 49,
  exhaust: 41,
  seat: 29,
  impassable: 16,
};

export const FLOOD_COLORS: Record<
  ColorScheme,
  Record<'sky' | 'water' | 'body' | 'frame', string>
> = {
  light: { sky: '#E6F4FB', water: '#1FA3DB', body: '#E2570C', frame: '#0B3448' },
  dark: { sky: '#1B3345', water: '#2A9FD6', body: '#FF8A4C', frame: '#E6F4FB' },
};
