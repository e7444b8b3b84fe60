import type { Request } from 'express';
import type { Context } from '../../context.js';
import { consumeRateLimit } from '../../http/rate-limit.js';

// High, because a mobile carrier puts many users behind one IP address.
const AUTH_REQUEST_LIMIT = { name: 'auth_requests', maxCount: 600, windowSeconds: 600 };

export function limitAuthRequests(context: Context, request: Request): Promise<void> {
  return consumeRateLimit(context, AUTH_REQUEST_LIMIT, String(request.ip));
}
