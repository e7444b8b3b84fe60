import { subDays } from 'date-fns';
import type { Context } from '../../context.js';
import { lockUser } from '../users/users.repository.js';
import { deleteOldDiagnostics, insertDiagnostic } from './diagnostics.repository.js';
import { DIAGNOSTIC_RULES } from './diagnostics.rules.js';
import type { Diagnostic } from './diagnostics.schemas.js';

export function recordDiagnostic(
  { database, clock }: Context,
  userId: string | undefined,
  report: Diagnostic,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (userId) await lockUser(transaction, userId);
    await insertDiagnostic(transaction, { userId, report, createdAt: clock.now() });
  });
}

export function purgeDiagnostics({ database, clock }: Context): Promise<void> {
  const { retentionDays, maxStoredCount } = DIAGNOSTIC_RULES;
  return deleteOldDiagnostics(database, subDays(clock.now(), retentionDays), maxStoredCount);
}
