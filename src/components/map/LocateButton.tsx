import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveCamera } from '../../contexts/MapCameraContext';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { useFreshPosition, useLocationAccess } from '../../hooks/location/usePosition';
import { showToast } from '../../utils/toast';
import { IconButton } from '../common/IconButton';

/** Centres the enclosing map on the device. */
export function LocateButton({ zoom }: { zoom?: number }): ReactElement {
  const { t } = useTranslation();
  const moveCamera = useMoveCamera();
  const requireLocation = useLocationGate();
  const getFreshPosition = useFreshPosition();
  const hasAccess = useLocationAccess() === 'granted';

  function centerOnDevice(): void {
    getFreshPosition().then(
      (center) => moveCamera({ center, zoom }),
      () => showToast('error', t('errors.position_unavailable')),
    );
  }

  return (
    <IconButton
      variant="glass"
      icon={hasAccess ? 'near-me' : 'crosshairs-off'}
      color={hasAccess ? 'accent' : 'textSecondary'}
      label={t('map.locate')}
      onPress={() => requireLocation('nearby', centerOnDevice)}
    />
  );
}
