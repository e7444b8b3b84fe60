import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { HUES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Community } from '../../services/api/generated';
import { getCommunityHue } from '../../services/communities/communityStyle';

const WIDTH = 390;
const HEIGHT = 190;
const HOUSE_WIDTH = 39;
const HOUSE_HEIGHTS = [62, 92, 74, 108, 66, 86, 118, 78, 98, 70];
const FLOOR_HEIGHT = 24;
const LANTERN_STRING = 'M-10 78Q195 156 400 70';
/** The x, the y of the string above it, and the radius of each lantern. */
const LANTERNS = [
  [34, 93, 15],
  [96, 107, 20],
  [160, 114, 14],
  [226, 113, 23],
  [296, 103, 16],
  [356, 86, 19],
] as const;

/** A street of tube houses. */
function Houses(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={176} cy={94} r={17} fill={colors.warning} opacity={0.85} />
      {HOUSE_HEIGHTS.map((height, index) => (
        <G key={index} transform={`translate(${index * HOUSE_WIDTH} ${HEIGHT - height})`}>
          <Path
            d={`M1 0${index % 3 === 0 ? 'l18.5-14 18.5 14' : 'v-5h37v5'}v${height}h-37Z`}
            fill={colors.onColor}
            opacity={index % 2 === 0 ? 0.2 : 0.32}
          />
          {Array.from({ length: Math.floor(height / FLOOR_HEIGHT) }, (_, floor) => (
            <Path
              key={floor}
              d={`M9 ${9 + floor * FLOOR_HEIGHT}h8v12h-8Zm13 0h8v12h-8Z`}
              fill={(index + floor * 2) % 5 === 0 ? colors.warning : colors.onColor}
              opacity={(index + floor * 2) % 5 === 0 ? 0.95 : 0.35}
            />
          ))}
        </G>
      ))}
    </G>
  );
}

/** A string of lanterns, as over a gathering. */
function Lanterns(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path
        d={LANTERN_STRING}
        stroke={colors.onColor}
        strokeWidth={1.5}
        fill="none"
        opacity={0.5}
      />
      {LANTERNS.map(([x, y, radius], index) => {
        const fill = index % 2 === 0 ? colors.onColor : colors.warning;
        const scale = radius / 20;
        return (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Circle cy={28} r={34} fill={fill} opacity={0.1} />
            <Path d="M0 0v8M0 50v12" stroke={colors.onColor} strokeWidth={1.5} opacity={0.6} />
            <Path
              d="M-7 7h14v3C26 16 26 40 7 46v4H-7v-4C-26 40-26 16-7 10Z"
              fill={fill}
              opacity={index % 2 === 0 ? 0.45 : 0.92}
            />
            <Path
              d="M-3 10C-13 20-13 36-3 46M3 10C13 20 13 36 3 46"
              stroke={colors.onColor}
              fill="none"
              opacity={0.5}
            />
          </G>
        );
      })}
    </G>
  );
}

interface CommunityCoverProps {
  community: Pick<Community, 'id' | 'kind'>;
  height: number;
}

export function CommunityCover({ community, height }: CommunityCoverProps): ReactElement {
  const gradientId = useId();
  const { solid, ink } = HUES[getCommunityHue(community.id)];
  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.4" y2="1">
            <Stop offset="0" stopColor={solid} />
            <Stop offset="1" stopColor={ink.light} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        {community.kind === 'neighborhood' ? <Houses /> : <Lanterns />}
      </Svg>
    </View>
  );
}
