import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { appleIdentities } from '../../db/schema/auth.js';
import { users } from '../../db/schema/users.js';

export async function findEmailByAppleSubject(
  executor: Executor,
  subject: string,
): Promise<string | undefined> {
  const [user] = await executor
    .select({ email: users.email })
    .from(appleIdentities)
    .innerJoin(users, eq(users.id, appleIdentities.userId))
    .where(eq(appleIdentities.subject, subject));
  return user?.email;
}

export async function upsertAppleIdentity(
  executor: Executor,
  identity: typeof appleIdentities.$inferSelect,
): Promise<void> {
  await executor
    .insert(appleIdentities)
    .values(identity)
    .onConflictDoUpdate({
      target: appleIdentities.subject,
      set: { refreshToken: identity.refreshToken },
    });
}

export async function selectAppleRefreshTokens(
  executor: Executor,
  userId: string,
): Promise<string[]> {
  const identities = await executor
    .select({ refreshToken: appleIdentities.refreshToken })
    .from(appleIdentities)
    .where(eq(appleIdentities.userId, userId));
  return identities.flatMap((identity) => identity.refreshToken ?? []);
}
