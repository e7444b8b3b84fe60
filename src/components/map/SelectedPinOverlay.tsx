import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useNow } from '../../hooks/useNow';
import { isNotFound } from '../../services/api/errors';
import { getPinOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { toPinMarker, type Marker } from '../../services/map/markers';
import { getPinPhase, isOpenPhase } from '../../services/pins/pinState';
import { MarkerOverlay } from './MarkerOverlay';

interface SelectedPinOverlayProps {
  pinId: string | undefined;
  /** Drawn until the pin has loaded, so that a tap answers at once. */
  tileMarker?: Marker;
  onPress?: () => void;
}

/** Draws one pin enlarged, from a source of its own so that it never merges into a cluster. */
export function SelectedPinOverlay({
  pinId,
  tileMarker,
  onPress,
}: SelectedPinOverlayProps): ReactElement {
  const { client } = useRuntime();
  const now = useNow();
  const { data, error } = useQuery({
    ...getPinOptions({ client, path: { id: pinId ?? '' } }),
    enabled: pinId !== undefined,
  });
  const pin = isNotFound(error) ? undefined : data;
  const markers = useMemo(() => {
    const marker = tileMarker ?? (pin && toPinMarker(pin, now));
    return marker ? [{ ...marker, isSelected: true }] : [];
  }, [tileMarker, pin, now]);
  // A tile's marker keeps its colour, because in Time Machine it shows the pin as it was.
  const isMuted = !tileMarker && pin !== undefined && !isOpenPhase(getPinPhase(pin, now));
  return <MarkerOverlay id="selected-pin" markers={markers} isMuted={isMuted} onPress={onPress} />;
}
