import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePosition } from '../../hooks/location/usePosition';
import type { Checkpoint } from '../../services/api/generated';
import { calculateApproachBounds } from '../../services/worlds/proximity';
import { CircleOverlay } from '../map/CircleOverlay';
import { MapCamera } from '../map/MapCamera';
import { MapView } from '../map/MapView';
import { PositionOverlay } from '../map/PositionOverlay';
import { RouteOverlay } from './RouteMap';

const PADDING = { top: 16, right: 24, bottom: 32, left: 24 };

/** The checkpoint's radius, with the device and its accuracy while it is within walking distance. */
export function CheckpointMap({
  checkpoint,
  isReached,
}: {
  checkpoint: Checkpoint;
  isReached: boolean;
}): ReactElement {
  const position = usePosition();
  const points = useMemo(() => [checkpoint], [checkpoint]);
  const camera = {
    bounds: calculateApproachBounds(checkpoint, isReached ? null : position),
    padding: PADDING,
  };
  return (
    <MapView
      isInteractive={false}
      initialCamera={camera}
      style={styles.map}
      overlays={
        <>
          <CircleOverlay
            id="checkpoint-radius"
            center={checkpoint}
            radiusM={checkpoint.radiusM}
            hue={isReached ? 'green' : 'blue'}
          />
          <PositionOverlay />
          <RouteOverlay points={points} />
        </>
      }
    >
      <MapCamera target={camera} />
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: 172 } });
