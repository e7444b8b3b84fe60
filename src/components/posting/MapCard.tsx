import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import type { CameraTarget } from '../../services/map/MapRenderer';
import { Card } from '../common/Layout';
import { CenterMarker } from '../map/CenterMarker';
import { MapCamera } from '../map/MapCamera';
import { MapView } from '../map/MapView';

interface MapCardProps {
  camera: CameraTarget;
  marker: ReactNode;
  overlays?: ReactNode;
  /** The row under the map. */
  children: ReactNode;
}

/** A static map with a marker at its centre. The margin separates it from the background. */
export function MapCard({ camera, marker, overlays, children }: MapCardProps): ReactElement {
  return (
    <Card isFlush>
      <MapView initialCamera={camera} isInteractive={false} overlays={overlays} style={styles.map}>
        <MapCamera target={camera} />
        <CenterMarker>{marker}</CenterMarker>
      </MapView>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 144, margin: SPACING.xs, marginBottom: 0, borderRadius: RADII.card - SPACING.xs },
});
