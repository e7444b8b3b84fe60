import { and, desc, eq, gt, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { emailCodes, type EmailCodeRow } from '../../db/schema/auth.js';
import { hashSecret } from '../../utils/secrets.js';
import { AUTH_RULES, type CodePurpose } from './auth.rules.js';

export interface CodeScope {
  email: string;
  purpose: CodePurpose;
  now: Date;
}

function hasEmail(email: string): SQL {
  return eq(emailCodes.emailHash, hashSecret(email));
}

function isUsable({ email, purpose, now }: CodeScope): SQL | undefined {
  return and(
    hasEmail(email),
    eq(emailCodes.purpose, purpose),
    isNull(emailCodes.usedAt),
    gt(emailCodes.expiresAt, now),
    lt(emailCodes.wrongAttemptCount, AUTH_RULES.maxWrongAttempts),
  );
}

/**
 * Serializes the mails, code checks, sign-up and deletion of one address until the transaction
 * ends. An address may have no user row to lock, so this lock precedes `lockUser`.
 */
export async function lockEmail(transaction: Executor, email: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `email:${email}`);
}

export async function insertEmailCode(
  executor: Executor,
  emailCode: typeof emailCodes.$inferInsert,
): Promise<EmailCodeRow> {
  return getOnlyRow(await executor.insert(emailCodes).values(emailCode).returning());
}

/** Newest first. */
export async function selectMailTimes(executor: Executor, email: string): Promise<Date[]> {
  const rows = await executor
    .select({ createdAt: emailCodes.createdAt })
    .from(emailCodes)
    .where(hasEmail(email))
    .orderBy(desc(emailCodes.createdAt));
  return rows.map((row) => row.createdAt);
}

export async function findUsableCode(
  executor: Executor,
  scope: CodeScope,
  codeHash: string,
): Promise<EmailCodeRow | undefined> {
  const [emailCode] = await executor
    .select()
    .from(emailCodes)
    .where(and(isUsable(scope), eq(emailCodes.codeHash, codeHash)));
  return emailCode;
}

export async function incrementWrongAttempts(executor: Executor, scope: CodeScope): Promise<void> {
  await executor
    .update(emailCodes)
    .set({ wrongAttemptCount: sql`${emailCodes.wrongAttemptCount} + 1` })
    .where(isUsable(scope));
}

export async function markCodesUsed(executor: Executor, scope: CodeScope): Promise<void> {
  await executor.update(emailCodes).set({ usedAt: scope.now }).where(isUsable(scope));
}

export async function deleteEmailCode(executor: Executor, id: string): Promise<void> {
  await executor.delete(emailCodes).where(eq(emailCodes.id, id));
}

export async function deleteCodesOfEmail(executor: Executor, email: string): Promise<void> {
  await executor.delete(emailCodes).where(hasEmail(email));
}

export async function deleteCodesUntil(executor: Executor, until: Date): Promise<void> {
  await executor.delete(emailCodes).where(lte(emailCodes.createdAt, until));
}
