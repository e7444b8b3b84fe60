import { getLocales } from 'expo-localization';
import type { ColorScheme } from '../constants/theme';
import type { Locale } from '../services/api/generated';
import type { StoreDefinition } from './StoreRegistry';

export interface Preferences {
  locale: Locale;
  appearance: ColorScheme | 'system';
  /** Where the map centres without a location. Null is the server's first city. */
  cityId: string | null;
  isOnboarded: boolean;
  sendsDiagnostics: boolean;
}

export const preferencesStore: StoreDefinition<Preferences> = {
  name: 'preferences',
  scope: 'device',
  create: () => ({
    locale: getLocales()[0].languageCode === 'vi' ? 'vi' : 'en',
    appearance: 'system',
    cityId: null,
    isOnboarded: false,
    sendsDiagnostics: true,
  }),
};
