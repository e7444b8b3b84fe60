import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../services/api/generated';
import { PlaceArtwork } from './artwork/PlaceArtwork';

const FADE_MS = 200;

interface PlacePictureProps {
  place: Pick<Place, 'type' | 'photoUrl'>;
  height: number;
}

/** The latest memory photo over the illustration, which shows while the photo loads or if it fails. */
export function PlacePicture({ place, height }: PlacePictureProps): ReactElement {
  return (
    <View aria-hidden style={{ height }}>
      <PlaceArtwork type={place.type} />
      {place.photoUrl !== null && (
        <Image
          alt=""
          accessibilityLabel=""
          source={place.photoUrl}
          transition={FADE_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
