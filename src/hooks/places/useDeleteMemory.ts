import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { deleteMemory } from '../../services/api/generated';
import { showToast } from '../../utils/toast';
import { useDialog } from '../useDialog';
import { useInvalidate } from '../useInvalidate';

/** Returns a function that deletes the memory once the user has confirmed. */
export function useDeleteMemory(memoryId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { askConfirmation } = useDialog();
  const invalidate = useInvalidate();
  const { mutate } = useMutation({
    mutationFn: () => deleteMemory({ client, path: { id: memoryId } }),
    onSuccess() {
      invalidate('listMemories', 'getPlace');
      showToast('success', t('places.memories.deleted'));
    },
  });
  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('places.memories.deleteTitle'),
      message: t('places.memories.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  };
}
