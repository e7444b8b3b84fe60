import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Arch, Awning, Pavement, type SceneProps } from './SceneParts';

function Stall({ colors, x, fill }: SceneProps & { x: number; fill: string }): ReactElement {
  const fruitColors = [colors.gold, colors.lantern, colors.leaf, colors.gold, colors.blossom];
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d="M-24 184v40M24 184v40" stroke={colors.wood} strokeWidth={2.5} />
      {fruitColors.map((fruitColor, index) => (
        <Circle key={index} cx={index * 9 - 18} cy={206} r={5} fill={fruitColor} />
      ))}
      <Rect x={-27} y={208} width={54} height={12} rx={2} fill={colors.wood} />
      <Awning colors={colors} x={0} y={178} scale={1.15} fill={fill} />
    </G>
  );
}

export function MarketScene({ colors }: SceneProps): ReactElement {
  return (
    <>
      <Pavement colors={colors} />
      <Rect x={50} y={164} width={290} height={50} fill={colors.wallShade} />
      <Path d="M38 166l30-26h254l30 26Z" fill={colors.roof} />
      <Path d="M38 166h314" stroke={colors.roofShade} strokeWidth={3} strokeLinecap="round" />
      <Rect x={168} y={100} width={54} height={56} fill={colors.wall} />
      <Path d="M158 102l37-24 37 24Z" fill={colors.roof} />
      <Path
        d="M158 102h74M195 79v-7"
        stroke={colors.roofShade}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={195} cy={125} r={14} fill={colors.trim} stroke={colors.wood} strokeWidth={2} />
      <Path
        d="M195 116v9l6 4"
        stroke={colors.wood}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Rect x={156} y={150} width={78} height={64} fill={colors.wall} />
      <Rect x={151} y={147} width={88} height={6} rx={2} fill={colors.trim} />
      <Arch centerX={195} bottom={214} width={50} height={52} fill={colors.trim} />
      <Arch centerX={195} bottom={214} width={40} height={47} fill={colors.window} />
      <Stall colors={colors} x={46} fill={colors.stool} />
      <Stall colors={colors} x={117} fill={colors.lantern} />
      <Stall colors={colors} x={273} fill={colors.paint} />
      <Stall colors={colors} x={344} fill={colors.lantern} />
    </>
  );
}
