import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePlaceMarkers } from '../../../src/hooks/places/usePlaceMarkers';
import { mapStore } from '../../../src/stores/mapStore';
import { createTestRuntime, createWrapper } from '../../support/renderWithApp';

const PLACES = [
  { id: 'market-1', type: 'market' },
  { id: 'cafe-1', type: 'cafe' },
];

function createViewport({ west = 106.7, zoom = 15 } = {}) {
  return { zoom, bounds: { west, south: 10.77, east: west + 0.005, north: 10.785 } };
}

async function loadMarkers(viewport = createViewport()) {
  const runtime = createTestRuntime({ routes: { 'GET /places': () => ({ items: PLACES }) } });
  const store = runtime.stores.get(mapStore);
  store.setState({ viewport });
  const { result } = renderHook(usePlaceMarkers, { wrapper: createWrapper(runtime) });
  await waitFor(() => expect(result.current).not.toEqual([]));
  return { result, store, requests: runtime.requests };
}

describe('usePlaceMarkers', () => {
  it.each([
    [15, ['market-1']],
    [16, ['market-1', 'cafe-1']],
  ])('at zoom %d returns %j', async (zoom, expectedIds) => {
    const { result } = await loadMarkers(createViewport({ zoom }));

    expect(result.current.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('sends no request for a short pan', async () => {
    const { store, requests } = await loadMarkers();

    await act(async () => store.setState({ viewport: createViewport({ west: 106.703 }) }));

    expect(requests.filter(({ route }) => route === 'GET /places')).toHaveLength(1);
  });

  it.each([
    ['the heatmap', { isHeatmapVisible: true }],
    ['Radar', { sheets: [{ type: 'radar' }] }],
  ])('returns no place under %s', async (_tool, state) => {
    const { result, store } = await loadMarkers();

    await act(async () => store.setState(state));

    expect(result.current).toEqual([]);
  });
});
