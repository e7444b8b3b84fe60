import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeDevice';
import { useMyMood } from '../../../src/hooks/radar/useMyMood';
import { usePresenceReporting } from '../../../src/hooks/radar/usePresenceReporting';
import { useRadar } from '../../../src/hooks/radar/useRadar';
import { locationStore } from '../../../src/stores/locationStore';
import { mapStore } from '../../../src/stores/mapStore';
import { privateZoneStore } from '../../../src/stores/privateZoneStore';
import { advanceTime } from '../../support/interactions';
import { moveNorth } from '../../support/positions';
import {
  createProblem,
  createTestRuntime,
  createWrapper,
  TEST_USER,
} from '../../support/renderWithApp';

const VISIBLE_USER = { ...TEST_USER, hasChosenVisibility: true, invisible: false };
const INTERVAL_MS = 60_000;
const ZONE_CENTER = moveNorth(1000);

function createRadarRuntime({
  user = VISIBLE_USER,
  position = DEFAULT_POSITION,
  routes = {},
} = {}) {
  const runtime = createTestRuntime({
    user,
    routes: { 'PUT /me/presence': () => null, 'GET /radar': () => ({ userCount: 0 }), ...routes },
  });
  runtime.stores.get(locationStore).setState({ access: 'granted', position });
  runtime.stores
    .get(privateZoneStore, TEST_USER.id)
    .setState({ zones: [{ id: 'zone-1', name: 'Home', center: ZONE_CENTER, radiusM: 250 }] });
  return runtime;
}

async function mountHook(useHook, runtime) {
  const view = renderHook(useHook, { wrapper: createWrapper(runtime) });
  await advanceTime(0);
  return view;
}

function moveDevice(runtime, position) {
  return act(async () => runtime.stores.get(locationStore).setState({ position }));
}

function listPresenceBodies({ requests }) {
  return requests.filter(({ route }) => route === 'PUT /me/presence').map(({ body }) => body);
}

describe('usePresenceReporting', () => {
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  it('sends the position of a visible user at once', async () => {
    const runtime = createRadarRuntime();

    await mountHook(usePresenceReporting, runtime);

    expect(listPresenceBodies(runtime)).toEqual([{ lat: 10.7745, lng: 106.7 }]);
  });

  it('sends only the latest of the fixes in one interval', async () => {
    const runtime = createRadarRuntime();
    await mountHook(usePresenceReporting, runtime);
    await moveDevice(runtime, { lat: 10.775, lng: 106.7 });
    await moveDevice(runtime, { lat: 10.776, lng: 106.7 });

    await advanceTime(INTERVAL_MS);

    expect(listPresenceBodies(runtime).map(({ lat }) => lat)).toEqual([10.7745, 10.776]);
  });

  it.each([
    ['for a guest', { user: null }],
    ['before the user has chosen', { user: { ...VISIBLE_USER, hasChosenVisibility: false } }],
    ['in Invisible mode', { user: { ...VISIBLE_USER, invisible: true } }],
    ['for a suspended user', { user: { ...VISIBLE_USER, isSuspended: true } }],
    ['inside a private zone', { position: ZONE_CENTER }],
  ])('sends nothing %s', async (_condition, options) => {
    const runtime = createRadarRuntime(options);
    await mountHook(usePresenceReporting, runtime);

    await advanceTime(INTERVAL_MS);

    expect(listPresenceBodies(runtime)).toEqual([]);
  });

  it('sends nothing in the background', async () => {
    AppState.currentState = 'background';
    const runtime = createRadarRuntime();
    await mountHook(usePresenceReporting, runtime);

    await advanceTime(INTERVAL_MS);

    expect(listPresenceBodies(runtime)).toEqual([]);
  });

  it('stops when the user enters a private zone', async () => {
    const runtime = createRadarRuntime();
    await mountHook(usePresenceReporting, runtime);

    await moveDevice(runtime, ZONE_CENTER);
    await advanceTime(INTERVAL_MS);

    expect(listPresenceBodies(runtime)).toEqual([{ lat: 10.7745, lng: 106.7 }]);
  });

  it('does not render its host on a new fix', async () => {
    const runtime = createRadarRuntime();
    const useCountedHook = jest.fn(usePresenceReporting);
    await mountHook(useCountedHook, runtime);
    useCountedHook.mockClear();

    await moveDevice(runtime, moveNorth(300));

    expect(useCountedHook).not.toHaveBeenCalled();
  });
});

describe('useRadar', () => {
  async function listRoutesUntilLoaded(runtime) {
    runtime.stores.get(mapStore).getState().openSheet({ type: 'radar' });
    const { result } = await mountHook(useRadar, runtime);
    await waitFor(() => expect(result.current.query.isSuccess).toBe(true));
    return runtime.requests.map(({ route }) => route).filter((route) => route !== 'GET /config');
  }

  it('sends Presence before it reads Radar', async () => {
    expect(await listRoutesUntilLoaded(createRadarRuntime())).toEqual([
      'PUT /me/presence',
      'GET /radar',
    ]);
  });

  it('reads Radar without Presence inside a private zone', async () => {
    const runtime = createRadarRuntime({ position: ZONE_CENTER });

    expect(await listRoutesUntilLoaded(runtime)).toEqual(['GET /radar']);
  });
});

describe('useMyMood', () => {
  it('sends the chosen mood with Presence', async () => {
    const runtime = createRadarRuntime();
    const { result } = await mountHook(() => useMyMood(null), runtime);

    await act(async () => result.current.setMood(2));

    await waitFor(() =>
      expect(listPresenceBodies(runtime)).toEqual([{ lat: 10.7745, lng: 106.7, mood: 2 }]),
    );
  });

  it('returns to the stored mood when the server refuses the new one', async () => {
    const refuse = () => Promise.reject(createProblem(429, 'rate_limited'));
    const runtime = createRadarRuntime({ routes: { 'PUT /me/presence': refuse } });
    const { result } = await mountHook(() => useMyMood(-1), runtime);

    await act(async () => result.current.setMood(2));
    await advanceTime(0);

    expect(listPresenceBodies(runtime)).toHaveLength(1);
    expect(result.current.mood).toBe(-1);
  });
});
