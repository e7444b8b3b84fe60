import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Arch, Pavement, Tree, type SceneProps } from './SceneParts';

const WINDOW_CENTERS = [100, 122, 144, 246, 268, 290];

export function LandmarkScene({ colors }: SceneProps): ReactElement {
  return (
    <>
      <Pavement colors={colors} />
      <Rect x={84} y={142} width={222} height={72} fill={colors.wall} />
      <Path d="M78 143l16-20h202l16 20Z" fill={colors.roof} />
      <Path d="M80 144h230M84 177h222" stroke={colors.trim} strokeWidth={4} />
      {WINDOW_CENTERS.map((x) => (
        <G key={x}>
          <Arch centerX={x} bottom={170} width={12} height={18} fill={colors.window} />
          <Arch centerX={x} bottom={207} width={12} height={22} fill={colors.paint} />
        </G>
      ))}
      <Path d="M173 104a22 24 0 0 1 44 0Z" fill={colors.paint} />
      <Path d="M195 81v-8" stroke={colors.gold} strokeWidth={3} strokeLinecap="round" />
      <Rect x={171} y={102} width={48} height={24} fill={colors.wall} />
      <Rect x={160} y={134} width={70} height={80} fill={colors.wallShade} />
      <Path d="M152 138l43-28 43 28Z" fill={colors.trim} />
      <Circle cx={195} cy={127} r={6} fill={colors.window} />
      <Arch centerX={195} bottom={210} width={22} height={46} fill={colors.window} />
      <Path d="M163 138v72m14-72v72m36-72v72m14-72v72" stroke={colors.trim} strokeWidth={6} />
      <Rect x={154} y={208} width={82} height={6} rx={1} fill={colors.trim} />
      <Rect x={144} y={214} width={102} height={6} rx={1} fill={colors.kerb} />
      <Tree colors={colors} x={42} y={218} />
      <Tree colors={colors} x={350} y={218} scale={1.1} />
    </>
  );
}
