import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useRadar } from '../../hooks/radar/useRadar';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { calculateCircleBounds } from '../../utils/geo';
import { MapSheet } from '../map/MapSheet';
import { RadarReadings } from './RadarReadings';
import { RadarUnavailable } from './RadarUnavailable';

const SHEET_HEIGHT = 386;
/** The camera's centre is rounded, so the range needs a margin to stay in view. */
const CAMERA_MARGIN_M = 60;

export function RadarSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { radiusM, activeMinutes } = useConfig().radar;
  const { formatDistance } = useFormatter();
  const center = useNearbyCenter();
  const { isActive, query } = useRadar();
  return (
    <MapSheet
      title={t('map.tools.radar')}
      subtitle={t('radar.subtitle', { radius: formatDistance(radiusM), minutes: activeMinutes })}
      height={SHEET_HEIGHT}
      camera={{ bounds: calculateCircleBounds(center, radiusM + CAMERA_MARGIN_M) }}
      onClose={onClose}
    >
      {isActive ? <RadarReadings query={query} /> : <RadarUnavailable />}
    </MapSheet>
  );
}
