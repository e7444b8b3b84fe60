import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import type { ProximityStatus } from '../../hooks/worlds/useProximity';
import type { PuzzleType } from '../../services/api/generated';
import { Button } from '../common/Button';

/** What prevents an unlock. A puzzle type stands for its missing answer. */
export type UnlockBlocker = Exclude<ProximityStatus, 'arrived'> | 'offline' | PuzzleType;

interface UnlockButtonProps {
  blocker: UnlockBlocker | undefined;
  isLoading: boolean;
  onUnlock: () => void;
  onShowPuzzle: () => void;
}

/** Unlocks, or names the `blocker` and, where a press can help, leads to its remedy. */
export function UnlockButton({
  blocker,
  isLoading,
  onUnlock,
  onShowPuzzle,
}: UnlockButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireLocation = useLocationGate();
  const button = { label: t(blocker ? `worlds.blockers.${blocker}` : 'worlds.unlock'), isLoading };
  switch (blocker) {
    case undefined:
      return <Button {...button} icon="lock-open-variant" onPress={onUnlock} />;
    case 'noAccess':
      return (
        <Button {...button} icon="crosshairs-gps" onPress={() => requireLocation('unlocking')} />
      );
    case 'choice':
    case 'text':
    case 'photo':
      return (
        <Button {...button} variant="secondary" icon="puzzle-outline" onPress={onShowPuzzle} />
      );
    default:
      return <Button {...button} icon="lock" isDisabled onPress={onUnlock} />;
  }
}
