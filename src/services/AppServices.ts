import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { AppleSignInService } from './auth/AppleSignInService';
import type { ConnectivityService } from './device/ConnectivityService';
import type { DateTimePickerProps } from './device/DateTimePickerProps';
import type { KeyValueStorage, SecureStorage } from './device/Storage';
import type { SystemService } from './device/SystemService';
import type { StreamTransport } from './events/StreamTransport';
import type { LocationService } from './location/LocationService';
import type { MapRenderer } from './map/MapRenderer';
import type { BasemapUrls } from './map/mapStyle';
import type { PhotoService } from './photos/PhotoService';
import type { PushService } from './push/PushService';

/** Everything that differs between entry points. Each entry builds one and hands it to the app. */
export interface AppServices {
  apiUrl: string;
  appVersion: string;
  /** Null draws a blank base. */
  basemap: BasemapUrls | null;
  httpAdapter: AxiosAdapter | 'xhr';
  streamTransport: StreamTransport;
  mapRenderer: MapRenderer;
  location: LocationService;
  connectivity: ConnectivityService;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  system: SystemService;
  push: PushService;
  appleSignIn: AppleSignInService;
  photos: PhotoService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
