import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  unlockCheckpoint,
  type Answer,
  type Checkpoint,
  type DevicePosition,
} from '../../services/api/generated';
import { getEditorWorldOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { hashAnswer } from '../../services/worlds/answerHash';
import type { EnteredAnswer } from '../../services/worlds/answers';
import { evaluatePreviewAttempt } from '../../services/worlds/preview';
import type { UnlockOutcome } from '../../services/worlds/unlockOutcome';
import { worldPreviewStore } from '../../stores/worldPreviewStore';
import { usePhotoUpload } from '../photos/usePhotoUpload';
import { useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import { useInvalidate } from '../useInvalidate';
import { useRefreshWallet } from '../wallet/useWallet';
import type { WorldParams } from './useWorld';

interface UnlockOptions extends WorldParams {
  checkpoint: Checkpoint;
  getUnlockPosition: () => Promise<DevicePosition>;
}

interface Unlock {
  /** Null skips the puzzle, which only a preview allows. */
  submitAnswer: (answer: EnteredAnswer | null) => void;
  clearError: () => void;
  outcome: UnlockOutcome | undefined;
  error: Error | null;
  isPending: boolean;
  uploadProgress: number | null;
}

/** Repeating an unlock is safe: the server answers a replay with the first result. */
export function useUnlock({
  worldId,
  isPreview,
  checkpoint,
  getUnlockPosition,
}: UnlockOptions): Unlock {
  const { client, queryClient } = useRuntime();
  const { xp } = useConfig();
  const previewStore = useStoreApi(worldPreviewStore);
  const invalidate = useInvalidate();
  const refreshWallet = useRefreshWallet();
  const { upload, progress: uploadProgress } = usePhotoUpload();

  async function prepareAnswer(answer: EnteredAnswer): Promise<Answer> {
    if ('photo' in answer) return { photoId: (await upload(answer.photo)).id };
    return 'text' in answer ? { answerHash: hashAnswer(answer.text) } : answer;
  }

  async function unlockOnServer(answer: EnteredAnswer | null): Promise<UnlockOutcome> {
    if (!answer) throw new Error(`checkpointId=${checkpoint.id} needs an answer outside a preview`);
    // The position comes first, so that a slow upload cannot outlast the arrival.
    const body = { devicePosition: await getUnlockPosition(), answer: await prepareAnswer(answer) };
    const { data: result } = await unlockCheckpoint({ client, path: { id: checkpoint.id }, body });
    return { ...result, hasBadge: result.badge !== null };
  }

  async function unlockInPreview(answer: EnteredAnswer | null): Promise<UnlockOutcome> {
    const world = await queryClient.ensureQueryData(
      getEditorWorldOptions({ client, path: { id: worldId } }),
    );
    const outcome = evaluatePreviewAttempt({ world, checkpointId: checkpoint.id, answer, xp });
    previewStore.setState({ unlockedCount: checkpoint.order });
    return outcome;
  }

  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: isPreview ? unlockInPreview : unlockOnServer,
    meta: { isErrorHandled: true },
    onSettled(outcome) {
      void notificationAsync(
        outcome ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
      if (isPreview) return;
      // Also after a failure: the server may have stored an unlock whose response was lost.
      invalidate('getWorld', 'listWorlds');
      if (outcome?.reward || outcome?.hasBadge) refreshWallet();
    },
  });

  return {
    submitAnswer: mutate,
    clearError: () => error && reset(),
    outcome: data,
    error,
    isPending,
    uploadProgress,
  };
}
