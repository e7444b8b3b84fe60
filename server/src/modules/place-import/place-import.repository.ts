import { sql } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import type { Executor } from '../../db/database.js';
import { places } from '../../db/schema/places.js';
import type { ImportCandidate } from './place-import.rules.js';

/** Makes a second import wait until `transaction` ends, so that it sees the first one's places. */
export async function lockImports(transaction: Executor): Promise<void> {
  await acquireAdvisoryLock(transaction, 'place_import');
}

export async function selectStoredImportKeys(
  executor: Executor,
  importKeys: string[],
): Promise<Set<string | null>> {
  const rows = await executor
    .select({ importKey: places.importKey })
    .from(places)
    .where(sql`${places.importKey} = any(${sql.param(importKeys)})`);
  return new Set(rows.map((row) => row.importKey));
}

export async function insertImportedPlaces(
  executor: Executor,
  candidates: ImportCandidate[],
  createdAt: Date,
): Promise<void> {
  await executor
    .insert(places)
    .values(
      candidates.map((candidate) => ({ ...candidate, source: 'import' as const, createdAt })),
    );
}
