import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './groups/accountScreens';
import type { CreatorRoutes } from './groups/creatorScreens';
import type { DiscoveryRoutes } from './groups/discoveryScreens';
import type { PinRoutes } from './groups/pinScreens';
import type { PostingRoutes } from './groups/postingScreens';
import type { SocialRoutes } from './groups/socialScreens';
import type { WorldRoutes } from './groups/worldScreens';

export type TabRoutes = Record<'Map' | 'Worlds' | 'Wallet' | 'Following' | 'Me', undefined>;

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  PinRoutes &
  PostingRoutes &
  DiscoveryRoutes &
  WorldRoutes &
  CreatorRoutes &
  SocialRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
