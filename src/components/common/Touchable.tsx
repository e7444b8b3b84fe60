import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Shrinks instead of fading when pressed. Needed around `Glass`, which opacity breaks on iOS. */
  isScaling?: boolean;
}

/** The base of every control: a role, a pressed state and haptic feedback. */
export function Touchable({
  onPress,
  style,
  isScaling,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && (isScaling ? styles.scaled : styles.faded)]}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.6 },
  scaled: { transform: [{ scale: 0.95 }] },
});
