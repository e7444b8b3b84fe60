import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import { RADII, SHADOWS, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { IconDisc } from './IconDisc';

const WIDTH = 220;
const HEIGHT = 150;
const STREETS = 'M0 44H220M0 104H220M58-40V190M112-40V190M166-40V190';

interface IllustrationProps {
  icon: IconName;
  hue: HueName;
  scale?: number;
}

/** The picture of empty and error states: a marker with its ring on a patch of city. */
export function Illustration({ icon, hue, scale = 1 }: IllustrationProps): ReactElement {
  const { scheme, colors, getHue } = useTheme();
  const map = MAP_COLORS[scheme];
  const { solid, tint } = getHue(hue);
  const clipId = useId();
  return (
    <View aria-hidden style={[styles.frame, { width: WIDTH * scale, height: HEIGHT * scale }]}>
      <Svg
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d="M24 70C20 30 56 8 104 8s94 14 96 60-36 74-88 74-84-30-88-72Z" />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={WIDTH} height={HEIGHT} fill={map.building} />
          <G transform="rotate(-24 110 75)">
            <Rect x={4} y={44} width={54} height={60} fill={map.park} />
            <Rect x={112} y={-10} width={54} height={54} fill={map.park} />
            <Path d={STREETS} stroke={map.mainRoad} strokeWidth={7} />
          </G>
          <Path
            d="M112 160C132 116 176 128 214 66"
            stroke={map.water}
            strokeWidth={22}
            fill="none"
          />
        </G>
        <Circle cx={110} cy={75} r={54} fill={tint} />
        <Circle cx={110} cy={75} r={42} fill={colors.surface} />
        <Path
          d="M110 37a38 38 0 1 1-38 38"
          stroke={solid}
          strokeWidth={4}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={26} cy={26} r={6} fill={solid} opacity={0.5} />
        <Circle cx={204} cy={122} r={4} fill={solid} opacity={0.35} />
        <Circle cx={190} cy={18} r={3} fill={colors.warning} />
      </Svg>
      <View style={styles.marker}>
        <IconDisc icon={icon} hue={hue} size={64 * scale} isSolid />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  marker: { borderRadius: RADII.round, boxShadow: SHADOWS.floating },
});
