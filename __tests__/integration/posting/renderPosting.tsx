import { act } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useDraftSync } from '../../../src/hooks/drafts/useDraftSync';
import { useLocationTracking } from '../../../src/hooks/location/useLocationTracking';
import { useConnectivityTracking } from '../../../src/hooks/useConnectivityTracking';
import { discoveryScreens } from '../../../src/navigation/groups/discoveryScreens';
import { postingScreens } from '../../../src/navigation/groups/postingScreens';
import { Stack } from '../../../src/navigation/Stack';
import { draftStore } from '../../../src/stores/draftStore';
import { advanceTime } from '../../support/interactions';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';

export function createPostedPin(fields = {}) {
  return {
    id: 'pin-1',
    lat: 10.7745,
    lng: 106.7,
    category: 'flooding',
    title: 'Street is flooded',
    body: '',
    eventAt: null,
    photoId: null,
    photoUrl: null,
    confirmCount: 0,
    status: 'active',
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 7_200_000).toISOString(),
    ...fields,
  };
}

function DraftSync() {
  useConnectivityTracking();
  useLocationTracking();
  useDraftSync();
  return null;
}

/** Opens `route` over a stub of the Map tab, signed in and with the draft queue running. */
export async function renderPosting(
  route,
  { params = undefined, routes = {}, device = {}, drafts = [], ...services } = {},
) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: { 'POST /pins': ({ body }) => createPostedPin(body), ...routes },
    ...services,
  });
  runtime.device.state.setState(device);
  const store = runtime.stores.get(draftStore, TEST_USER.id);
  store.setState({ drafts });
  let navigation;
  renderWithApp(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">
          {(props) => {
            navigation = props.navigation;
            return <Text>Map tab</Text>;
          }}
        </Stack.Screen>
        {postingScreens}
        {discoveryScreens}
      </Stack.Navigator>
      <DraftSync />
    </>,
    runtime,
  );
  await act(async () => navigation.navigate(route, params));
  await advanceTime(100);
  return {
    ...runtime,
    listDrafts: () => store.getState().drafts,
    listBodies: (expectedRoute) =>
      runtime.requests.filter((request) => request.route === expectedRoute).map(({ body }) => body),
    setDevice: (state) => act(async () => runtime.device.state.setState(state)),
  };
}
