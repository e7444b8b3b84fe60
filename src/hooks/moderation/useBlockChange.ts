import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { blockUser, unblockUser } from '../../services/api/generated';
import { showToast } from '../../utils/toast';

const OPERATIONS = { block: blockUser, unblock: unblockUser };

/** The mutation that blocks or unblocks `userId`. */
export function useBlockChange(
  change: keyof typeof OPERATIONS,
): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const { client, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (userId: string) => OPERATIONS[change]({ client, path: { id: userId } }),
    onSuccess() {
      showToast('success', t(`reports.${change}.done`));
      // A block changes every list that can hold the user's content.
      void queryClient.invalidateQueries();
    },
  });
}
