import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import type { AppServices } from '../services/AppServices';
import { nativeAppleSignIn } from './nativeAppleSignIn';
import { nativeConnectivity } from './nativeConnectivity';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeLocation } from './nativeLocation';
import { nativeMapRenderer } from './nativeMapRenderer';
import { nativePhotos } from './nativePhotos';
import { createNativePush } from './nativePush';
import { createNativeStorage, nativeSecureStorage } from './nativeStorage';
import { nativeSystem } from './nativeSystem';

export function createNativeServices({
  apiUrl,
  basemap,
}: Pick<AppServices, 'apiUrl' | 'basemap'>): AppServices {
  const backend = {
    apiUrl,
    httpAdapter: 'xhr' as const,
    storage: createNativeStorage(),
    secureStorage: nativeSecureStorage,
  };
  return {
    ...backend,
    basemap,
    appVersion: Constants.expoConfig?.version ?? '',
    streamTransport: fetch,
    mapRenderer: nativeMapRenderer,
    location: nativeLocation,
    connectivity: nativeConnectivity,
    system: nativeSystem,
    push: createNativePush(backend),
    appleSignIn: nativeAppleSignIn,
    photos: nativePhotos,
    DateTimePicker: NativeDateTimePicker,
  };
}
