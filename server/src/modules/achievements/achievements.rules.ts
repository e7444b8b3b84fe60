import type { XpCause } from '../xp/xp.rules.js';

export type AchievementMetrics = Record<XpCause | 'memory' | 'level', number>;

/**
 * Pins and confirmations have no achievement beyond the first, and none depends on a category,
 * the time of day or a streak, so that none is a reason to approach a flood or an accident.
 */
export const ACHIEVEMENTS = [
  { key: 'first_pin', metric: 'pin', target: 1 },
  { key: 'first_confirmation', metric: 'confirmation', target: 1 },
  { key: 'first_memory', metric: 'memory', target: 1 },
  { key: 'memories_10', metric: 'memory', target: 10 },
  { key: 'first_checkpoint', metric: 'checkpoint', target: 1 },
  { key: 'checkpoints_20', metric: 'checkpoint', target: 20 },
  { key: 'first_world', metric: 'world', target: 1 },
  { key: 'worlds_3', metric: 'world', target: 3 },
  { key: 'cells_10', metric: 'cell', target: 10 },
  { key: 'cells_100', metric: 'cell', target: 100 },
  { key: 'cells_1000', metric: 'cell', target: 1000 },
  { key: 'level_5', metric: 'level', target: 5 },
] as const satisfies { key: string; metric: keyof AchievementMetrics; target: number }[];

export function listEarnedKeys(metrics: AchievementMetrics): string[] {
  return ACHIEVEMENTS.filter(({ metric, target }) => metrics[metric] >= target).map(
    ({ key }) => key,
  );
}
