import { AxiosError, getAdapter } from 'axios';
import { version } from '../../package.json';
import type { AppServices } from '../../src/services/AppServices';
import { getDevBasemap } from '../devBasemap';
import { createFakeAppleSignIn } from '../fakes/fakeAppleSignIn';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserPhotos } from './browserPhotos';
import { browserStorages } from './browserStorage';
import { browserMapRenderer } from './map/browserMapRenderer';
import { getApiUrl, type PreviewControls } from './previewOptions';

export function createBrowserServices({ device, system, push }: PreviewControls): AppServices {
  const apiUrl = getApiUrl();
  const xhrAdapter = getAdapter('xhr');
  return {
    ...browserStorages,
    apiUrl,
    appVersion: version,
    basemap: window.quanhOptions?.hasBasemap === false ? null : getDevBasemap(apiUrl),
    httpAdapter: (config) =>
      device.state.getState().isConnected
        ? xhrAdapter(config)
        : Promise.reject(new AxiosError('The device is offline', AxiosError.ERR_NETWORK, config)),
    streamTransport: (url, init) => fetch(url, init),
    mapRenderer: browserMapRenderer,
    location: device.location,
    connectivity: device.connectivity,
    system,
    push,
    appleSignIn: createFakeAppleSignIn(apiUrl),
    photos: createBrowserPhotos(device),
    DateTimePicker: BrowserDateTimePicker,
  };
}
