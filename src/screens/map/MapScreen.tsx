import type { ReactElement } from 'react';
import { DraftOverlay } from '../../components/drafts/DraftOverlay';
import { HeatmapOverlay } from '../../components/heatmap/HeatmapOverlay';
import { buildHomeCamera, HomeCamera } from '../../components/map/HomeCamera';
import { MapStatus } from '../../components/map/MapStatus';
import { MapView } from '../../components/map/MapView';
import { PinsOverlay } from '../../components/map/PinsOverlay';
import { PositionOverlay } from '../../components/map/PositionOverlay';
import { StatusBarScrim } from '../../components/map/StatusBarScrim';
import { PlaceOverlay } from '../../components/places/PlaceOverlay';
import { RadarOverlay } from '../../components/radar/RadarOverlay';
import { TimeMachineTint } from '../../components/timeMachine/TimeMachineTint';
import { useLiveEvents } from '../../hooks/map/useLiveEvents';
import { useStoreApi } from '../../hooks/useAppStore';
import { useCity } from '../../hooks/useConfig';
import { useIsOffline } from '../../hooks/useIsOffline';
import { mapStore } from '../../stores/mapStore';
import { MapSheets } from './MapSheets';

/** A component of its own, so that a change of tiles does not render the screen. */
function LiveEvents(): null {
  useLiveEvents();
  return null;
}

export function MapScreen(): ReactElement {
  const store = useStoreApi(mapStore);
  return (
    <MapView
      initialCamera={buildHomeCamera(useCity())}
      isMuted={useIsOffline()}
      hasAttribution={false}
      onViewportChange={(viewport) => store.setState({ viewport, hasBasemapFailed: false })}
      onBasemapError={() => store.setState({ hasBasemapFailed: true })}
      onPress={() => store.getState().clearSelection()}
      overlays={
        <>
          <HeatmapOverlay />
          <RadarOverlay />
          <PlaceOverlay />
          <PositionOverlay />
          <PinsOverlay />
          <DraftOverlay />
        </>
      }
    >
      <LiveEvents />
      <HomeCamera />
      <StatusBarScrim />
      <TimeMachineTint />
      <MapStatus />
      <MapSheets />
    </MapView>
  );
}
