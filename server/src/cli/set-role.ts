import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { users, type UserRow } from '../db/schema/users.js';

export async function setUserRole(
  executor: Executor,
  email: string,
  role: UserRow['role'],
): Promise<void> {
  const { rowCount } = await executor
    .update(users)
    .set({ role })
    .where(eq(users.email, email.trim().toLowerCase()));
  if (rowCount === 0) {
    throw new Error(`No account has email=${email}. Create it in the app first.`);
  }
}
