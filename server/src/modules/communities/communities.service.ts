import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import { isMemberOfVisibleCommunity } from './memberships.repository.js';

/** Only members tag a pin to a community. An absent `communityId` passes. */
export async function assertMembership(
  executor: Executor,
  communityId: string | null | undefined,
  userId: string,
): Promise<void> {
  if (communityId && !(await isMemberOfVisibleCommunity(executor, communityId, userId))) {
    throw new ApiError(
      'membership_required',
      `The user is not a member of communityId=${communityId}`,
      { fields: ['communityId'] },
    );
  }
}
