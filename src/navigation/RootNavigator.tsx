import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { useTheme } from '../contexts/ThemeContext';
import { crashStore } from '../stores/crashStore';
import { preferencesStore } from '../stores/preferencesStore';
import { BackgroundTasks } from './BackgroundTasks';
import { accountScreens } from './groups/accountScreens';
import { creatorScreens } from './groups/creatorScreens';
import { discoveryScreens } from './groups/discoveryScreens';
import { pinScreens } from './groups/pinScreens';
import { postingScreens } from './groups/postingScreens';
import { socialScreens } from './groups/socialScreens';
import { worldScreens } from './groups/worldScreens';
import { createLinkingOptions } from './linking';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

const MAP_STATE = { routes: [{ name: 'Tabs' }] };

export function RootNavigator(): ReactElement {
  const { services, stores } = useRuntime();
  const { scheme, colors } = useTheme();
  const [linking] = useState(() => createLinkingOptions(services.apiUrl));
  const [isReady, setIsReady] = useState(false);
  const { isOnboarded } = stores.get(preferencesStore).getState();
  const { hasCrashed } = stores.get(crashStore).getState();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={linking}
      // It takes precedence over the launch link, whose screen may be the one that crashed.
      initialState={hasCrashed ? MAP_STATE : undefined}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {accountScreens}
        {pinScreens}
        {postingScreens}
        {discoveryScreens}
        {worldScreens}
        {creatorScreens}
        {socialScreens}
      </Stack.Navigator>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
