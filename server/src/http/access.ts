import type { Request } from 'express';
import type { Context } from '../context.js';
import type { UserRow } from '../db/schema/users.js';
import { authenticateToken } from '../modules/sessions/sessions.service.js';
import { ApiError } from './api-error.js';

/** The access levels of a route, each with the `user` that its handler receives. */
export interface UserByAccess {
  /** The response is the same for everyone; the token is not read. */
  public: null;
  /** Guests are allowed; a token, when sent, must be valid. */
  optional: UserRow | null;
  /** Any signed-in user, suspended or not. */
  account: UserRow;
  /** A signed-in user who is not suspended. */
  member: UserRow;
  moderator: UserRow;
}

export type Access = keyof UserByAccess;

export function readBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.replace(/^Bearer +/i, '');
}

export async function authorizeRequest(
  context: Context,
  request: Request,
  access: Access,
): Promise<UserRow | null> {
  if (access === 'public') return null;
  const token = readBearerToken(request);
  if (token === undefined) {
    if (access === 'optional') return null;
    throw new ApiError('unauthenticated', 'Authorization header is missing');
  }
  const user = await authenticateToken(context, token);
  if (access === 'optional' || access === 'account') return user;
  if (user.suspendedAt) throw new ApiError('account_suspended', 'The account is suspended');
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new ApiError('forbidden', 'role=moderator is required');
  }
  return user;
}
