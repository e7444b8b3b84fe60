import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootRoutes } from './routes';

/** The same paths work under `quanh://` and under the server's https address. */
export function createLinkingOptions(apiUrl: string): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/'), 'quanh://', apiUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: { SignIn: 'sign-in', Pin: 'p/:pinId', World: 'w/:worldId' },
    },
  };
}
