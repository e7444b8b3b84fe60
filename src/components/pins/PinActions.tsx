import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useGoneVote } from '../../hooks/pins/useGoneVote';
import { usePinRemoval } from '../../hooks/pins/usePinRemoval';
import { useDialog } from '../../hooks/useDialog';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { Pin } from '../../services/api/generated';
import { isOpenPhase, type PinPhase } from '../../services/pins/pinState';
import { ActionRow, type Action } from '../common/ActionRow';
import { Button } from '../common/Button';

interface PinActionsProps {
  pin: Pin;
  phase: PinPhase;
}

function useCommonActions(pin: Pin): Record<'comment' | 'share', Action> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useRuntime().services;
  return {
    comment: {
      label: t('pins.comments.action'),
      icon: 'comment-outline',
      onPress: () => navigation.navigate('Comments', { pinId: pin.id, isComposing: true }),
    },
    share: {
      label: t('common.share'),
      icon: 'export-variant',
      onPress: () => void system.shareLink({ title: pin.title, url: pin.shareUrl }),
    },
  };
}

export function NeighborActions({
  pin,
  phase,
  canChange,
}: PinActionsProps & { canChange: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useSignInGate();
  const voteGone = useGoneVote(pin);
  const { comment, share } = useCommonActions(pin);
  if (phase === 'hidden') return null;

  const gone: Action = {
    label: t(pin.hasVotedGone ? 'pins.gone.voted' : 'pins.gone.action'),
    icon: pin.hasVotedGone ? 'check' : 'weather-sunny',
    onPress: voteGone,
  };
  const target = { targetType: 'pin', targetId: pin.id, authorId: pin.authorId } as const;
  const report: Action = {
    label: t('common.report'),
    icon: 'flag-outline',
    onPress: () => requireSignIn(() => navigation.navigate('Report', target)),
  };
  const actions = [
    canChange && phase === 'live' && gone,
    canChange && comment,
    share,
    !pin.isMine && report,
  ];
  return <ActionRow actions={actions.filter((action) => action !== false)} />;
}

export function AuthorActions({
  pin,
  phase,
  onDeleted,
}: PinActionsProps & { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chooseOption } = useDialog();
  const { askAndEnd, askAndDelete } = usePinRemoval(pin.id, onDeleted);
  const { comment, share } = useCommonActions(pin);

  async function chooseRemoval(): Promise<void> {
    const choice = await chooseOption({
      title: t('pins.removeTitle'),
      options: [
        { value: 'end', label: t('pins.end.action'), icon: 'timer-off-outline' },
        { value: 'delete', label: t('common.delete'), icon: 'delete-outline', isDestructive: true },
      ],
    });
    if (choice) await (choice === 'end' ? askAndEnd() : askAndDelete());
  }

  if (!isOpenPhase(phase)) {
    const deletion: Action = {
      label: t('common.delete'),
      icon: 'delete-outline',
      onPress: () => void askAndDelete(),
    };
    if (phase === 'hidden') return <Button {...deletion} variant="destructive" />;
    return <ActionRow actions={[share, deletion]} />;
  }
  return (
    <ActionRow
      actions={[
        {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('EditPin', { pinId: pin.id }),
        },
        comment,
        share,
        {
          label: t('pins.remove'),
          icon: 'map-marker-remove-outline',
          onPress: () => void chooseRemoval(),
        },
      ]}
    />
  );
}
