import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { BADGE_RIM_COLORS, COVER_PALETTES } from '../../constants/worldArtwork';
import { selectVariant } from '../../utils/variants';
import { CoverArtwork } from '../worlds/CoverArtwork';

const WIDTH = 120;
const HEIGHT = 136;
const CENTER = 60;
const RIM_RADIUS = 54;
const PICTURE_RADIUS = 45;
const SCALLOP_COUNT = 20;
const RIBBONS = 'M34 92 22 128l15-4 9 12 14-38ZM86 92l12 36-15-4-9 12-14-38Z';
const STAR = 'm60 96 2.6 5.5 6 .8-4.4 4.2 1.1 6-5.3-2.9-5.3 2.9 1.1-6-4.4-4.2 6-.8Z';

const RIM = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (index / SCALLOP_COUNT) * 2 * Math.PI;
  const point = `${CENTER + RIM_RADIUS * Math.cos(angle)} ${CENTER + RIM_RADIUS * Math.sin(angle)}`;
  return index === 0 ? `M${point}` : `A10 10 0 0 1 ${point}`;
}).join('');

/** A World's badge: its generated picture in a gold medal. */
export function BadgeArtwork({ worldId, size }: { worldId: string; size: number }): ReactElement {
  const rimId = useId();
  const clipId = useId();
  const palette = selectVariant(COVER_PALETTES, worldId);
  return (
    <View aria-hidden>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width={size} height={(size * HEIGHT) / WIDTH}>
        <Defs>
          <LinearGradient id={rimId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={BADGE_RIM_COLORS.light} />
            <Stop offset={1} stopColor={BADGE_RIM_COLORS.dark} />
          </LinearGradient>
          <ClipPath id={clipId}>
            <Circle cx={CENTER} cy={CENTER} r={PICTURE_RADIUS} />
          </ClipPath>
        </Defs>
        <Path d={RIBBONS} fill={palette.far} />
        <Path d={RIM} fill={`url(#${rimId})`} />
        <G clipPath={`url(#${clipId})`}>
          <G transform="translate(-28 3) scale(0.44)">
            <CoverArtwork worldId={worldId} />
          </G>
        </G>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={PICTURE_RADIUS}
          stroke={BADGE_RIM_COLORS.light}
          strokeWidth={2}
          fill="none"
        />
        <Circle
          cx={CENTER}
          cy={105}
          r={12}
          fill={palette.near}
          stroke={BADGE_RIM_COLORS.light}
          strokeWidth={2}
        />
        <Path d={STAR} fill={BADGE_RIM_COLORS.light} />
      </Svg>
    </View>
  );
}
