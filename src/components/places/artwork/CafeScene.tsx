import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Awning, Lantern, Pavement, Tree, type SceneProps } from './SceneParts';

const BLOSSOMS = [
  [246, 92, 11],
  [260, 100, 12],
  [233, 88, 7],
  [263, 118, 8],
  [258, 131, 5],
] as const;

function Stool({ x, fill }: { x: number; fill: string }): ReactElement {
  return <Path d={`M${x - 7} 212h14l2 14h-3l-2-8h-8l-2 8h-3Z`} fill={fill} />;
}

export function CafeScene({ colors }: SceneProps): ReactElement {
  return (
    <>
      <Pavement colors={colors} />
      <Rect x={74} y={132} width={60} height={82} fill={colors.paint} />
      <Path d="M68 134l8-14h58v14Z" fill={colors.roofShade} />
      <Path d="M88 146h12v20H88ZM108 146h12v20h-12Z" fill={colors.trim} />
      <Rect x={130} y={94} width={130} height={120} fill={colors.wall} />
      <Path d="M122 96l10-16h126l10 16Z" fill={colors.roof} />
      {[163, 221].map((x) => (
        <G key={x} transform={`translate(${x} 106)`}>
          <Rect x={-20} width={40} height={32} rx={2} fill={colors.paint} />
          <Rect x={-10} width={20} height={32} fill={colors.window} />
        </G>
      ))}
      <Path
        d="M136 129h118M136 141h118M136 129v12m13-12v12m13-12v12m13-12v12m13-12v12m14-12v12m13-12v12m13-12v12m13-12v12m13-12v12"
        stroke={colors.trim}
        strokeWidth={2}
      />
      <Rect x={142} y={164} width={68} height={38} rx={2} fill={colors.window} />
      <Rect x={220} y={164} width={28} height={50} fill={colors.wood} />
      <Path d="M164 184h20v6a10 9 0 0 1-20 0Z" fill={colors.roof} />
      <Path d="M184 186a4 4 0 0 1-1 8" stroke={colors.roof} strokeWidth={2} fill="none" />
      <Awning colors={colors} x={195} y={146} scale={2.5} fill={colors.lantern} />
      {BLOSSOMS.map(([x, y, radius]) => (
        <Circle key={y} cx={x} cy={y} r={radius} fill={colors.blossom} />
      ))}
      <Tree colors={colors} x={332} y={217} scale={1.15} />
      <Tree colors={colors} x={34} y={217} scale={0.75} />
      <Path d="M260 150q30 18 62 10" stroke={colors.wood} fill="none" />
      <Lantern colors={colors} x={280} y={158} scale={0.75} />
      <Lantern colors={colors} x={301} y={161} scale={0.75} />
      {[104, 284].map((x) => (
        <G key={x}>
          <Path d={`M${x - 11} 205h22m-18 0v21m14-21v21`} stroke={colors.wood} strokeWidth={3} />
          <Rect x={x - 3} y={196} width={6} height={8} rx={1} fill={colors.trim} />
          <Stool x={x - 23} fill={colors.lantern} />
          <Stool x={x + 23} fill={colors.stool} />
        </G>
      ))}
    </>
  );
}
