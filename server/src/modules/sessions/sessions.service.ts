import { addDays } from 'date-fns';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { generateToken, hashSecret } from '../../utils/secrets.js';
import {
  deleteExpiredSessions,
  deleteSession,
  findSessionUser,
  insertSession,
} from './sessions.repository.js';

const SESSION_LIFETIME_DAYS = 180;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await insertSession(executor, {
    tokenHash: hashSecret(token),
    userId,
    createdAt: now,
    expiresAt,
  });
  return token;
}

export async function authenticateToken(
  { database, clock }: Context,
  token: string,
): Promise<UserRow> {
  const user = await findSessionUser(database, hashSecret(token), clock.now());
  if (!user) throw new ApiError('unauthenticated', 'The token is unknown, revoked or expired');
  return user;
}

export function revokeSession({ database }: Context, token: string): Promise<void> {
  return deleteSession(database, hashSecret(token));
}

export function purgeSessions({ database, clock }: Context): Promise<void> {
  return deleteExpiredSessions(database, clock.now());
}
