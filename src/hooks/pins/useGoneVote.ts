import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { votePinGone, type Pin } from '../../services/api/generated';
import { showToast } from '../../utils/toast';
import { useLocationGate } from '../location/useLocationGate';
import { useFreshPosition } from '../location/usePosition';
import { useConfig } from '../useConfig';
import { useDialog } from '../useDialog';
import { useFormatter } from '../useFormatter';
import { useSignInGate } from '../useSignInGate';
import { usePinCache } from './usePinCache';
import { useReachability } from './useReachability';

/** Returns the handler of "It's gone": it asks and votes, or says why the user cannot vote. */
export function useGoneVote(pin: Pin): () => void {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { confirmRadiusM, clearedVoteCount } = useConfig().pin;
  const { formatDistance } = useFormatter();
  const { askConfirmation } = useDialog();
  const { storePin, invalidatePins } = usePinCache();
  const reachability = useReachability(pin);
  const getFreshPosition = useFreshPosition();
  const requireLocation = useLocationGate();
  const requireSignIn = useSignInGate();

  const vote = useMutation({
    async mutationFn() {
      const body = { devicePosition: await getFreshPosition() };
      return (await votePinGone({ client, path: { id: pin.id }, body })).data;
    },
    onSuccess(votedPin) {
      storePin(votedPin);
      showToast('success', t('pins.gone.thanks'));
    },
    onError: invalidatePins,
  });

  async function askAndVote(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('pins.gone.question'),
      message: t('pins.gone.message', { voteCount: clearedVoteCount }),
      confirmLabel: t('pins.gone.confirm'),
    });
    if (isConfirmed) vote.mutate();
  }

  return () => {
    if (pin.hasVotedGone || vote.isPending) return showToast('info', t('errors.already_voted'));
    if (reachability === 'offline') return showToast('info', t('errors.network_unavailable'));
    if (reachability === 'tooFar')
      return showToast('info', t('pins.gone.tooFar', { radius: formatDistance(confirmRadiusM) }));
    requireLocation('confirming', () => requireSignIn(() => void askAndVote()));
  };
}
