import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  createModerationAction,
  type CreateModerationActionData,
} from '../../services/api/generated';
import type { ModerationRequest } from '../../services/moderation/moderationActions';
import { showToast } from '../../utils/toast';

interface ModerationAction {
  /** Toasts the outcome and refetches what is on screen. Ignored while an action is pending. */
  applyAction: (request: ModerationRequest) => void;
  isPending: boolean;
}

export function useModerationAction(): ModerationAction {
  const { t } = useTranslation();
  const { client, queryClient } = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: (body: CreateModerationActionData['body']) =>
      createModerationAction({ client, body }),
    async onSuccess(_response, { action }) {
      showToast('success', t(`moderation.outcomes.${action}`));
      // An action can change any read path. It stays pending until its item has left the screen.
      await queryClient.invalidateQueries();
    },
  });
  return {
    applyAction(request) {
      if (!isPending) mutate({ ...request, id: randomUUID() });
    },
    isPending,
  };
}
