import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../../services/worlds/artwork';
import { CoverArtwork } from './CoverArtwork';

interface WorldCoverProps {
  /** The generated picture follows from `id`. It also shows while the photo loads. */
  world: { id: string; coverUrl: string | null; coverThumbnailUrl?: string | null };
  /** Loads the small copy of the photo. */
  isThumbnail?: boolean;
  /** Must give the cover its size. */
  style: StyleProp<ViewStyle>;
}

export function WorldCover({ world, isThumbnail, style }: WorldCoverProps): ReactElement {
  const photoUrl = (isThumbnail ? world.coverThumbnailUrl : null) ?? world.coverUrl;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <CoverArtwork worldId={world.id} />
      </Svg>
      {photoUrl !== null && <Image alt="" source={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderCurve: 'continuous' } });
