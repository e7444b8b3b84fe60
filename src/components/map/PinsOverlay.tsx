import { useMemo, type ReactElement } from 'react';
import { useMoveCamera } from '../../contexts/MapCameraContext';
import { useMapTime, useMarkers } from '../../hooks/map/useMarkers';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useConfig } from '../../hooks/useConfig';
import { useIsOffline } from '../../hooks/useIsOffline';
import { resolveMarkerPress } from '../../services/map/markerPress';
import type { Marker } from '../../services/map/markers';
import { mapStore, selectTopSheet } from '../../stores/mapStore';
import { surpriseStore } from '../../stores/surpriseStore';
import { MarkerOverlay } from './MarkerOverlay';
import { SelectedPinOverlay } from './SelectedPinOverlay';

/** The pins of the Map tab, with the opened or just posted one enlarged. */
export function PinsOverlay(): ReactElement {
  const store = useStoreApi(mapStore);
  const moveCamera = useMoveCamera();
  const { maxZoom } = useConfig().tile;
  const markers = useMarkers();
  const time = useMapTime();
  const isSuggestingPlace = useAppStore(surpriseStore, (state) => state.suggestedPlace !== null);
  const isShowingDensity = useAppStore(
    mapStore,
    (state) => state.isHeatmapVisible || selectTopSheet(state)?.type === 'radar',
  );
  const isHidden = isSuggestingPlace || isShowingDensity;
  const selectedPinId = useAppStore(mapStore, (state) => {
    const sheet = selectTopSheet(state);
    if (sheet?.type === 'pin') return sheet.pinId;
    return state.postedPin && Date.parse(state.postedPin.expiresAt) > time
      ? state.postedPin.id
      : undefined;
  });
  const selectedMarker = selectedPinId
    ? markers.find(({ pinId }) => pinId === selectedPinId)
    : undefined;
  const otherMarkers = useMemo(
    () => (isHidden ? [] : markers.filter((marker) => marker !== selectedMarker)),
    [isHidden, markers, selectedMarker],
  );

  function handlePress(pressedMarkers: Marker[]): void {
    const { viewport, openSheet } = store.getState();
    const action = resolveMarkerPress(pressedMarkers, viewport?.zoom ?? maxZoom, maxZoom);
    if (action.type === 'zoom') moveCamera(action);
    else openSheet(action);
  }

  return (
    <>
      <MarkerOverlay
        id="pins"
        markers={otherMarkers}
        isClustered
        isMuted={useIsOffline()}
        onPress={handlePress}
      />
      <SelectedPinOverlay
        pinId={selectedPinId}
        tileMarker={selectedMarker}
        onPress={() =>
          selectedPinId && store.getState().openSheet({ type: 'pin', pinId: selectedPinId })
        }
      />
    </>
  );
}
