import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmPin } from '../../hooks/pins/useConfirmPin';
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

interface PinDetailProps {
  pin: Pin;
  isReadOnly: boolean;
  onDeleted: () => void;
}

export function PinDetail({ pin: storedPin, isReadOnly, onDeleted }: PinDetailProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useConfirmPin();
  const pin = confirmation.isPending ? applyPendingConfirmation(storedPin) : storedPin;
  const phase = usePinPhase(pin);
  const isFlood = pin.category === 'flooding';
  const canChange = !isReadOnly && isOpenPhase(phase);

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
      {/* The question takes the place of the description, so that it appears within view. */}
      {isFlood && confirmation.isSuccess ? (
        <FloodDepthQuestion pinId={pin.id} onDone={confirmation.reset} />
      ) : (
        <PinDescription pin={pin} />
      )}
      {isReadOnly ? (
        <Notice
          icon="history"
          title={t('pins.readOnlyTitle')}
          message={t('pins.readOnlyMessage')}
        />
      ) : (
        <ConfirmButton
          pin={pin}
          phase={phase}
          isPending={confirmation.isPending}
          onConfirm={() => confirmation.mutate({ pinId: pin.id })}
        />
      )}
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
