import { act, screen } from '@testing-library/react-native';
import { MapView } from '../../../src/components/map/MapView';
import { PinDetailSheet } from '../../../src/components/pins/PinDetailSheet';
import { errors } from '../../../src/i18n/en/errors';
import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { locationStore } from '../../../src/stores/locationStore';
import { pressButton } from '../../support/interactions';
import { buildPin, NOW } from '../../support/pinFixtures';
import { moveNorth } from '../../support/positions';
import {
  createProblem,
  createTestRuntime,
  renderWithApp,
  TEST_USER,
} from '../../support/renderWithApp';

const CONFIRM_ROUTE = 'POST /pins/pin-1/confirmations';

async function renderPin({
  pin = buildPin(),
  routes = {},
  isReadOnly = false,
  access = 'granted',
  onClose = jest.fn(),
}) {
  jest.setSystemTime(NOW);
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: {
      ...routes,
      'GET /pins/pin-1': () => pin,
      'GET /config': () => DEFAULT_CONFIG,
      'GET .*': () => ({ items: [] }),
    },
  });
  runtime.stores.get(locationStore).setState({ access, position: moveNorth(100), positionAt: NOW });
  renderWithApp(
    <MapView initialCamera={{ center: pin }}>
      <PinDetailSheet pinId={pin.id} isReadOnly={isReadOnly} onClose={onClose} />
    </MapView>,
    runtime,
  );
  await screen.findByText(pin.title);
  return runtime;
}

describe('PinDetailSheet', () => {
  it('names a deleted author "Former explorer"', async () => {
    await renderPin({ pin: buildPin({ author: null }) });

    expect(screen.getByText('Former explorer · 24 min ago')).toBeOnTheScreen();
  });

  it('disables confirming when the countdown ends', async () => {
    await renderPin({ pin: buildPin({ expiresAt: '2027-01-08T10:00:05Z' }) });

    await act(() => jest.advanceTimersByTimeAsync(6000));

    expect(screen.getByRole('button', { name: 'This pin has expired' })).toBeDisabled();
  });

  it('counts a confirmation before the server answers', async () => {
    await renderPin({ routes: { [CONFIRM_ROUTE]: () => new Promise(jest.fn()) } });

    await pressButton('I see it too');

    expect(await screen.findByText('7')).toBeOnTheScreen();
  });

  it('takes back a confirmation that the server refuses', async () => {
    const refuseRequest = () => Promise.reject(createProblem(422, 'distance_exceeded'));
    await renderPin({ routes: { [CONFIRM_ROUTE]: refuseRequest } });

    await pressButton('I see it too');

    await screen.findByText("You're too far from that spot.");
    expect(await screen.findByRole('button', { name: 'I see it too' })).toBeEnabled();
  });

  it('disables confirming without location access', async () => {
    await renderPin({ access: 'denied' });

    expect(screen.getByRole('button', { name: 'Confirming needs your location' })).toBeDisabled();
  });

  it.each(['I see it too', "It's gone", 'Comment'])('omits "%s" when read-only', async (name) => {
    await renderPin({ isReadOnly: true });

    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  it('tells the author that the pin is hidden', async () => {
    await renderPin({ pin: buildPin({ status: 'hidden', isMine: true }) });

    expect(screen.getByText('Hidden after reports')).toBeOnTheScreen();
  });

  it("shares the pin's link", async () => {
    const { services } = await renderPin({});

    await pressButton('Share');

    expect(services.system.calls.getState()).toEqual([
      { method: 'shareLink', argument: 'https://api.quanh.test/p/pin-1' },
    ]);
  });
});

describe('deleting a pin', () => {
  async function deleteOwnPin(handleDeletion) {
    const onClose = jest.fn();
    const routes = { 'DELETE /pins/pin-1': handleDeletion };
    await renderPin({ pin: buildPin({ isMine: true }), routes, onClose });
    await pressButton('Take down');
    await pressButton('Delete');
    await pressButton('Delete pin');
    return onClose;
  }

  it('closes Pin detail', async () => {
    expect(await deleteOwnPin(() => undefined)).toHaveBeenCalledTimes(1);
  });

  it('closes Pin detail when an earlier attempt has deleted the pin', async () => {
    const onClose = await deleteOwnPin(() => Promise.reject(createProblem(404, 'not_found')));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('leaves Pin detail open when the server refuses', async () => {
    const onClose = await deleteOwnPin(() => Promise.reject(createProblem(403, 'forbidden')));

    expect(screen.getByText(errors.forbidden)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
