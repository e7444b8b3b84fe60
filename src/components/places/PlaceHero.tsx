import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Place } from '../../services/api/generated';
import { PlacePicture } from './PlacePicture';

const HEIGHT_RATIO = 0.54;

/** Keeps the status bar readable over any photo. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  const { background } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={background} stopOpacity={0.8} />
          <Stop offset={1} stopColor={background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** A blank frame of the same size stands in while `place` loads. */
export function PlaceHero({ place }: { place: Place | undefined }): ReactElement {
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const height = Math.round(useWindowDimensions().width * HEIGHT_RATIO) + topInset;
  return (
    <View aria-hidden style={[styles.frame, { height, backgroundColor: colors.fill }]}>
      {place && <PlacePicture place={place} height={height} />}
      {place?.photoUrl ? <StatusBarScrim height={topInset + SPACING.xxl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  scrim: { position: 'absolute', top: 0 },
});
