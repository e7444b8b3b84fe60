import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { useConfirmPin } from '../../hooks/pins/useConfirmPin';
import { usePinPhase } from '../../hooks/pins/usePin';
import type { Pin } from '../../services/api/generated';
import { applyPendingConfirmation, isOpenPhase } from '../../services/pins/pinState';
import { LatestComments } from '../comments/LatestComments';
import { Notice } from '../common/Notice';
import { FloodDepthQuestion } from '../hazards/FloodDepthQuestion';
import { FloodHistoryCard } from '../hazards/FloodHistoryCard';
import { Photo } from '../photos/Photo';
import { ConfirmButton } from './ConfirmButton';
import { AuthorActions, NeighborActions } from './PinActions';
import { PinDescription } from './PinDescription';
import { PinHeading } from './PinHeading';
import { PinLinks } from './PinLinks';
import { PinStats } from './PinStats';
import { TimeMachineNotice } from './TimeMachineNotice';

/** Below this height, a description above "I see it too" can push it out of view. */
const SHORT_WINDOW_HEIGHT = 700;

interface PinDetailProps {
  pin: Pin;
  confirmation: ReturnType<typeof useConfirmPin>;
  isReadOnly: boolean;
  onDeleted: () => void;
}

export function PinDetail({
  pin: storedPin,
  confirmation,
  isReadOnly,
  onDeleted,
}: PinDetailProps): ReactElement {
  const { t } = useTranslation();
  const pin = confirmation.isPending ? applyPendingConfirmation(storedPin) : storedPin;
  const phase = usePinPhase(pin);
  const isFlood = pin.category === 'flooding';
  const canChange = !isReadOnly && isOpenPhase(phase);
  const isAskingDepth = isFlood && confirmation.isSuccess;
  const isActionFirst = useWindowDimensions().height < SHORT_WINDOW_HEIGHT && !isAskingDepth;

  // The question replaces the description, so that it appears within view.
  const description = isAskingDepth ? (
    <FloodDepthQuestion pinId={pin.id} onDone={confirmation.reset} />
  ) : (
    <PinDescription pin={pin} />
  );
  const mainAction = isReadOnly ? (
    <TimeMachineNotice />
  ) : (
    <ConfirmButton
      pin={pin}
      phase={phase}
      isPending={confirmation.isPending}
      onConfirm={() => confirmation.mutate({ pinId: pin.id })}
    />
  );

  return (
    <>
      <PinHeading pin={pin} />
      {phase === 'hidden' && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          title={t('pins.hiddenTitle')}
          message={t('pins.hiddenMessage')}
        />
      )}
      <PinStats pin={pin} />
      {isActionFirst && mainAction}
      {description}
      {!isActionFirst && mainAction}
      {pin.isMine && !isReadOnly ? (
        <AuthorActions pin={pin} phase={phase} onDeleted={onDeleted} />
      ) : (
        <NeighborActions pin={pin} phase={phase} canChange={canChange} />
      )}
      {pin.photoUrl !== null && <Photo uri={pin.photoUrl} />}
      <LatestComments pin={pin} isReadOnly={isReadOnly} />
      {isFlood && <FloodHistoryCard center={pin} />}
      <PinLinks pin={pin} />
    </>
  );
}
