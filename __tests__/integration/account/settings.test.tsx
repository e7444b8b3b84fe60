import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useLocaleSync } from '../../../src/hooks/account/useLocaleSync';
import { preferencesStore } from '../../../src/stores/preferencesStore';
import { createWrapper } from '../../support/renderWithApp';
import {
  applyProfileChanges,
  createSignedInRuntime,
  findRequests,
  flushUpdates,
  rejectWith,
  renderAccountScreens,
  turnOnSwitch,
} from './renderAccountScreens';

describe('Settings', () => {
  it('saves Invisible mode', async () => {
    const runtime = createSignedInRuntime({ 'PATCH /me': applyProfileChanges });
    await renderAccountScreens(runtime, { name: 'Settings' });

    await turnOnSwitch('Invisible mode');

    expect(runtime.sessionStore.getState().session.user.invisible).toBe(true);
  });

  it('turns the switch back when Invisible mode is refused', async () => {
    const runtime = createSignedInRuntime({
      'PATCH /me': rejectWith(429, 'rate_limited'),
    });
    await renderAccountScreens(runtime, { name: 'Settings' });

    await turnOnSwitch('Invisible mode');

    // `toBeChecked` does not recognize the host component of Android's Switch.
    expect(screen.UNSAFE_getByProps({ accessibilityLabel: 'Invisible mode' }).props.value).toBe(
      false,
    );
  });

  it("sends the app's language to the account once", async () => {
    const runtime = createSignedInRuntime({ 'PATCH /me': applyProfileChanges });
    runtime.stores.get(preferencesStore).setState({ locale: 'vi' });

    renderHook(useLocaleSync, { wrapper: createWrapper(runtime) });
    await flushUpdates();

    expect(findRequests(runtime, 'PATCH /me').map(({ body }) => body)).toEqual([{ locale: 'vi' }]);
  });
});

describe('Licences', () => {
  it('opens the full text of an entry', async () => {
    await renderAccountScreens(createSignedInRuntime(), { name: 'Licenses' });

    fireEvent.press(screen.getByText('Be Vietnam Pro'));

    expect(await screen.findByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
  });
});
