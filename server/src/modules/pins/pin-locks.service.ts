import type { Executor } from '../../db/database.js';
import type { PinRow } from '../../db/schema/pins.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { lockPin } from './pins.repository.js';

/** Locks a pin that anyone may act on: one that is neither hidden nor deleted. */
export async function lockPublicPin(transaction: Executor, pinId: string): Promise<PinRow> {
  const storedPin = await lockPin(transaction, pinId);
  const isPublic = storedPin?.status === 'active' || storedPin?.status === 'expired';
  const pin = isPublic ? storedPin : undefined;
  assertFound(pin, `pinId=${pinId}`);
  return pin;
}

/** Locks a pin for its author. Another user learns nothing of a hidden pin. */
export async function lockOwnPin(
  transaction: Executor,
  pinId: string,
  userId: string,
): Promise<PinRow> {
  const storedPin = await lockPin(transaction, pinId);
  const isAuthor = storedPin?.authorId === userId;
  const isConcealed =
    storedPin?.status === 'deleted' || (storedPin?.status === 'hidden' && !isAuthor);
  const pin = isConcealed ? undefined : storedPin;
  assertFound(pin, `pinId=${pinId}`);
  if (!isAuthor) throw new ApiError('forbidden', `pinId=${pinId} belongs to another user`);
  return pin;
}
