import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { PrivateZone } from '../../services/privateZones/privateZones';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { CircleOverlay } from '../map/CircleOverlay';
import { MapCard } from '../posting/MapCard';
import { buildZoneCamera, ZONE_HUE, ZoneMarker } from './ZoneMarker';

interface PrivateZoneCardProps {
  zone: PrivateZone;
  onPress: () => void;
}

export function PrivateZoneCard({ zone, onPress }: PrivateZoneCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { name, center, radiusM } = zone;
  return (
    <MapCard
      camera={buildZoneCamera(center, radiusM)}
      marker={<ZoneMarker />}
      overlays={
        <CircleOverlay id="private-zone" center={center} radiusM={radiusM} hue={ZONE_HUE} />
      }
    >
      <ListRow
        leading={<IconDisc icon="shield-home" hue={ZONE_HUE} />}
        title={name}
        subtitle={t('privateZones.radiusValue', { distance: formatDistance(radiusM) })}
        onPress={onPress}
      />
    </MapCard>
  );
}
