import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { Lantern, Tree, type SceneProps } from './SceneParts';

const LOTUSES = [
  [168, 226],
  [214, 232],
  [258, 223],
] as const;

export function ParkScene({ colors }: SceneProps): ReactElement {
  return (
    <>
      <Path d="M0 186q70-26 160-4t230-12v70H0Z" fill={colors.leaf} />
      <Tree colors={colors} x={118} y={190} scale={0.75} />
      <Tree colors={colors} x={284} y={190} scale={0.7} />
      <Path d="M0 204q110-22 220-10t170-2v48H0Z" fill={colors.lawn} />
      <Path
        d="M174 150v46m15-46v46m22-46v46m15-46v46M174 184h15m22 0h15"
        stroke={colors.roofShade}
        strokeWidth={3.5}
      />
      <Lantern colors={colors} x={200} y={152} scale={0.8} />
      <Path d="M152 141q28 4 48-28 20 32 48 28-5 12-20 12h-56q-15 0-20-12Z" fill={colors.roof} />
      <Path d="M200 114v-6" stroke={colors.gold} strokeWidth={4} strokeLinecap="round" />
      <Path d="M166 197h68" stroke={colors.trim} strokeWidth={5} strokeLinecap="round" />
      <Path d="M104 240c6-24 60-30 110-30s98 6 106 30Z" fill={colors.water} />
      {LOTUSES.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Ellipse rx={12} ry={3.5} fill={colors.leafShade} />
          <Path d="M0 0q-8-1-8-8 4 0 5 3 0-4 3-7 3 3 3 7 1-3 5-3 0 7-8 8Z" fill={colors.blossom} />
        </G>
      ))}
      <Tree colors={colors} x={48} y={222} scale={1.45} />
      <Tree colors={colors} x={348} y={224} scale={1.3} />
      <Path
        d="M78 202h34m-34 5h34m-36 6h38m-33-11v19m28-19v19"
        stroke={colors.wood}
        strokeWidth={3}
      />
    </>
  );
}
