import type { Context } from '../../src/context.js';
import { publishCacheReset } from '../../src/modules/events/events.repository.js';
import { seedUsers } from './users.seed.js';

/** Fills central Saigon with sample content, timed relative to now. Safe to run again. */
export async function seedCity(context: Context): Promise<void> {
  await seedUsers(context);
  await publishCacheReset(context.database);
}
