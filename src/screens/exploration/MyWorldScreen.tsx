import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GuestState } from '../../components/common/EmptyState';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ExplorationSummary } from '../../components/exploration/ExplorationSummary';
import { FogOverlay } from '../../components/exploration/FogOverlay';
import { LevelHeader } from '../../components/exploration/LevelHeader';
import { MapSheet } from '../../components/map/MapSheet';
import { MapView } from '../../components/map/MapView';
import { PositionOverlay } from '../../components/map/PositionOverlay';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { Point } from '../../models/geo';
import { calculateCircleBounds, calculateDistanceM } from '../../utils/geo';

/** Fits the level header and a compact error state at a text scale of 1.3. */
const SHEET_HEIGHT = 368;
const CAMERA_RADIUS_M = 950;
const RECENTER_DISTANCE_M = 700;

/** Follows the device only when it nears the edge of the view, so that a fix does not undo a pan. */
function useCameraCenter(): Point {
  const nearbyCenter = useNearbyCenter();
  const [center, setCenter] = useState(nearbyCenter);
  if (calculateDistanceM(center, nearbyCenter) > RECENTER_DISTANCE_M) setCenter(nearbyCenter);
  return center;
}

export function MyWorldScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const camera = { bounds: calculateCircleBounds(useCameraCenter(), CAMERA_RADIUS_M) };
  const [viewport, setViewport] = useState(camera.bounds);

  return (
    <MapView
      initialCamera={camera}
      hasAttribution={false}
      onViewportChange={({ bounds }) => setViewport(bounds)}
      overlays={
        <>
          <FogOverlay viewport={viewport} />
          <PositionOverlay />
        </>
      }
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.underSheet}>
        <ScreenHeader header="floating" />
      </View>
      <MapSheet
        height={SHEET_HEIGHT}
        camera={camera}
        title={t('exploration.title')}
        header={user && <LevelHeader user={user} />}
      >
        {user ? (
          <ExplorationSummary />
        ) : (
          <GuestState
            isCompact
            icon="compass"
            title={t('exploration.guest.title')}
            message={t('exploration.guest.message')}
          />
        )}
      </MapSheet>
    </MapView>
  );
}

const styles = StyleSheet.create({
  // A stacking context of its own, so that the expanded sheet covers the back button.
  underSheet: { position: 'absolute', inset: 0, zIndex: 0, pointerEvents: 'box-none' },
});
