import { useId, type ComponentType, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ARTWORK_COLORS, SKY_COLORS } from '../../../constants/placeArtwork';
import { useTheme } from '../../../contexts/ThemeContext';
import type { PlaceType } from '../../../services/api/generated';
import { CafeScene } from './CafeScene';
import { LandmarkScene } from './LandmarkScene';
import { MarketScene } from './MarketScene';
import { ParkScene } from './ParkScene';
import type { SceneProps } from './SceneParts';
import { TempleScene } from './TempleScene';

const SCENES: Record<PlaceType, ComponentType<SceneProps>> = {
  temple: TempleScene,
  market: MarketScene,
  cafe: CafeScene,
  park: ParkScene,
  other: LandmarkScene,
};

const SKYLINE =
  'M0 214V140h22v-18h24v30h18v-44h10V96h8v12h10v52h34v-24h26v30h96v-40h22v22h18v-36q8-22 18-26v70h20v-26h26v18h16v-34h22v100Z';
const CLOUDS = 'M92 84h48m-34-9h22M318 48h44m-34-9h18';

/** Fills its parent. A wider parent crops the sky. */
export function PlaceArtwork({ type }: { type: PlaceType }): ReactElement {
  const { scheme } = useTheme();
  const skyId = useId();
  const colors = ARTWORK_COLORS[scheme];
  const [zenithColor, horizonColor] = SKY_COLORS[type][scheme];
  const Scene = SCENES[type];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 240" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={zenithColor} />
          <Stop offset={0.85} stopColor={horizonColor} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={240} fill={`url(#${skyId})`} />
      <Circle cx={286} cy={92} r={32} fill={colors.sun} opacity={0.18} />
      <Circle cx={286} cy={92} r={18} fill={colors.sun} />
      <Path
        d={CLOUDS}
        stroke={colors.cloud}
        strokeWidth={12}
        strokeLinecap="round"
        opacity={0.55}
      />
      <Path d={SKYLINE} fill={colors.skyline} opacity={0.16} />
      <Scene colors={colors} />
    </Svg>
  );
}
