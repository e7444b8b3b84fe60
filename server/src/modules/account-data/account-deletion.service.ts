import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import { enqueueJob } from '../../jobs/job.js';
import { enqueueAppleRevocation } from '../auth/apple.service.js';
import { deleteCodesOfEmail, lockEmail } from '../auth/email-codes.repository.js';
import { redeemEmailCode } from '../auth/email-codes.service.js';
import { publishPinChanges } from '../events/events.repository.js';
import { PURGE_PHOTOS_JOB } from '../photos/photo-files.service.js';
import { findUserByEmail, lockUser } from '../users/users.repository.js';
import {
  clearConfirmationPositions,
  deleteUnissuedRewards,
  deleteUnplayedDrafts,
  deleteUser,
  deleteUserContent,
  lockUserContent,
} from './account-deletion.repository.js';

async function deleteAccountRows(
  transaction: Executor,
  { id: userId, email }: UserRow,
  deleteContent: boolean,
): Promise<void> {
  await lockEmail(transaction, email);
  await lockUser(transaction, userId);
  const pinPoints = await lockUserContent(transaction, userId);

  if (deleteContent) await deleteUserContent(transaction, userId);
  await deleteUnplayedDrafts(transaction, userId);
  await deleteUnissuedRewards(transaction, userId);
  await clearConfirmationPositions(transaction, userId);
  await deleteCodesOfEmail(transaction, email);
  await enqueueAppleRevocation(transaction, userId);
  await deleteUser(transaction, userId);

  await enqueueJob(transaction, PURGE_PHOTOS_JOB, {});
  // Also when the pins stay: no cached tile may name their author again.
  await publishPinChanges(
    transaction,
    pinPoints.map((point) => ({ ...point, isRemoval: true })),
  );
}

export function deleteAccount(
  { database }: Context,
  user: UserRow,
  deleteContent: boolean,
): Promise<void> {
  return database.transaction((transaction) => deleteAccountRows(transaction, user, deleteContent));
}

/** Returns false when the code is valid but `email` has no account. */
export function deleteAccountByCode(
  context: Context,
  { email, code, deleteContent }: { email: string; code: string; deleteContent: boolean },
): Promise<boolean> {
  const credential = { email, code, purpose: 'account_deletion' } as const;
  return redeemEmailCode(context, credential, async (transaction) => {
    const user = await findUserByEmail(transaction, email);
    if (user) await deleteAccountRows(transaction, user, deleteContent);
    return user !== undefined;
  });
}
