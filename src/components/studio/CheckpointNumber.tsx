import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS, SIZES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../common/Text';

interface CheckpointNumberProps {
  order: number;
  hasError?: boolean;
  /** Outlined and larger, for use over a map. */
  isMarker?: boolean;
}

export function CheckpointNumber({
  order,
  hasError,
  isMarker,
}: CheckpointNumberProps): ReactElement {
  const { colors, getHue } = useTheme();
  const backgroundColor = getHue(hasError ? 'red' : 'blue').solid;
  return (
    <View
      style={[
        styles.disc,
        isMarker && styles.marker,
        { backgroundColor, borderColor: colors.onColor },
      ]}
    >
      <Text variant="captionStrong" color="onColor" allowFontScaling={false}>
        {order}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  marker: { width: SIZES.pin, height: SIZES.pin, borderWidth: 3, boxShadow: SHADOWS.floating },
});
