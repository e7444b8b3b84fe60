import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
}

/** The row of tinted tiles under the heading of a pin or a place. */
export function ActionRow({ actions }: { actions: Action[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row align="stretch">
      {actions.map(({ label, icon, onPress, isPrimary }) => {
        const ink = isPrimary ? 'onAccent' : 'accent';
        return (
          <Touchable
            key={label}
            aria-label={label}
            onPress={onPress}
            style={[
              styles.tile,
              { backgroundColor: isPrimary ? colors.accent : colors.accentFill },
            ]}
          >
            <Icon name={icon} color={ink} />
            <Text variant="label" color={ink} isCentered numberOfLines={2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
});
