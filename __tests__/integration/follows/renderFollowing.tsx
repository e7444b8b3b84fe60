import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AppProviders } from '../../../src/AppProviders';
import { socialScreens } from '../../../src/navigation/groups/socialScreens';
import { Stack } from '../../../src/navigation/Stack';
import { FollowingScreen } from '../../../src/screens/following/FollowingScreen';
import { flushUpdates } from '../account/renderAccountScreens';

/** Renders the social routes with `route` on top. The Following screen replaces the tabs. */
export async function renderFollowing(runtime, route = undefined) {
  const routes = [{ name: 'Tabs' }, ...(route ? [route] : [])];
  render(
    <AppProviders runtime={runtime}>
      <NavigationContainer initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={FollowingScreen} />
          {socialScreens}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();
}
