import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { studioStore } from '../../stores/studioStore';
import { showToast } from '../../utils/toast';
import { useStoreApi } from '../useAppStore';
import { useDialog } from '../useDialog';
import type { WorldEditor } from './useWorldEditor';
import { useWorldRequests } from './useWorldRequests';
import { WORLD_WRITE_SCOPE } from './useWorldSaving';

type WorldAction = 'unpublish' | 'discard' | 'delete';

/** Returns a function that asks for confirmation and then runs the action. */
export function useWorldActions({ draft }: WorldEditor): (action: WorldAction) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStoreApi(studioStore);
  const { askConfirmation } = useDialog();
  const { unpublishSavedWorld, deleteSavedWorld } = useWorldRequests(draft);
  const unpublishing = useMutation({
    mutationFn: unpublishSavedWorld,
    scope: WORLD_WRITE_SCOPE,
    onSuccess: () => showToast('success', t('studio.toasts.unpublish')),
  });
  const deletion = useMutation({
    mutationFn: deleteSavedWorld,
    scope: WORLD_WRITE_SCOPE,
    onSuccess() {
      showToast('success', t('studio.toasts.delete'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return async (action) => {
    const isConfirmed = await askConfirmation({
      title: t(`studio.actions.${action}.title`),
      message: t(`studio.actions.${action}.message`),
      confirmLabel: t(`studio.actions.${action}.label`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (action === 'unpublish') unpublishing.mutate();
    else if (action === 'delete') deletion.mutate();
    else store.getState().removeEdit(draft.id);
  };
}
