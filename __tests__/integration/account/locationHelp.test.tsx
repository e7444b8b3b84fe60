import { screen } from '@testing-library/react-native';
import { locationStore } from '../../../src/stores/locationStore';
import { pendingActionStore } from '../../../src/stores/pendingActionStore';
import { preferencesStore } from '../../../src/stores/preferencesStore';
import { createTestRuntime } from '../../support/renderWithApp';
import { pressButton, renderAccountScreens } from './renderAccountScreens';

function createRuntimeWithAccess(access) {
  const runtime = createTestRuntime();
  runtime.device.state.setState({ locationAccess: access });
  runtime.stores.get(locationStore).setState({ access });
  return runtime;
}

async function renderLocationHelp(access) {
  const runtime = createRuntimeWithAccess(access);
  const action = jest.fn();
  runtime.stores.get(pendingActionStore).setState({ afterLocationAccess: action });
  await renderAccountScreens(runtime, { name: 'LocationHelp', params: { purpose: 'radar' } });
  return action;
}

describe('location help', () => {
  it.each([
    ['undetermined', 'Quanh needs your location'],
    ['denied', 'Location is off for Quanh'],
    ['approximate', 'Turn on Precise Location'],
    ['disabled', 'Location is switched off'],
  ])('explains the access %s', async (access, expectedTitle) => {
    await renderLocationHelp(access);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('runs the held action once access is granted', async () => {
    const action = await renderLocationHelp('undetermined');

    await pressButton('Use my location');

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('drops the held action when the user goes back', async () => {
    const action = await renderLocationHelp('denied');

    await pressButton('Back');

    expect(action).not.toHaveBeenCalled();
  });
});

describe('the location step of onboarding', () => {
  it('offers the cities when the permission is denied', async () => {
    await renderAccountScreens(createRuntimeWithAccess('denied'), { name: 'OnboardingLocation' });

    await pressButton('Use my location');

    expect(screen.getByRole('radio', { name: 'Hanoi' })).toBeOnTheScreen();
  });

  it('ends onboarding at sign-in when the permission is granted', async () => {
    const runtime = createRuntimeWithAccess('undetermined');
    const { getRouteName } = await renderAccountScreens(runtime, { name: 'OnboardingLocation' });

    await pressButton('Use my location');

    expect(getRouteName()).toBe('SignIn');
    expect(runtime.stores.get(preferencesStore).getState().isOnboarded).toBe(true);
  });
});
