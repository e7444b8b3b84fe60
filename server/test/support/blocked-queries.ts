import { expect } from 'vitest';
import { waitUntil } from './map.js';

export function waitUntilQueryIsBlocked(database) {
  return waitUntil(async () => {
    const { rowCount } = await database.execute(
      "select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()",
    );
    expect(rowCount).toBe(1);
  });
}
