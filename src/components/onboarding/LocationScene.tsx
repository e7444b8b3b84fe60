import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { RADII, SHADOWS, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { IconDisc } from '../common/IconDisc';
import { PinMarker } from '../pins/PinMarker';
import { Scene, SceneItem } from './Scene';
import { StreetMap } from './StreetMap';

const RING_RADII = [54, 92, 134];
const RINGS_SIZE = 272;

interface LocationSceneProps {
  icon: IconName;
  hue: HueName;
  /** Greys the pins around the centre, which are out of reach. */
  isMuted?: boolean;
}

/** An icon in the middle of a map, with rings that reach the pins around it. */
export function LocationScene({ icon, hue, isMuted }: LocationSceneProps): ReactElement {
  const { colors, getHue } = useTheme();
  const { solid } = getHue(hue);
  return (
    <Scene background={<StreetMap />}>
      <SceneItem left="50%" top="48%">
        <Svg width={RINGS_SIZE} height={RINGS_SIZE}>
          <G fill={solid} fillOpacity={0.1} stroke={solid} strokeOpacity={0.35}>
            {RING_RADII.map((radius) => (
              <Circle key={radius} cx={RINGS_SIZE / 2} cy={RINGS_SIZE / 2} r={radius} />
            ))}
          </G>
        </Svg>
      </SceneItem>
      <SceneItem left="50%" top="48%">
        <View style={[styles.center, { backgroundColor: colors.onColor }]}>
          <IconDisc icon={icon} hue={hue} size={62} isSolid />
        </View>
      </SceneItem>
      <SceneItem left="76%" top="24%" order={1}>
        <PinMarker category="food" freshness={0.8} size={42} isGreyed={isMuted} />
      </SceneItem>
      <SceneItem left="22%" top="64%" order={2}>
        <PinMarker category="flooding" freshness={0.6} size={46} isGreyed={isMuted} />
      </SceneItem>
      <SceneItem left="72%" top="78%" order={3}>
        <PinMarker category="event" isGreyed={isMuted} />
      </SceneItem>
    </Scene>
  );
}

const styles = StyleSheet.create({
  center: { padding: 4, borderRadius: RADII.round, boxShadow: SHADOWS.raised },
});
