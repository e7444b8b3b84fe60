import { registerApp } from '../../src/registerApp';
import { preferencesStore } from '../../src/stores/preferencesStore';
import { createSessionStore } from '../../src/stores/sessionStore';
import { StoreRegistry } from '../../src/stores/StoreRegistry';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakePushService } from '../fakes/FakePushService';
import { FakeSystemService } from '../fakes/FakeSystemService';
import { browserStorages } from './browserStorage';
import { createBrowserServices } from './createBrowserServices';
import { simulateTextScale } from './simulateTextScale';
import './preview.css';

const DEVICE_KEY = 'preview.device';

function createDevice(): FakeDevice {
  const device = new FakeDevice();
  const storedState = sessionStorage.getItem(DEVICE_KEY);
  device.state.subscribe((state, previous) => {
    sessionStorage.setItem(DEVICE_KEY, JSON.stringify(state));
    // On a phone the user changes the permission in Settings and then returns to the app.
    if (state.locationAccess !== previous.locationAccess)
      document.dispatchEvent(new Event('visibilitychange'));
  });
  device.state.setState(
    storedState ? (JSON.parse(storedState) as object) : { ...window.quanhOptions?.device },
  );
  return device;
}

function storeInitialState(): void {
  const { session, preferences } = window.quanhOptions ?? {};
  if (session) createSessionStore(browserStorages).getState().startSession(session);
  if (preferences)
    new StoreRegistry(browserStorages.storage).get(preferencesStore).setState(preferences);
}

export function startPreview(): void {
  if (sessionStorage.getItem(DEVICE_KEY) === null) storeInitialState();
  if (window.quanhOptions?.textScale) simulateTextScale(window.quanhOptions.textScale);
  window.quanhControls = {
    device: createDevice(),
    system: new FakeSystemService(),
    push: new FakePushService(),
  };
  registerApp(createBrowserServices(window.quanhControls));
}
