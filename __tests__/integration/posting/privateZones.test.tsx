import { act, screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeDevice';
import { privateZoneStore } from '../../../src/stores/privateZoneStore';
import { pressButton } from '../../support/interactions';
import { moveNorth } from '../../support/positions';
import { TEST_USER } from '../../support/renderWithApp';
import { renderPosting } from './renderPosting';

const ZONE = { id: 'zone-1', name: 'Home', center: DEFAULT_POSITION, radiusM: 250 };

it.each([
  ['Delete', []],
  ['Cancel', [ZONE]],
])('answering "%s" to the deletion of a zone leaves %j', async (answer, expectedZones) => {
  const app = await renderPosting('PrivateZoneEditor', { params: { zone: ZONE } });
  const store = app.stores.get(privateZoneStore, TEST_USER.id);
  store.getState().saveZone(ZONE);
  await pressButton('Delete zone');
  await pressButton(answer);
  expect(store.getState().zones).toEqual(expectedZones);
});

it.each([
  [100, 1],
  [1, 0],
])('closing a zone moved by %i m shows %i discard dialog', async (distanceM, expectedCount) => {
  const Canvas = jest.fn(() => null);
  await renderPosting('PrivateZoneEditor', { params: { zone: ZONE }, mapRenderer: { Canvas } });
  act(() => Canvas.mock.lastCall[0].onViewportChange({ center: moveNorth(distanceM) }));
  await pressButton('Close');
  expect(screen.queryAllByRole('button', { name: 'Keep editing' })).toHaveLength(expectedCount);
});
