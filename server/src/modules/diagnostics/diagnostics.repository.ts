import { desc, inArray, lte, or } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { diagnostics } from '../../db/schema/diagnostics.js';

export async function insertDiagnostic(
  executor: Executor,
  diagnostic: typeof diagnostics.$inferInsert,
): Promise<void> {
  await executor.insert(diagnostics).values(diagnostic);
}

/** Deletes the rows created at or before `until`, and all but the newest `maxCount`. */
export async function deleteOldDiagnostics(
  executor: Executor,
  until: Date,
  maxCount: number,
): Promise<void> {
  const excessIds = executor
    .select({ id: diagnostics.id })
    .from(diagnostics)
    .orderBy(desc(diagnostics.createdAt))
    .offset(maxCount);
  await executor
    .delete(diagnostics)
    .where(or(lte(diagnostics.createdAt, until), inArray(diagnostics.id, excessIds)));
}
