import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getFailureCode } from '../../services/api/errors';
import { createCommunity, type Community } from '../../services/api/generated';
import { getCommunityQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { showToast } from '../../utils/toast';
import { useConfig } from '../useConfig';
import { useInvalidate } from '../useInvalidate';

export type CommunityFields = Pick<Community, 'id' | 'name' | 'kind' | 'description'>;

/** A taken name is shown at its field, and any other failure as a toast. */
export function useCreateCommunity(
  setError: UseFormSetError<CommunityFields>,
): UseMutationResult<Community, unknown, CommunityFields> {
  const { t } = useTranslation();
  const { client, queryClient } = useRuntime();
  const { maxCreatedCount, maxMembershipCount } = useConfig().community;
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: async (body: CommunityFields) => (await createCommunity({ client, body })).data,
    meta: { isErrorHandled: true },
    onSuccess(community) {
      const queryKey = getCommunityQueryKey({ client, path: { id: community.id } });
      queryClient.setQueryData(queryKey, community);
      invalidate('listCommunities');
    },
    onError(error) {
      const code = getFailureCode(error);
      if (code === 'name_taken') setError('name', { message: t('errors.name_taken') });
      else if (code === 'limit_reached')
        showToast('error', t('communities.form.limit', { maxCreatedCount, maxMembershipCount }));
      else showToast('error', t(`errors.${code}`));
    },
  });
}
