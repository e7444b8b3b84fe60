import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  hue: HueName;
  size?: number;
  /** A white icon on the solid colour, instead of a coloured icon on its tint. */
  isSolid?: boolean;
  /** A rounded square, as in settings rows and for places. */
  isSquare?: boolean;
}

export function IconDisc({ icon, hue, size = 40, isSolid, isSquare }: IconDiscProps): ReactElement {
  const { solid, tint } = useTheme().getHue(hue);
  const shape = { width: size, height: size, borderRadius: isSquare ? size * 0.28 : RADII.round };
  return (
    <View style={[styles.disc, shape, { backgroundColor: isSolid ? solid : tint }]}>
      <Icon
        name={icon}
        size={Math.round(size * (isSquare ? 0.6 : 0.54))}
        color="onColor"
        hue={isSolid ? undefined : hue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
