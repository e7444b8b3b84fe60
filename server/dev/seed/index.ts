import type { Context } from '../../src/context.js';
import { publishCacheReset } from '../../src/modules/events/events.repository.js';
import { seedCommunities } from './communities.seed.js';
import { seedExploration } from './exploration.seed.js';
import { seedFollows } from './follows.seed.js';
import { seedMemories } from './memories.seed.js';
import { seedPins } from './pins.seed.js';
import { seedPlaces } from './places.seed.js';
import { seedPresence } from './presence.seed.js';
import { seedReports } from './reports.seed.js';
import { seedUsers } from './users.seed.js';
import { seedWorlds } from './worlds.seed.js';

/** Fills central Saigon with sample content, timed relative to now. Safe to run again. */
export async function seedCity(context: Context): Promise<void> {
  const users = await seedUsers(context);
  await seedPlaces(context);
  await seedCommunities(context, users);
  await seedPins(context, users);
  await seedMemories(context, users);
  await seedPresence(context);
  await seedExploration(context, users);
  await seedWorlds(context, users);
  await seedFollows(context, users);
  await seedReports(context, users);
  await publishCacheReset(context.database);
}
