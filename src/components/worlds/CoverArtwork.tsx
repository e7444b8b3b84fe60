import { useId, useMemo, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import {
  buildCoverScene,
  HORIZON_Y,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from '../../services/worlds/artwork';

const CLOUDS = 'M34 62h58M56 72h62M304 48h52M322 58h56';
const BIRDS = 'M-6 0q3-4 6 0 3-4 6 0M12-9q2.5-3 5 0 2.5-3 5 0M16 7q2-3 4 0 2-3 4 0';
const TREE = 'M-1.500 0v-12a9 9 0 0 1-11-13 11 11 0 0 1 19-8 10 10 0 0 1 4 19q-4 3-9 2V0Z';
const BOAT = 'M-26-5q26 6 52-3-6 12-20 12h-16q-12 0-16-9ZM-12-2q0-10 9-10h5q8 0 8 10Z';
const GLINTS = 'M-26 8h52M-16 16h38M-20 24h26M-6 32h18';

/** The generated picture of a World, as children of an `Svg` in scene coordinates. */
export function CoverArtwork({ worldId }: { worldId: string }): ReactElement {
  const { palette, landmark, sun, towers, houses, windows } = useMemo(
    () => buildCoverScene(worldId),
    [worldId],
  );
  const skyId = useId();
  const riverId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.skyTop} />
          <Stop offset={0.85} stopColor={palette.skyBottom} />
        </LinearGradient>
        <LinearGradient id={riverId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.far} />
          <Stop offset={1} stopColor={palette.middle} />
        </LinearGradient>
      </Defs>
      <Rect width={SCENE_WIDTH} height={HORIZON_Y} fill={`url(#${skyId})`} />
      <Circle cx={sun.x} cy={sun.y} r={66} fill={palette.sun} opacity={0.12} />
      <Circle cx={sun.x} cy={sun.y} r={46} fill={palette.sun} opacity={0.2} />
      <Circle cx={sun.x} cy={sun.y} r={28} fill={palette.sun} />
      <Path d={CLOUDS} stroke={palette.sun} strokeWidth={7} strokeLinecap="round" opacity={0.28} />
      <Path
        d={BIRDS}
        transform={`translate(${SCENE_WIDTH - sun.x} 76)`}
        stroke={palette.near}
        strokeWidth={1.4}
        strokeLinecap="round"
        fill="none"
      />
      <Path d={towers} fill={palette.far} />
      <G transform={`translate(${SCENE_WIDTH / 2} ${HORIZON_Y})`}>
        <Path d={landmark.outline} fill={palette.middle} />
        <Path d={landmark.openings} fill={palette.light} />
        <Path d={TREE} transform="translate(-82 0)" fill={palette.near} />
        <Path d={TREE} transform="translate(80 0) scale(-0.85 0.85)" fill={palette.near} />
      </G>
      <Path d={houses} fill={palette.near} />
      <Path d={windows} fill={palette.light} />
      <Rect
        y={HORIZON_Y}
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT - HORIZON_Y}
        fill={`url(#${riverId})`}
      />
      <Rect y={HORIZON_Y - 1} width={SCENE_WIDTH} height={5} fill={palette.near} />
      <Path
        d={GLINTS}
        transform={`translate(${sun.x} ${HORIZON_Y + 2})`}
        stroke={palette.sun}
        strokeWidth={2.5}
        strokeLinecap="round"
        opacity={0.6}
      />
      <Path
        d={BOAT}
        transform={`translate(${SCENE_WIDTH - sun.x} ${HORIZON_Y + 22})`}
        fill={palette.near}
      />
    </G>
  );
}
