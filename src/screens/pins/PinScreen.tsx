import type { ReactElement } from 'react';
import { MapView } from '../../components/map/MapView';
import { PositionOverlay } from '../../components/map/PositionOverlay';
import { SelectedPinOverlay } from '../../components/map/SelectedPinOverlay';
import { StatusBarScrim } from '../../components/map/StatusBarScrim';
import { buildPinCamera, PinDetailSheet } from '../../components/pins/PinDetailSheet';
import { usePin } from '../../hooks/pins/usePin';
import { useCity } from '../../hooks/useConfig';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/routes';

/** Pin detail on a map of its own, for lists, notifications and links. */
export function PinScreen({ route, navigation }: ScreenProps<'Pin'>): ReactElement {
  const { pinId } = route.params;
  const city = useCity();
  const { data: pin } = usePin(pinId);
  return (
    <MapView
      initialCamera={buildPinCamera(pin ?? city)}
      isMuted={useIsOffline()}
      hasAttribution={false}
      overlays={
        <>
          <PositionOverlay />
          <SelectedPinOverlay pinId={pinId} />
        </>
      }
    >
      <StatusBarScrim />
      <PinDetailSheet key={pinId} pinId={pinId} onClose={() => navigation.goBack()} />
    </MapView>
  );
}
