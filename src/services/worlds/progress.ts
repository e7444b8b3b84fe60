import type { Checkpoint, Locale, World, WorldDetail, WorldSections } from '../api/generated';

export function countUnlockedCheckpoints({ progress }: Pick<World, 'progress'>): number {
  return progress?.unlockedCheckpointIds.length ?? 0;
}

export function findNextCheckpoint({ checkpoints }: WorldDetail): Checkpoint | undefined {
  return checkpoints.find(({ state }) => state === 'next');
}

/** Puts featured Worlds in `locale` first, and drops from `nearby` those in progress. */
export function arrangeSections(
  { inProgress, featured, nearby }: WorldSections,
  locale: Locale,
): WorldSections {
  const inProgressIds = new Set(inProgress.map(({ id }) => id));
  return {
    inProgress,
    featured: [
      ...featured.filter((world) => world.locale === locale),
      ...featured.filter((world) => world.locale !== locale),
    ],
    nearby: nearby.filter(({ id }) => !inProgressIds.has(id)),
  };
}
