import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { ThemeContext, THEMES } from '../../contexts/ThemeContext';
import { useAppStore } from '../../hooks/useAppStore';
import { preferencesStore } from '../../stores/preferencesStore';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useRuntime().services;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppStore(preferencesStore, (preferences) => preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => system.setAppearance(appearance), [system, appearance]);
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
