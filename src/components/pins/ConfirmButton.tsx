import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { useReachability } from '../../hooks/pins/useReachability';
import { useConfig } from '../../hooks/useConfig';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { IconName } from '../../models/icon';
import type { Pin } from '../../services/api/generated';
import { getConfirmState, type ConfirmState, type PinPhase } from '../../services/pins/pinState';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

const STATE_ICONS: Record<Exclude<ConfirmState, 'hidden' | 'own'>, IconName> = {
  ready: 'eye-check-outline',
  confirmed: 'check-circle',
  scheduled: 'clock-outline',
  expired: 'timer-sand-complete',
  offline: 'cloud-off-outline',
  noLocation: 'crosshairs-off',
  tooFar: 'walk',
};

interface ConfirmButtonProps {
  pin: Pin;
  phase: PinPhase;
  isPending: boolean;
  onConfirm: () => void;
}

/** "I see it too", or the reason why the user cannot say so. */
export function ConfirmButton({
  pin,
  phase,
  isPending,
  onConfirm,
}: ConfirmButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { confirmRadiusM } = useConfig().pin;
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useSignInGate();
  const requireLocation = useLocationGate();
  const state = getConfirmState(pin, phase, useReachability(pin));
  if (state === 'hidden') return null;
  if (state === 'own')
    return (
      <Notice icon="account-check" title={t('pins.ownTitle')} message={t('pins.ownMessage')} />
    );

  const isConfirmed = state === 'confirmed';
  const hint =
    state === 'tooFar'
      ? t('pins.radiusHint', { radius: formatDistance(confirmRadiusM) })
      : state === 'ready' && !isSignedIn && t('pins.guestHint');
  return (
    <Column gap="xs">
      <Button
        label={t(`pins.confirmStates.${state}`)}
        icon={STATE_ICONS[state]}
        variant={isConfirmed ? 'secondary' : 'primary'}
        isDisabled={state !== 'ready' && !isConfirmed}
        isLoading={isPending}
        onPress={() =>
          isConfirmed ? showToast('info', t('errors.already_confirmed')) : requireSignIn(onConfirm)
        }
      />
      {hint !== false && (
        <Text variant="caption" color="textSecondary" isCentered>
          {hint}
        </Text>
      )}
      {state === 'noLocation' && (
        <Button
          label={t('pins.turnOnLocation')}
          variant="plain"
          isCompact
          onPress={() => requireLocation('confirming')}
        />
      )}
    </Column>
  );
}
