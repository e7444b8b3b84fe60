import { SelectedPinOverlay } from '../../../src/components/map/SelectedPinOverlay';
import { MARKER_COLORS } from '../../../src/constants/mapColors';
import { advanceTime } from '../../support/interactions';
import { buildPin, NOW } from '../../support/pinFixtures';
import { createTestRuntime, renderWithApp } from '../../support/renderWithApp';

async function getDiscColor(pin) {
  jest.setSystemTime(NOW);
  const Overlay = jest.fn(() => null);
  const routes = { 'GET /pins/pin-1': () => pin };
  renderWithApp(
    <SelectedPinOverlay pinId={pin.id} />,
    createTestRuntime({ routes, mapRenderer: { Overlay } }),
  );
  await advanceTime(100);
  await advanceTime(100);
  const [{ layers }] = Overlay.mock.lastCall;
  return layers.find(({ id }) => id === 'selected-pin-disc').paint['circle-color'];
}

it.each(['expired', 'hidden'])('greys a pin with status=%s', async (status) => {
  expect(await getDiscColor(buildPin({ status }))).toContain(MARKER_COLORS.muted);
});

it('keeps the colour of a live pin', async () => {
  expect(await getDiscColor(buildPin())).not.toContain(MARKER_COLORS.muted);
});
