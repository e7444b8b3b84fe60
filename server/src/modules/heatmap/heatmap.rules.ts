import { hoursToMilliseconds } from 'date-fns';

export const HEATMAP_RULES = {
  pinWeight: 1,
  confirmationWeight: 0.5,
  halfLifeMs: hoursToMilliseconds(6),
  windowMs: hoursToMilliseconds(24),
  /** Cells along one side of a tile. */
  gridSize: 16,
};
