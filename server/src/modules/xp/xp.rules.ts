export const XP_CAUSES = ['pin', 'confirmation', 'checkpoint', 'world', 'cell'] as const;

export type XpCause = (typeof XP_CAUSES)[number];

export const XP_BY_CAUSE: Record<XpCause, number> = {
  pin: 10,
  confirmation: 2,
  checkpoint: 20,
  world: 100,
  cell: 1,
};

const LEVEL_XP_FACTOR = 50;

export function calculateLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

export function calculateLevelStartXp(level: number): number {
  return LEVEL_XP_FACTOR * (level - 1) ** 2;
}
