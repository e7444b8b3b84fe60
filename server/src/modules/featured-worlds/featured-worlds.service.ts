import { randomUUID } from 'node:crypto';
import type { Executor } from '../../db/database.js';
import { replaceCheckpoints } from '../checkpoints/checkpoints.service.js';
import { insertWorld } from '../worlds/worlds.repository.js';
import { POSTMAN_WORLD_EN } from './postman.en.js';
import { POSTMAN_WORLD_VI } from './postman.vi.js';

const FEATURED_WORLDS = [POSTMAN_WORLD_EN, POSTMAN_WORLD_VI];

/** Adds Quanh's own Worlds, without rewards, and returns how many were missing. */
export function loadFeaturedWorlds(database: Executor, now: Date): Promise<number> {
  return database.transaction(async (transaction) => {
    let addedCount = 0;
    for (const { checkpoints, ...fields } of FEATURED_WORLDS) {
      const world = await insertWorld(transaction, {
        ...fields,
        isOfficial: true,
        status: 'published',
        createdAt: now,
        publishedAt: now,
        featuredAt: now,
      });
      if (!world) continue;
      await replaceCheckpoints(
        transaction,
        world,
        checkpoints.map((checkpoint) => ({ ...checkpoint, id: randomUUID() })),
      );
      addedCount += 1;
    }
    return addedCount;
  });
}
