import { formatISO, subDays } from 'date-fns';
import { range } from 'es-toolkit';
import geohash from 'ngeohash';
import type { Context } from '../../src/context.js';
import { unlockAchievements } from '../../src/modules/achievements/achievements.service.js';
import { insertExploredCells } from '../../src/modules/exploration/exploration.repository.js';
import { EXPLORATION_RULES } from '../../src/modules/exploration/exploration.rules.js';
import { insertXpEvents } from '../../src/modules/xp/xp.repository.js';
import type { XpCause } from '../../src/modules/xp/xp.rules.js';
import type { SeedUsers } from './users.seed.js';

const NORTH_WEST_CELL_ID = geohash.encode(10.7805, 106.692, EXPLORATION_RULES.geohashPrecision);

/** One character for each cell, north at the top; `#` is explored. */
const EXPLORED_AREA = [
  '.........###',
  '...#####.###',
  '...#######..',
  '.#########..',
  '.#######....',
  '..######....',
  '.#####.##...',
  '.########...',
  '#######.....',
];

export async function seedExploration(
  { database, clock }: Context,
  { commuter }: SeedUsers,
): Promise<void> {
  const userId = commuter.id;
  const now = clock.now();
  const cells = EXPLORED_AREA.flatMap((line, row) =>
    Array.from(line.matchAll(/#/g), ({ index: column }) => ({
      userId,
      cellId: geohash.neighbor(NORTH_WEST_CELL_ID, [-row, column]),
      firstAt: formatISO(subDays(now, row + column), { representation: 'date' }),
    })),
  );
  await insertExploredCells(database, cells);

  // The login's XP is seeded with the user, so these events are recorded without being awarded.
  const eventCounts: [XpCause, number][] = [
    ['cell', cells.length],
    ['pin', 23],
    ['confirmation', 41],
    ['checkpoint', 10],
    ['world', 1],
  ];
  const events = eventCounts.flatMap(([cause, count]) =>
    range(1, count + 1).map((ordinal) => ({ userId, cause, sourceId: String(ordinal) })),
  );
  await insertXpEvents(database, events);
  await unlockAchievements(database, userId, subDays(now, 2));
}
