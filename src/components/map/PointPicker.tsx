import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import type { Point } from '../../models/geo';
import type { CameraTarget } from '../../services/map/MapRenderer';
import { CenterMarker } from './CenterMarker';
import { LocateButton } from './LocateButton';
import { MapView } from './MapView';
import { PositionOverlay } from './PositionOverlay';

interface PointPickerProps {
  initialCamera: CameraTarget;
  marker: ReactNode;
  overlays?: ReactNode;
  /** Called with the point under the marker whenever the map comes to rest. */
  onChange: (point: Point) => void;
  children?: ReactNode;
}

/** A map that the user drags under a marker. It fills its parent; keep it out of a scroll view. */
export function PointPicker({
  initialCamera,
  marker,
  overlays,
  onChange,
  children,
}: PointPickerProps): ReactElement {
  return (
    <MapView
      initialCamera={initialCamera}
      onViewportChange={({ center }) => onChange(center)}
      style={styles.map}
      overlays={
        <>
          {overlays}
          <PositionOverlay />
        </>
      }
    >
      <CenterMarker>{marker}</CenterMarker>
      <View style={styles.locate}>
        <LocateButton />
      </View>
      {children}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: RADII.card },
  locate: { position: 'absolute', right: SPACING.md, bottom: SPACING.xl },
});
