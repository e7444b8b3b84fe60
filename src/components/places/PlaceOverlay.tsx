import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import { usePlaceMarkers } from '../../hooks/places/usePlaceMarkers';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useFormatter';
import type { OverlayPress } from '../../services/map/MapRenderer';
import {
  buildPlaceLayers,
  buildSuggestedPlaceLayers,
  PLACE_SOURCE_ID,
  SUGGESTED_PLACE_SOURCE_ID,
} from '../../services/places/placeLayers';
import { toPlaceFeatures, type PlaceMarkerProperties } from '../../services/places/placeMarkers';
import { surpriseStore } from '../../stores/surpriseStore';
import { MapOverlay } from '../map/MapView';

/** The place markers of the Map tab. Surprise Me's suggestion replaces them while it is shown. */
export function PlaceOverlay(): ReactElement {
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const locale = useLocale();
  const places = usePlaceMarkers();
  const suggestedPlace = useAppStore(surpriseStore, (state) => state.suggestedPlace);
  const placeData = useMemo(
    () => toPlaceFeatures(suggestedPlace ? [] : places, locale),
    [places, suggestedPlace, locale],
  );
  const suggestedData = useMemo(
    () => toPlaceFeatures(suggestedPlace ? [suggestedPlace] : [], locale),
    [suggestedPlace, locale],
  );
  const placeLayers = useMemo(() => buildPlaceLayers(scheme), [scheme]);
  const suggestedLayers = useMemo(() => buildSuggestedPlaceLayers(scheme), [scheme]);

  function openPlace({ feature }: OverlayPress): void {
    const { placeId } = feature.properties as PlaceMarkerProperties;
    navigation.navigate('Place', { placeId });
  }

  return (
    <>
      <MapOverlay id={PLACE_SOURCE_ID} data={placeData} layers={placeLayers} onPress={openPlace} />
      <MapOverlay
        id={SUGGESTED_PLACE_SOURCE_ID}
        data={suggestedData}
        layers={suggestedLayers}
        onPress={openPlace}
      />
    </>
  );
}
