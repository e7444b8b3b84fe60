import { ApiError } from '../http/api-error.js';

/** The outcome of a create that takes a client-generated id. */
export interface Creation<Resource> {
  resource: Resource;
  isReplay: boolean;
}

export function createIdConflictError(): ApiError {
  return new ApiError('id_conflict', 'id belongs to another user');
}

/** Refuses a create whose id already belongs to a row that `userId` does not own. */
export function assertOwnReplay(ownerId: string | null, userId: string): void {
  if (ownerId !== userId) throw createIdConflictError();
}
