import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { IconDisc } from '../common/IconDisc';

export function NewPlaceMarker(): ReactElement {
  return (
    <View style={styles.marker}>
      <IconDisc icon="plus" hue="brown" size={SIZES.pin} isSolid isSquare />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { borderRadius: SPACING.md, boxShadow: SHADOWS.raised },
});
