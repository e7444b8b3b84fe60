import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { PrivateZone } from '../../services/privateZones/privateZones';
import { Card } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { CenterMarker } from '../map/CenterMarker';
import { CircleOverlay } from '../map/CircleOverlay';
import { MapCamera } from '../map/MapCamera';
import { MapView } from '../map/MapView';
import { buildZoneCamera, ZONE_HUE, ZoneMarker } from './ZoneMarker';

interface PrivateZoneCardProps {
  zone: PrivateZone;
  onPress: () => void;
}

export function PrivateZoneCard({ zone, onPress }: PrivateZoneCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { name, center, radiusM } = zone;
  const camera = buildZoneCamera(center, radiusM);
  return (
    <Card isFlush>
      <MapView
        initialCamera={camera}
        isInteractive={false}
        style={styles.map}
        overlays={
          <CircleOverlay id="private-zone" center={center} radiusM={radiusM} hue={ZONE_HUE} />
        }
      >
        <MapCamera target={camera} />
        <CenterMarker>
          <ZoneMarker />
        </CenterMarker>
      </MapView>
      <ListRow
        title={name}
        subtitle={t('privateZones.radiusValue', { distance: formatDistance(radiusM) })}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 150 } });
