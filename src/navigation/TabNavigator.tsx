import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MeScreen } from '../screens/account/MeScreen';
import { FollowingScreen } from '../screens/following/FollowingScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { WorldsScreen } from '../screens/worlds/WorldsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Worlds" component={WorldsScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Following" component={FollowingScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
