import { eq } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { presences } from '../../db/schema/exploration.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';

/** Select these as a nested `author` over a left join to `users`. */
export const authorColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarPhotoId: users.avatarPhotoId,
  xp: users.xp,
};

export type AuthorRow = Pick<UserRow, keyof typeof authorColumns>;

export async function insertUser(
  executor: Executor,
  user: typeof users.$inferInsert,
): Promise<UserRow> {
  return getOnlyRow(await executor.insert(users).values(user).returning());
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

/**
 * Serializes one user's writes until the transaction ends, which makes replay checks and
 * per-user limits exact. Take this lock before any other, so that lock order is fixed.
 */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw new ApiError('unauthenticated', 'The account was deleted');
  return user;
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return getOnlyRow(
    await executor.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
}

export async function deleteUserPresence(executor: Executor, userId: string): Promise<void> {
  await executor.delete(presences).where(eq(presences.userId, userId));
}
