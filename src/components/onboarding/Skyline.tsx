import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { SCENE_COLORS } from '../../constants/sceneColors';
import { useTheme } from '../../contexts/ThemeContext';

const GROUND_Y = 396;
const FLOOR_HEIGHT = 22;
const HOUSE_WIDTH = 32;
const HOUSES = [
  { x: -4, floorCount: 4 },
  { x: 28, floorCount: 3 },
  { x: 60, floorCount: 5 },
  { x: 92, floorCount: 3 },
  { x: 266, floorCount: 3 },
  { x: 298, floorCount: 4 },
  { x: 330, floorCount: 3 },
  { x: 362, floorCount: 5 },
];
const TREE_XS = [26, 122, 268, 346];

type ScenePalette = (typeof SCENE_COLORS)['light'];

/** Fills its parent with Saigon: tube houses and Bến Thành Market in front of the towers. */
export function Skyline(): ReactElement {
  const palette = SCENE_COLORS[useTheme().scheme];
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      viewBox="0 0 390 420"
      preserveAspectRatio="xMidYMax slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.1} stopColor={palette.skyTop} />
          <Stop offset={0.5} stopColor={palette.skyMiddle} />
          <Stop offset={0.8} stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={420} fill={`url(#${gradientId})`} />
      <Circle cx={222} cy={276} r={78} fill={palette.sun} opacity={0.14} />
      <Circle cx={222} cy={276} r={56} fill={palette.sun} opacity={0.22} />
      <Circle cx={222} cy={276} r={36} fill={palette.sun} />
      <Path
        d="M22 196h52m-36-10h22M300 118h62m-44-10h26M150 84h40M344 232h50"
        stroke={palette.cloud}
        strokeWidth={13}
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path
        d="M0 400V270h22v-18h26v40h14v-28h28v56h58v-34h24v114Zm232 0v-96h26v-22h18v-34h7v-36h6v-26h4v-22h2v22h5v38h7v34h8v30h14v-24h28v28h33v108Z"
        fill={palette.distantTower}
      />
      <Path d="M102 400c-6-80-2-160 26-224 14 60 18 140 14 224Z" fill={palette.tower} />
      <Path d="M128 176c14 60 18 140 14 224h-16c4-80 5-150 2-224Z" fill={palette.towerShade} />
      <Path d="M124 228h38c-6 9-24 11-38 9Z" fill={palette.towerShade} />
      {HOUSES.map((house, index) => (
        <TubeHouse key={house.x} {...house} index={index} palette={palette} />
      ))}
      <Market palette={palette} />
      {TREE_XS.map((x) => (
        <G key={x}>
          <Rect x={x - 1.5} y={378} width={3} height={20} fill={palette.road} />
          <Circle cx={x + 7} cy={374} r={10} fill={palette.foliageShade} />
          <Circle cx={x - 3} cy={369} r={13} fill={palette.foliage} />
        </G>
      ))}
      <Rect y={GROUND_Y} width={390} height={24} fill={palette.road} />
      <Path d="M6 408H390" stroke={palette.market} strokeWidth={2} strokeDasharray={[14, 14]} />
    </Svg>
  );
}

interface TubeHouseProps {
  x: number;
  floorCount: number;
  index: number;
  palette: ScenePalette;
}

function TubeHouse({ x, floorCount, index, palette }: TubeHouseProps): ReactElement {
  const height = floorCount * FLOOR_HEIGHT;
  const upperFloors = Array.from({ length: floorCount - 1 }, (_, floor) => floor * FLOOR_HEIGHT);
  const windows = upperFloors.map((y) => `M6 ${y + 8}h8v10h-8Zm12 0h8v10h-8Z`).join('');
  return (
    <G transform={`translate(${x} ${GROUND_Y - height})`}>
      <Rect
        width={HOUSE_WIDTH}
        height={height}
        fill={palette.houses[index % palette.houses.length]}
      />
      <Rect x={-1} y={-3} width={HOUSE_WIDTH + 2} height={4} rx={1} fill={palette.roof} />
      <Path d={`${windows}M6 ${height - 14}h20v14H6Z`} fill={palette.window} opacity={0.8} />
      <Path
        d={`M4 ${height - 19}h24l3 7H1Z`}
        fill={index % 2 === 0 ? palette.roof : palette.foliageShade}
      />
    </G>
  );
}

function Market({ palette }: { palette: ScenePalette }): ReactElement {
  return (
    <G>
      <Path d="M124 396v-38h46v-62h50v62h46v38Z" fill={palette.market} />
      <Path
        d="M118 360l16-18h36v18Zm102 0v-18h36l16 18ZM161 298l34-24 34 24ZM166 346h58v5h-58Z"
        fill={palette.roof}
      />
      <Path
        d="M179 396v-20a16 16 0 0 1 32 0v20Zm-41 0v-18a9 9 0 0 1 18 0v18Zm96 0v-18a9 9 0 0 1 18 0v18Z"
        fill={palette.window}
        opacity={0.85}
      />
      <Circle cx={195} cy={321} r={13} fill={palette.window} />
      <Path
        d="M195 313v8l6 4"
        stroke={palette.market}
        strokeWidth={2.2}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
