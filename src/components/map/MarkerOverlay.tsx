import { useMemo, type ReactElement } from 'react';
import { useLocale } from '../../hooks/useFormatter';
import { fromMarkerFeature, toMarkerFeatures, type Marker } from '../../services/map/markers';
import { buildPinLayers, PIN_CLUSTERING } from '../../services/map/pinLayers';
import { MapOverlay } from './MapView';

interface MarkerOverlayProps {
  id: string;
  /** Memoize it. */
  markers: Marker[];
  isClustered?: boolean;
  isMuted?: boolean;
  /** Receives the pressed marker, or the markers merged under it. */
  onPress?: (markers: Marker[]) => void;
}

/** Draws pins and clusters on a map. */
export function MarkerOverlay({
  id,
  markers,
  isClustered,
  isMuted = false,
  onPress,
}: MarkerOverlayProps): ReactElement {
  const locale = useLocale();
  const data = useMemo(() => toMarkerFeatures(markers), [markers]);
  const layers = useMemo(
    () => buildPinLayers({ sourceId: id, locale, isMuted }),
    [id, locale, isMuted],
  );
  return (
    <MapOverlay
      id={id}
      data={data}
      layers={layers}
      clustering={isClustered ? PIN_CLUSTERING : undefined}
      onPress={onPress && (({ members }) => onPress(members.map(fromMarkerFeature)))}
    />
  );
}
