import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { InMemoryStorage } from '../../../dev/fakes/InMemoryStorage';
import { useExplorationTracking } from '../../../src/hooks/exploration/useExplorationTracking';
import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { connectivityStore } from '../../../src/stores/connectivityStore';
import { explorationStore } from '../../../src/stores/explorationStore';
import { locationStore } from '../../../src/stores/locationStore';
import { privateZoneStore } from '../../../src/stores/privateZoneStore';
import { moveNorth } from '../../support/positions';
import {
  createProblem,
  createTestRuntime,
  createWrapper,
  TEST_USER,
} from '../../support/renderWithApp';

const ROUTE = 'POST /me/explored-cells';
const FIX = { lat: 10.7725, lng: 106.6991, accuracyM: 12 };
const FIX_CELL_ID = 'w3gv7cp';

function startTracking({
  handleRequest = () => ({ newCellCount: 1, awardedXp: 1 }),
  isConnected = true,
  ...options
} = {}) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: { 'GET /config': () => DEFAULT_CONFIG, [ROUTE]: handleRequest },
    ...options,
  });
  runtime.stores.get(connectivityStore).setState({ isConnected });
  const useTracking = jest.fn(useExplorationTracking);
  const { unmount } = renderHook(useTracking, { wrapper: createWrapper(runtime) });
  return {
    stores: runtime.stores,
    unmount,
    getRenderCount: () => useTracking.mock.calls.length,
    reportFix: (position) =>
      act(async () => runtime.stores.get(locationStore).setState({ position })),
    getPendingCells: () =>
      runtime.stores.get(explorationStore, TEST_USER.id).getState().pendingCells,
    getSentCellIds: () =>
      runtime.requests
        .filter(({ route }) => route === ROUTE)
        .flatMap(({ body }) => body.cells.map(({ cellId }) => cellId)),
  };
}

afterEach(() => {
  AppState.currentState = 'active';
});

it('sends the cell of a fix with an accuracy of 50 m', async () => {
  const tracking = startTracking();

  await tracking.reportFix({ ...FIX, accuracyM: 50 });

  expect(tracking.getSentCellIds()).toEqual([FIX_CELL_ID]);
});

it('sends a cell once while the user stays in it', async () => {
  const tracking = startTracking();
  await tracking.reportFix(FIX);

  await tracking.reportFix(moveNorth(1, FIX));

  expect(tracking.getSentCellIds()).toEqual([FIX_CELL_ID]);
});

it('sends nothing when fixes jump 100 m with an accuracy of 80 m', async () => {
  const tracking = startTracking();

  for (const distanceM of [0, 100, 200, 100])
    await tracking.reportFix({ ...moveNorth(distanceM), accuracyM: 80 });

  expect(tracking.getSentCellIds()).toEqual([]);
});

it('sends nothing inside a private zone', async () => {
  const tracking = startTracking();
  const zone = { id: 'home', name: 'Home', center: FIX, radiusM: 100 };
  tracking.stores.get(privateZoneStore, TEST_USER.id).getState().saveZone(zone);

  await tracking.reportFix(FIX);

  expect(tracking.getSentCellIds()).toEqual([]);
});

it('records nothing in the background', async () => {
  AppState.currentState = 'background';
  const tracking = startTracking();

  await tracking.reportFix(FIX);

  expect(tracking.getPendingCells()).toEqual([]);
});

it('records nothing for a guest', async () => {
  const tracking = startTracking({ user: null });

  await tracking.reportFix(FIX);

  expect(tracking.stores.get(explorationStore).getState().pendingCells).toEqual([]);
});

it('sends a cell found offline after a restart with a connection', async () => {
  const storage = new InMemoryStorage();
  const offlineTracking = startTracking({ storage, isConnected: false });
  await offlineTracking.reportFix(FIX);
  offlineTracking.unmount();

  const tracking = startTracking({ storage });

  await waitFor(() => expect(tracking.getSentCellIds()).toEqual([FIX_CELL_ID]));
});

it.each([
  [503, 'service_unavailable', 1],
  [429, 'rate_limited', 1],
  [422, 'limit_reached', 0],
])('after a %d %s has %d pending cells', async (status, code, expectedCount) => {
  const handleRequest = jest.fn().mockRejectedValue(createProblem(status, code));
  const tracking = startTracking({ handleRequest });

  await tracking.reportFix(FIX);

  expect(tracking.getPendingCells()).toHaveLength(expectedCount);
});

it('does not render its host for a fix in a new cell', async () => {
  const tracking = startTracking({ isConnected: false });
  await tracking.reportFix(FIX);
  const renderCount = tracking.getRenderCount();

  await tracking.reportFix(moveNorth(400, FIX));

  expect(tracking.getRenderCount()).toBe(renderCount);
});
