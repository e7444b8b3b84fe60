import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  /** Neutral when left out. */
  hue?: HueName;
}

/** A small label that is not pressable: a category, a state or a figure. */
export function Tag({ label, icon, hue }: TagProps): ReactElement {
  const { colors, getHue } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: hue ? getHue(hue).tint : colors.fill }]}>
      {icon && <Icon name={icon} size={15} hue={hue} />}
      <Text variant="captionStrong" hue={hue} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.round,
  },
});
