import type { Preferences } from '../../src/stores/preferencesStore';
import type { Session } from '../../src/stores/sessionStore';
import type { DeviceState, FakeDevice } from '../fakes/FakeDevice';
import type { FakePushService } from '../fakes/FakePushService';
import type { FakeSystemService } from '../fakes/FakeSystemService';

/** What an end-to-end test sets on the window before the page loads. */
export interface PreviewOptions {
  apiUrl?: string;
  hasBasemap?: boolean;
  /** The system's text size, where 1 is the default. */
  textScale?: number;
  device?: Partial<DeviceState>;
  /** Stored on the first load only, as are `preferences`, so that a reload acts as a restart. */
  session?: Session;
  preferences?: Partial<Preferences>;
}

/** The stand-ins of the running app, for the control panel and for tests. */
export interface PreviewControls {
  device: FakeDevice;
  system: FakeSystemService;
  push: FakePushService;
}

declare global {
  interface Window {
    quanhOptions?: PreviewOptions;
    quanhControls?: PreviewControls;
  }
}

export function getApiUrl(): string {
  return window.quanhOptions?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
}
