import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Place } from '../../services/api/generated';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { PlacePicture } from './PlacePicture';

const HEIGHT_RATIO = 0.54;

/** Shows a blank frame of the same size while `place` loads. */
export function PlaceHero({ place }: { place: Place | undefined }): ReactElement {
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const height = Math.round(useWindowDimensions().width * HEIGHT_RATIO) + topInset;
  return (
    <View aria-hidden style={[styles.frame, { height, backgroundColor: colors.fill }]}>
      {place && <PlacePicture place={place} height={height} />}
      {place?.photoUrl ? <StatusBarScrim /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
});
