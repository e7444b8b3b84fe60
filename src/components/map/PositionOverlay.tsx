import { useMemo, type ReactElement } from 'react';
import { usePosition } from '../../hooks/location/usePosition';
import {
  buildPositionFeatures,
  POSITION_LAYERS,
  POSITION_SOURCE_ID,
} from '../../services/map/positionLayers';
import { MapOverlay } from './MapView';

/** The device's blue dot with its accuracy. */
export function PositionOverlay(): ReactElement {
  const position = usePosition();
  const data = useMemo(
    () => buildPositionFeatures(position, position?.accuracyM ?? null),
    [position],
  );
  return <MapOverlay id={POSITION_SOURCE_ID} data={data} layers={POSITION_LAYERS} />;
}
