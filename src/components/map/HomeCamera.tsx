import { useEffect, useState, type ReactElement } from 'react';
import { useMoveCamera } from '../../contexts/MapCameraContext';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useCity } from '../../hooks/useConfig';
import type { Point } from '../../models/geo';
import type { CameraTarget } from '../../services/map/MapRenderer';
import { locationStore } from '../../stores/locationStore';
import { mapStore } from '../../stores/mapStore';
import { MapCamera } from './MapCamera';

const HOME_ZOOM = 15;
const POSTED_PIN_ZOOM = 16;
/** Centres the subject in the part of the map that the panel leaves free. */
const PANEL_PADDING = { top: 0, right: 0, bottom: 200, left: 0 };

export function buildHomeCamera({ lat, lng }: Point, zoom = HOME_ZOOM): CameraTarget {
  return { center: { lat, lng }, zoom, padding: PANEL_PADDING };
}

/** Centres the map on the device once, or else on the chosen city, and later on each posted pin. */
export function HomeCamera(): ReactElement | null {
  const store = useStoreApi(mapStore);
  const moveCamera = useMoveCamera();
  const city = useCity();
  const postedPin = useAppStore(mapStore, (state) => state.postedPin);
  const [firstFix, setFirstFix] = useState<Point | null>(null);
  const fix = useAppStore(locationStore, ({ position }) => firstFix ?? position);
  const lastKnownPoint = useAppStore(locationStore, (state) => state.lastKnownPoint);
  const hasAccess = useAppStore(locationStore, ({ access }) => access === 'granted');
  if (fix && !firstFix) setFirstFix(fix);

  const { lat, lng } = (hasAccess ? firstFix : null) ?? lastKnownPoint ?? city;
  useEffect(() => {
    // A slow first fix must not pull the map away from an open sheet's subject.
    if (store.getState().sheets.length === 0) moveCamera(buildHomeCamera({ lat, lng }));
  }, [lat, lng, store, moveCamera]);

  return postedPin && <MapCamera target={buildHomeCamera(postedPin, POSTED_PIN_ZOOM)} />;
}
