import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CATEGORY_STYLES } from '../../constants/categories';
import { RADII, SHADOWS, SIZES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { PinCategory } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';

const VIEW_BOX_SIZE = 40;
const RING_RADIUS = 17.8;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const DISC_RATIO = 0.76;

interface PinMarkerProps {
  category: PinCategory;
  /** The share of the pin's lifetime that is left, from 0 to 1. */
  freshness?: number;
  size?: number;
  isGreyed?: boolean;
}

/** A pin as the map draws it, for lists and pickers. */
export function PinMarker({
  category,
  freshness = 1,
  size = SIZES.pin,
  isGreyed,
}: PinMarkerProps): ReactElement {
  const { colors, getHue } = useTheme();
  const { icon, hue: categoryHue } = CATEGORY_STYLES[category];
  const hue = isGreyed ? 'gray' : categoryHue;
  const center = VIEW_BOX_SIZE / 2;
  return (
    <View
      aria-hidden
      style={[styles.marker, { width: size, height: size, backgroundColor: colors.onColor }]}
    >
      <Svg
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        width={size}
        height={size}
        style={styles.ring}
      >
        <Circle
          cx={center}
          cy={center}
          r={RING_RADIUS}
          fill="none"
          stroke={getHue(hue).solid}
          strokeWidth={2.4}
          strokeDasharray={[RING_LENGTH * freshness, RING_LENGTH]}
        />
      </Svg>
      <IconDisc icon={icon} hue={hue} size={size * DISC_RATIO} isSolid />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    boxShadow: SHADOWS.marker,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
