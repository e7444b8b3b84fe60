import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeContext, THEMES } from '../../contexts/ThemeContext';

/** A screen that is dark in both themes, so that a picture is the brightest thing on it. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar style="light" />
      <View style={{ flex: 1, backgroundColor: THEMES.dark.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
