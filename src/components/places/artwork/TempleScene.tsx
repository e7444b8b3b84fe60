import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Arch, Lantern, Pavement, Tree, type SceneProps } from './SceneParts';

function Roof({ colors, y, scale }: SceneProps & { y: number; scale: number }): ReactElement {
  return (
    <G transform={`translate(195 ${y}) scale(${scale})`}>
      <Path d="M-106-20C-100-3-90 2-76 2H76C90 2 100-3 106-20L0-12Z" fill={colors.roofShade} />
      <Path
        d="M-106-20C-88-8-66-14-52-28H52C66-14 88-8 106-20 98-6 88-3 76-3H-76C-88-3-98-6-106-20Z"
        fill={colors.roof}
      />
      <Path
        d="M-40-26l-10 22M-20-26l-5 22M0-26v22M20-26l5 22M40-26l10 22"
        stroke={colors.roofShade}
        strokeWidth={1.5}
      />
      <Path
        d="M-60-35q2 7 10 7H50q8 0 10-7"
        stroke={colors.gold}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}

export function TempleScene({ colors }: SceneProps): ReactElement {
  return (
    <>
      <Pavement colors={colors} />
      <Tree colors={colors} x={52} y={217} scale={1.15} />
      <Tree colors={colors} x={344} y={217} scale={0.95} />
      <Rect x={155} y={108} width={80} height={36} fill={colors.wall} />
      <Circle cx={195} cy={123} r={7} fill={colors.window} />
      <Path d="M167 110v30M223 110v30" stroke={colors.roofShade} strokeWidth={4} />
      <Roof colors={colors} y={110} scale={0.66} />
      <Circle cx={195} cy={85} r={5} fill={colors.gold} />
      <Rect x={122} y={162} width={146} height={48} fill={colors.wall} />
      <Rect x={122} y={162} width={146} height={9} fill={colors.wallShade} />
      <Arch centerX={195} bottom={210} width={28} height={36} fill={colors.window} />
      <Circle cx={149} cy={187} r={9} fill={colors.window} />
      <Circle cx={241} cy={187} r={9} fill={colors.window} />
      <Path
        d="M126 162v48M172 162v48M218 162v48M264 162v48"
        stroke={colors.roofShade}
        strokeWidth={6}
      />
      <Lantern colors={colors} x={108} y={161} />
      <Lantern colors={colors} x={282} y={161} />
      <Roof colors={colors} y={163} scale={1} />
      <Rect x={112} y={208} width={166} height={6} rx={1} fill={colors.trim} />
      <Rect x={102} y={214} width={186} height={6} rx={1} fill={colors.kerb} />
    </>
  );
}
