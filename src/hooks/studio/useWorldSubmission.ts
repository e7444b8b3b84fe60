import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getFailureCode } from '../../services/api/errors';
import { listInputErrors } from '../../services/studio/draftErrors';
import { studioStore } from '../../stores/studioStore';
import { showToast } from '../../utils/toast';
import { useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import type { WorldEditor } from './useWorldEditor';
import { useWorldRequests } from './useWorldRequests';
import { WORLD_WRITE_SCOPE } from './useWorldSaving';

type Submission = 'preview' | 'publish' | 'save';

/** The editor's actions that check and save the World first. Errors go to their fields. */
export function useWorldSubmission({ draft }: WorldEditor): {
  submitWorld: (submission: Submission) => void;
  pendingSubmission: Submission | null;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStoreApi(studioStore);
  const rules = useConfig().world;
  const { saveEdit, publishEdit, recordFieldErrors } = useWorldRequests(draft);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (submission: Submission) => (submission === 'publish' ? publishEdit() : saveEdit()),
    scope: WORLD_WRITE_SCOPE,
    meta: { isErrorHandled: true },
    onError(error) {
      if (!recordFieldErrors(error)) showToast('error', t(`errors.${getFailureCode(error)}`));
    },
  });

  function submitWorld(submission: Submission): void {
    Keyboard.dismiss();
    const errors = listInputErrors(draft, rules);
    store.getState().updateEdit(draft, { review: { draft, errors } });
    if (errors.length > 0) return;
    mutate(submission, {
      onSuccess() {
        if (submission === 'preview') navigation.navigate('WorldPreview', { worldId: draft.id });
        else showToast('success', t(`studio.toasts.${submission}`));
      },
    });
  }

  return { submitWorld, pendingSubmission: isPending ? variables : null };
}
